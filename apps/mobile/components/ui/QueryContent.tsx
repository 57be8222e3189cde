import type { ReactElement, ReactNode } from 'react';

import type { QueryState } from '@/hooks/queryState';

import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

/** Shows `children` once `query` has loaded, a skeleton before, and a retry if it failed. */
export function QueryContent({ query, children }: { query: QueryState; children?: ReactNode }): ReactElement {
  if (query.isError) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title="Couldn’t load this"
        message="Your records are still on this phone."
        action={{ label: 'Try again', onPress: () => query.refetch() }}
      />
    );
  }
  return query.isLoading ? <Skeleton /> : <>{children}</>;
}

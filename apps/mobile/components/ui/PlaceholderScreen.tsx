import type { ReactElement, ReactNode } from 'react';

import { goBack } from '@/hooks/goBack';
import type { QueryState } from '@/hooks/queryState';

import { EmptyState } from './EmptyState';
import { QueryContent } from './QueryContent';
import { ScreenHeader } from './ScreenHeader';
import { ScrollScreen } from './ScrollScreen';

interface PlaceholderScreenProps {
  title: string;
  query?: QueryState;
  /** Replaces the "not found" state. */
  children?: ReactNode;
}

/** Takes the place of a screen whose record is loading, failed to load or does not exist. */
export function PlaceholderScreen({ title, query, children }: PlaceholderScreenProps): ReactElement {
  const content = children ?? (
    <EmptyState
      icon="magnify-close"
      title="Not found"
      message="This isn’t here any more. It may have been deleted on another phone."
      action={{ label: 'Go back', variant: 'tonal', onPress: goBack }}
    />
  );
  return (
    <ScrollScreen header={<ScreenHeader title={title} />}>
      {query ? <QueryContent query={query}>{content}</QueryContent> : content}
    </ScrollScreen>
  );
}

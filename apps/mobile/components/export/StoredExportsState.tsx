import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Skeleton } from '@/components/ui/Skeleton';
import { ROUTES } from '@/constants/routes';
import type { ServerState } from '@/hooks/useExportsScreen';

/** Stands where the server's exports would be listed. */
export function StoredExportsState({
  state,
  onRetry,
}: {
  state: ServerState;
  onRetry: () => void;
}): ReactElement {
  switch (state) {
    case 'loading':
      return <Skeleton />;
    case 'offline':
      return (
        <EmptyState
          icon="cloud-off-outline"
          title="You’re offline"
          message="Backed-up exports appear when you’re connected. A new export from Health works without signal."
        />
      );
    case 'failed':
      return (
        <EmptyState
          icon="alert-circle-outline"
          tone="error"
          title="Couldn’t load your exports"
          message="Check your signal. Your health records are still on this phone."
          action={{ label: 'Try again', onPress: onRetry }}
        />
      );
    case 'loaded':
      return (
        <EmptyState
          icon="file-table-outline"
          title="No recent exports"
          message="Export your health records from Health, and a copy stays here for 30 days."
          action={{ label: 'Go to Health', onPress: () => router.dismissTo(ROUTES.health) }}
        />
      );
  }
}

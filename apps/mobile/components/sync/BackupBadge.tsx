import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { useGetOutboxSummaryQuery } from '@/store/queries/syncQueries';

/** Marks a record that the server refused, or that waits for a refused horse. */
export function BackupBadge({ recordId }: { recordId: string }): ReactElement | null {
  const { isBlocked } = useGetOutboxSummaryQuery(undefined, {
    selectFromResult: ({ data }) => ({ isBlocked: data?.blockedIds.includes(recordId) }),
  });
  return isBlocked ? <Badge tone="warning" icon="cloud-alert-outline" label="Not backed up" /> : null;
}

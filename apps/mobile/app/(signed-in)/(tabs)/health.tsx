import type { ReactElement } from 'react';

import { TabScreen } from '@/components/app/TabScreen';
import { buildTimelineSections } from '@/components/health/buildTimelineSections';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabHeader } from '@/components/ui/TabHeader';
import { useLogActions } from '@/hooks/useLogActions';
import { usePagedRows } from '@/hooks/usePagedRows';
import { useListHealthEventsInfiniteQuery } from '@/store/queries/recordQueries';

export default function HealthScreen(): ReactElement {
  const { logHealthEvent } = useLogActions();
  const query = useListHealthEventsInfiniteQuery({});
  const { rows, loadMore } = usePagedRows(query);
  return (
    <TabScreen
      query={query}
      items={buildTimelineSections(rows)}
      onEndReached={loadMore}
      empty={
        <EmptyState
          icon="heart-pulse"
          title="No health events yet"
          message="Log a visit, and Hoofnote works out when the next is due."
        />
      }
    >
      <TabHeader
        title="Health"
        actions={
          <Button
            variant="accent"
            shape="circle"
            icon="plus"
            label="Log health event"
            onPress={logHealthEvent}
          />
        }
      />
    </TabScreen>
  );
}

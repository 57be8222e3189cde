import type { ReactElement } from 'react';

import { TabScreen } from '@/components/app/TabScreen';
import { buildRideSections } from '@/components/rides/buildRideSections';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabHeader } from '@/components/ui/TabHeader';
import { useLogActions } from '@/hooks/useLogActions';
import { usePagedRows } from '@/hooks/usePagedRows';
import { useToday } from '@/hooks/useToday';
import { useListRidesInfiniteQuery } from '@/store/queries/recordQueries';

export default function RidesScreen(): ReactElement {
  const today = useToday();
  const { logRide } = useLogActions();
  const query = useListRidesInfiniteQuery({});
  const { rows, loadMore } = usePagedRows(query);
  return (
    <TabScreen
      query={query}
      items={buildRideSections(rows, today, { hasMore: query.hasNextPage })}
      onEndReached={loadMore}
      empty={
        <EmptyState icon="horse-human" title="No rides yet" message="Your rides appear here, week by week." />
      }
    >
      <TabHeader
        title="Rides"
        actions={<Button variant="accent" shape="circle" icon="plus" label="Log ride" onPress={logRide} />}
      />
    </TabScreen>
  );
}

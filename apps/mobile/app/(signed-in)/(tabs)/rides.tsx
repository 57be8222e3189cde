import type { ReactElement } from 'react';

import { TabScreen } from '@/components/app/TabScreen';
import { buildRideSections } from '@/components/rides/buildRideSections';
import { HorseFilterChips } from '@/components/rides/HorseFilterChips';
import { NoRidesState } from '@/components/rides/NoRidesState';
import { RidesHeader } from '@/components/rides/RidesHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { FilterBar } from '@/components/ui/FilterBar';
import { useLogActions } from '@/hooks/useLogActions';
import { useRidesScreen } from '@/hooks/useRidesScreen';
import { useToday } from '@/hooks/useToday';

export default function RidesScreen(): ReactElement {
  const today = useToday();
  const screen = useRidesScreen();
  const { logRide } = useLogActions(screen.horseFilter.horseId);
  const noMatches = (
    <EmptyState
      icon="magnify"
      title="No rides match"
      message="Try another horse or fewer words."
      action={{ variant: 'tonal', label: 'Show all rides', onPress: screen.clearFilters }}
    />
  );
  return (
    <TabScreen
      query={screen.query}
      items={buildRideSections(screen.rides, today, { hasMore: screen.hasMore })}
      onEndReached={screen.loadMore}
      empty={screen.isFiltered ? noMatches : <NoRidesState />}
    >
      <RidesHeader summary={screen.monthSummary} onLogRide={logRide} />
      {(screen.hasRides || screen.isFiltered) && (
        <FilterBar searchLabel="Search rides" search={screen.search} onChangeSearch={screen.changeSearch}>
          <HorseFilterChips {...screen.horseFilter} />
        </FilterBar>
      )}
    </TabScreen>
  );
}

import type { StatsPeriod } from '@hoofnote/domain/ridePeriods';
import type { RideStats } from '@hoofnote/domain/rideStats';
import type { ReactElement } from 'react';

import { HorseFilterChips } from '@/components/rides/HorseFilterChips';
import { NoRidesState } from '@/components/rides/NoRidesState';
import { ChipScroller } from '@/components/ui/ChipScroller';
import { EmptyState } from '@/components/ui/EmptyState';
import type { Option } from '@/components/ui/option';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Segmented } from '@/components/ui/Segmented';
import { useStatsScreen } from '@/hooks/useStatsScreen';

import { CompetitionsCard } from './CompetitionsCard';
import { DisciplinesCard } from './DisciplinesCard';
import { InsightsCard } from './InsightsCard';
import { RatingChartCard } from './RatingChartCard';
import { SummaryTiles } from './SummaryTiles';
import { TrendsCard } from './TrendsCard';
import { WeeklyRidesCard } from './WeeklyRidesCard';

const PERIOD_OPTIONS: Option<StatsPeriod>[] = [
  { value: '12weeks', label: '12 weeks' },
  { value: 'year', label: '1 year' },
  { value: 'all', label: 'All time' },
];

function StatsCards({ stats }: { stats: RideStats }): ReactElement {
  if (stats.totals.rideCount === 0)
    return (
      <EmptyState
        icon="chart-line"
        title="No rides in this period"
        message="Try a longer period or another horse."
      />
    );
  return (
    <>
      <SummaryTiles {...stats} />
      <RatingChartCard {...stats} />
      <WeeklyRidesCard {...stats} />
      <DisciplinesCard {...stats} />
      <TrendsCard {...stats} />
      <CompetitionsCard {...stats.competitions} />
      <InsightsCard {...stats} />
    </>
  );
}

export function StatsView({ title }: { title: string }): ReactElement {
  const { query, stats, hasRides, period, selectPeriod, horseFilter } = useStatsScreen();
  return (
    <ScrollScreen header={<ScreenHeader title={title} />}>
      {hasRides && (
        <>
          <Segmented options={PERIOD_OPTIONS} value={period} onChange={selectPeriod} />
          <ChipScroller>
            <HorseFilterChips {...horseFilter} />
          </ChipScroller>
        </>
      )}
      <QueryContent query={query}>
        {hasRides && stats ? <StatsCards stats={stats} /> : <NoRidesState />}
      </QueryContent>
    </ScrollScreen>
  );
}

import { formatDuration } from '@hoofnote/domain/formatDates';
import {
  formatAverageRating,
  getAverageDuration,
  getRatingDifference,
  type RideStats,
} from '@hoofnote/domain/rideStats';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/Stack';

import { ChangeBadge, RatingChangeBadge } from './ChangeBadge';
import { Figure, type FigureProps } from './Figure';
import { StatsCard } from './StatsCard';

function Trend({ badge, ...figure }: FigureProps & { badge: ReactElement | null }): ReactElement {
  return (
    <Column gap="xs" style={styles.cell}>
      <Figure {...figure} />
      {badge}
    </Column>
  );
}

/** Shows only the totals when there are no earlier rides to compare with. */
export function TrendsCard({ totals, previousTotals, buckets }: RideStats): ReactElement {
  const previous = previousTotals?.rideCount ? previousTotals : null;
  return (
    <StatsCard
      title={previous ? 'Trends' : 'Totals'}
      subtitle={previous ? `Compared with the ${buckets.length} weeks before` : undefined}
    >
      <Row wrap gap="lg" style={styles.grid}>
        <Trend
          label={totals.rideCount === 1 ? 'Ride' : 'Rides'}
          value={String(totals.rideCount)}
          badge={previous && <ChangeBadge change={totals.rideCount - previous.rideCount} />}
        />
        <Trend
          label="In the saddle"
          value={formatDuration(totals.totalMinutes)}
          badge={
            previous && (
              <ChangeBadge
                change={totals.totalMinutes - previous.totalMinutes}
                formatAmount={formatDuration}
              />
            )
          }
        />
        {previous && (
          <>
            <Trend
              label="Rating"
              value={formatAverageRating(totals)}
              badge={<RatingChangeBadge change={getRatingDifference(totals, previous)} />}
            />
            <Trend
              label="Per ride"
              value={`${getAverageDuration(totals)} min`}
              badge={
                <ChangeBadge
                  change={getAverageDuration(totals) - getAverageDuration(previous)}
                  formatAmount={formatDuration}
                />
              }
            />
          </>
        )}
      </Row>
    </StatsCard>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'flex-start' },
  cell: { minWidth: '46%', maxWidth: '100%', alignItems: 'flex-start' },
});

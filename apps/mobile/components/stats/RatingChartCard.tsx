import {
  formatAverageRating,
  getAverageRating,
  getRatingDifference,
  type RideStats,
} from '@hoofnote/domain/rideStats';
import type { ReactElement } from 'react';
import { LineChart } from 'react-native-gifted-charts';

import { useTheme } from '@/hooks/useTheme';

import { RatingChangeBadge } from './ChangeBadge';
import { StatsCard } from './StatsCard';
import { TimeChart } from './TimeChart';

const MAX_RATING = 10;
const AXIS_STEP = 2;
const MAX_MARKED_POINT_COUNT = 20;
/** The axis shows at least the ratings from this one up, so that a small change does not look large. */
const MAX_AXIS_START = 4;

export function RatingChartCard({ buckets, totals, previousTotals }: RideStats): ReactElement {
  const { colors } = useTheme();
  // A bucket without rides has no rating, so the line passes over it.
  const points = buckets.flatMap((bucket, index) =>
    bucket.rideCount > 0 ? [{ index, rating: getAverageRating(bucket) }] : [],
  );
  const [firstIndex, lastIndex] = [points[0]?.index ?? 0, points.at(-1)?.index ?? 0];
  const ratings = points.map((point) => point.rating);
  const [lowest, highest] = [Math.min(...ratings), Math.max(...ratings)];
  const axisStart = Math.min(MAX_AXIS_START, Math.floor((lowest - 0.5) / AXIS_STEP) * AXIS_STEP);
  const badge = previousTotals && previousTotals.rideCount > 0 && (
    <RatingChangeBadge change={getRatingDifference(totals, previousTotals)} />
  );

  return (
    <StatsCard title="Rating over time" badge={badge}>
      <TimeChart
        description={`Chart of average rating, from ${ratings[0]} at first to ${ratings.at(-1)} lately. Lowest ${lowest}, highest ${highest}.`}
        tableLabel="Ratings as a table"
        buckets={buckets}
        formatValue={(bucket) => (bucket.rideCount > 0 ? formatAverageRating(bucket) : 'No rides')}
      >
        {(axisProps, bucketWidth) => (
          <LineChart
            {...axisProps}
            data={points.map(({ index, rating }, pointIndex) => ({
              value: rating,
              spacing: ((points[pointIndex + 1]?.index ?? buckets.length) - index) * bucketWidth,
            }))}
            initialSpacing={(firstIndex + 0.5) * bucketWidth}
            // The library closes the filled area by this mean spacing, not by that of each point.
            spacing={((lastIndex - firstIndex) / Math.max(points.length - 1, 1)) * bucketWidth}
            height={110}
            yAxisOffset={axisStart}
            maxValue={MAX_RATING - axisStart}
            noOfSections={(MAX_RATING - axisStart) / AXIS_STEP}
            showFractionalValues={false}
            color={colors.primary}
            thickness={2.5}
            dataPointsColor={colors.primary}
            dataPointsRadius={Math.min(4, bucketWidth / 2)}
            hideDataPoints={points.length > MAX_MARKED_POINT_COUNT}
            areaChart
            startFillColor={colors.primary}
            endFillColor={colors.primary}
            startOpacity={0.22}
            endOpacity={0.03}
          />
        )}
      </TimeChart>
    </StatsCard>
  );
}

import { getRidesPerWeek, type RideStats } from '@hoofnote/domain/rideStats';
import { formatCount } from '@hoofnote/domain/text';
import type { ReactElement } from 'react';
import { BarChart } from 'react-native-gifted-charts';

import { useTheme } from '@/hooks/useTheme';

import { StatsCard } from './StatsCard';
import { TimeChart } from './TimeChart';

const SECTION_COUNT = 3;
/** The part of a bucket's width that its bar fills. */
const BAR_RATIO = 0.7;

export function WeeklyRidesCard({ buckets, totals }: RideStats): ReactElement {
  const { colors } = useTheme();
  const values = buckets.map(getRidesPerWeek);
  const highest = Math.max(...values);
  const weekCount = buckets.reduce((sum, bucket) => sum + bucket.weekCount, 0);
  const bucketWeekCount = buckets.at(-1)?.weekCount ?? 1;
  const summary = `${formatCount(totals.rideCount, 'ride')} in ${weekCount} weeks`;

  return (
    <StatsCard
      title="Rides per week"
      subtitle={bucketWeekCount > 1 ? `${summary}. A bar averages ${bucketWeekCount} weeks.` : summary}
    >
      <TimeChart
        description={`Chart of rides per week. Lowest ${Math.min(...values)}, highest ${highest}, latest ${values.at(-1)}.`}
        tableLabel="Rides as a table"
        buckets={buckets}
        formatValue={(bucket) => formatCount(bucket.rideCount, 'ride')}
      >
        {(axisProps, bucketWidth) => (
          <BarChart
            {...axisProps}
            data={values.map((value, index) => ({
              value,
              frontColor: index === values.length - 1 ? colors.accent : colors.primary,
            }))}
            height={96}
            maxValue={Math.ceil(highest / SECTION_COUNT) * SECTION_COUNT}
            noOfSections={SECTION_COUNT}
            showFractionalValues={false}
            barWidth={bucketWidth * BAR_RATIO}
            spacing={bucketWidth * (1 - BAR_RATIO)}
            initialSpacing={0}
            barBorderTopLeftRadius={bucketWidth / 4}
            barBorderTopRightRadius={bucketWidth / 4}
            disablePress
          />
        )}
      </TimeChart>
    </StatsCard>
  );
}

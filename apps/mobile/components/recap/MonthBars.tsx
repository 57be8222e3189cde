import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Stack';
import { createStyles } from '@/hooks/useTheme';

const MONTH_NAMES =
  'January February March April May June July August September October November December'.split(' ');
const MAX_BAR_HEIGHT = 60;
const MIN_BAR_HEIGHT = 3;

/** Rides per month, with the busiest in gold. */
export function MonthBars({ rideCounts }: { rideCounts: number[] }): ReactElement {
  const styles = useStyles();
  const maxCount = Math.max(...rideCounts);
  const description = rideCounts.map((count, index) => `${MONTH_NAMES[index]} ${count}`).join(', ');
  return (
    <Row accessible role="img" aria-label={`Rides by month: ${description}`} style={styles.chart}>
      {rideCounts.map((count, index) => (
        <Column key={index} fill gap="xs">
          <View
            style={[
              styles.bar,
              count === maxCount && styles.busiest,
              { height: MIN_BAR_HEIGHT + ((MAX_BAR_HEIGHT - MIN_BAR_HEIGHT) * count) / maxCount },
            ]}
          />
          <AppText variant="tab" color="onHeaderVariant" isCentered>
            {MONTH_NAMES[index]?.charAt(0)}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chart: { alignItems: 'flex-end', gap: 6 },
  bar: { borderRadius: 5, backgroundColor: colors.headerOutline },
  busiest: { backgroundColor: colors.accent },
}));

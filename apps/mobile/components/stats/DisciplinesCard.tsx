import { listDisciplineShares, type RideStats } from '@hoofnote/domain/rideStats';
import { formatCount } from '@hoofnote/domain/text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PieChart } from 'react-native-gifted-charts';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Stack';
import type { ColorName } from '@/constants/colors';
import { SPACING } from '@/constants/theme';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { useTheme } from '@/hooks/useTheme';

import { StatsCard } from './StatsCard';

const SLICE_COLORS: ColorName[] = ['primary', 'accent', 'success', 'violet', 'controlTrack'];

/** The legend is the chart's text alternative. */
export function DisciplinesCard({ disciplines }: RideStats): ReactElement {
  const { colors } = useTheme();
  const isNarrowLayout = useIsNarrowLayout();
  const slices = listDisciplineShares(disciplines, SLICE_COLORS.length).map((share, index) => ({
    ...share,
    color: colors[SLICE_COLORS[index] as ColorName],
  }));
  return (
    <StatsCard title="Disciplines">
      <View style={[styles.content, !isNarrowLayout && styles.sideBySide]}>
        <View aria-hidden style={styles.chart}>
          <PieChart
            donut
            data={slices.map(({ rideCount, color }) => ({ value: rideCount, color }))}
            radius={54}
            innerRadius={33}
            innerCircleColor={colors.surfaceOpaque}
          />
        </View>
        <Column fill={!isNarrowLayout} gap="sm">
          {slices.map(({ name, rideCount, percentage, color }) => (
            <Row
              key={color}
              accessible
              role="group"
              aria-label={`${name}: ${percentage}%, ${formatCount(rideCount, 'ride')}`}
            >
              <View style={[styles.swatch, { backgroundColor: color }]} />
              <AppText style={styles.name}>{name}</AppText>
              <AppText variant="row">{percentage === 0 ? '<1%' : `${percentage}%`}</AppText>
            </Row>
          ))}
        </Column>
      </View>
    </StatsCard>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg },
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  chart: { alignSelf: 'center', pointerEvents: 'none' },
  swatch: { width: 10, height: 10, borderRadius: 5 },
  name: { flex: 1 },
});

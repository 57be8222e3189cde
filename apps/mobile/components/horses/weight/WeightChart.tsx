import {
  AXIS_SECTION_COUNT,
  computeWeightAxis,
  listWeightPoints,
  type WeightChecks,
} from '@hoofnote/domain/weightTrend';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';

import { SPACING, TYPOGRAPHY } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { useUser } from '@/hooks/useUser';

export const AXIS_LABEL_WIDTH = 40;
const PLOT_HEIGHT = 160;
/** Past this many points, their markers would merge. */
const MAX_MARKER_COUNT = 20;

/** A line through `checks`, spaced by date. Screen readers get `description` instead. */
export function WeightChart({
  checks,
  description,
}: {
  checks: WeightChecks;
  description: string;
}): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const points = listWeightPoints(checks, useUser().units);
  const { min, step } = computeWeightAxis(points);
  const lineWidth = width - AXIS_LABEL_WIDTH - 2 * SPACING.sm;
  // The library reads `spacing` as the distance to the next point.
  const data = points.map(({ weight, position }, index) => ({
    value: weight,
    spacing: ((points[index + 1]?.position ?? 1) - position) * lineWidth,
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={{ height: PLOT_HEIGHT + SPACING.xl, pointerEvents: 'none' }}
    >
      {width > 0 && (
        <LineChart
          data={data}
          width={width - AXIS_LABEL_WIDTH - SPACING.sm}
          height={PLOT_HEIGHT}
          initialSpacing={SPACING.sm + (points[0]?.position ?? 0) * lineWidth}
          endSpacing={SPACING.sm}
          disableScroll
          color={colors.primary}
          thickness={2.5}
          hideDataPoints={points.length > MAX_MARKER_COUNT}
          dataPointsColor={colors.primary}
          dataPointsRadius={4.5}
          yAxisOffset={min}
          stepValue={step}
          maxValue={step * AXIS_SECTION_COUNT}
          noOfSections={AXIS_SECTION_COUNT}
          showFractionalValues={false}
          yAxisLabelWidth={AXIS_LABEL_WIDTH}
          yAxisThickness={0}
          yAxisTextStyle={{ ...TYPOGRAPHY.tab, color: colors.onSurfaceMuted }}
          allowFontScaling={false}
          rulesType="solid"
          rulesColor={colors.outline}
          xAxisColor={colors.outline}
        />
      )}
    </View>
  );
}

import {
  addCalendarDays,
  type CalendarDate,
  countDaysBetween,
  getWeekStart,
} from '@hoofnote/domain/calendar';
import { formatCalendarDate, formatDate } from '@hoofnote/domain/formatDates';
import type { RideStats } from '@hoofnote/domain/rideStats';
import { type ReactElement, useState } from 'react';
import { StyleSheet, type TextStyle, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Disclosure } from '@/components/ui/Disclosure';
import { Column, Row } from '@/components/ui/Stack';
import { FONT_FAMILIES } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { useToday } from '@/hooks/useToday';

import { ValueRow } from './ValueRow';

const Y_AXIS_WIDTH = 28;
const MAX_DAY_LABEL_BUCKET_COUNT = 26;

type Bucket = RideStats['buckets'][number];

/** The props that line and bar charts share. */
interface AxisProps {
  width: number;
  disableScroll: boolean;
  allowFontScaling: boolean;
  endSpacing: number;
  yAxisLabelWidth: number;
  yAxisThickness: number;
  yAxisTextStyle: TextStyle;
  xAxisColor: string;
  xAxisLabelsHeight: number;
  rulesColor: string;
  rulesType: 'solid';
}

interface TimeChartProps {
  /** What the chart shows, for screen readers. */
  description: string;
  /** Opens the chart's values as a table. */
  tableLabel: string;
  buckets: Bucket[];
  formatValue: (bucket: Bucket) => string;
  /** `bucketWidth` is the horizontal space of one bucket. */
  children: (axisProps: AxisProps, bucketWidth: number) => ReactElement;
}

/** The Mondays of the first, the middle and the last week. */
function listAxisDates(from: CalendarDate, to: CalendarDate): CalendarDate[] {
  const middle = getWeekStart(addCalendarDays(from, Math.floor(countDaysBetween(from, to) / 2)));
  return [from, middle, addCalendarDays(to, -7)];
}

function BucketTable({
  buckets,
  formatValue,
}: Pick<TimeChartProps, 'buckets' | 'formatValue'>): ReactElement {
  const today = useToday();
  const formatRange = ({ from, to, weekCount }: Bucket): string =>
    weekCount === 1
      ? `Week of ${formatDate(from, today)}`
      : `${formatDate(from, today)} to ${formatDate(addCalendarDays(to, -1), today)}`;
  return (
    <Column gap="sm">
      {[...buckets].reverse().map((bucket) => (
        <ValueRow key={bucket.from} label={formatRange(bucket)} value={formatValue(bucket)} />
      ))}
    </Column>
  );
}

/** Fits a chart of `buckets` to the card's width, with a time axis and a text alternative. */
export function TimeChart({
  description,
  tableLabel,
  buckets,
  formatValue,
  children,
}: TimeChartProps): ReactElement {
  const { colors } = useTheme();
  const [plotWidth, setPlotWidth] = useState(0);
  const axisProps: AxisProps = {
    width: plotWidth,
    disableScroll: true,
    endSpacing: 0,
    yAxisLabelWidth: Y_AXIS_WIDTH,
    yAxisThickness: 0,
    // The axis has a fixed width. The table follows the system text size instead.
    allowFontScaling: false,
    yAxisTextStyle: {
      color: colors.onSurfaceMuted,
      fontFamily: FONT_FAMILIES.regular,
      fontSize: 11,
    },
    xAxisColor: colors.outline,
    xAxisLabelsHeight: 0,
    rulesColor: colors.outline,
    rulesType: 'solid',
  };
  const datePattern = buckets.length > MAX_DAY_LABEL_BUCKET_COUNT ? 'MMM yyyy' : 'd MMM';
  const [firstBucket, lastBucket] = [buckets[0], buckets.at(-1)];
  const axisDates = firstBucket && lastBucket ? listAxisDates(firstBucket.from, lastBucket.to) : [];

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={description}
        onLayout={(event) => setPlotWidth(event.nativeEvent.layout.width - Y_AXIS_WIDTH)}
      >
        <View style={styles.plot}>{plotWidth > 0 && children(axisProps, plotWidth / buckets.length)}</View>
        <Row style={styles.timeAxis}>
          {axisDates.map((date) => (
            <AppText key={date} variant="tab" color="onSurfaceMuted">
              {formatCalendarDate(date, datePattern)}
            </AppText>
          ))}
        </Row>
      </View>
      <Disclosure label={tableLabel}>
        <BucketTable buckets={buckets} formatValue={formatValue} />
      </Disclosure>
    </>
  );
}

const styles = StyleSheet.create({
  plot: { paddingTop: 2, overflow: 'hidden', pointerEvents: 'none' },
  timeAxis: { justifyContent: 'space-between', paddingLeft: Y_AXIS_WIDTH },
});

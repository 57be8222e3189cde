/** The boundaries between which ride statistics are aggregated, in the phone's time zone. */
import {
  addCalendarDays,
  type CalendarDate,
  countDaysBetween,
  getStartOfDay,
  getWeekStart,
} from './calendar';

export type StatsPeriod = '12weeks' | 'year' | 'all';

/** Calendar days from `from` up to, and not including, `to`. */
export interface DateRange {
  from: CalendarDate;
  to: CalendarDate;
}

/** Whole ISO weeks that a chart draws as one bar or point. */
export interface WeekBucket extends DateRange {
  weekCount: number;
}

export interface PeriodLayout {
  range: DateRange;
  /** Oldest first. Together they cover `range`. */
  buckets: WeekBucket[];
  /** As long as the elapsed part of `range`, so that an unfinished week does not read as a decline. */
  previousRange: DateRange | null;
}

/** The dates of the first and the last ride. */
export interface HistorySpan {
  first: CalendarDate;
  last: CalendarDate;
}

export const PERIOD_WEEK_COUNTS = { '12weeks': 12, year: 52 } as const;

const MAX_BUCKET_COUNT = 52;
const ROUND_BUCKET_SIZES = [1, 2, 4, 13, 26, 52];

function addWeeks(date: CalendarDate, weekCount: number): CalendarDate {
  return addCalendarDays(date, weekCount * 7);
}

/** Splits the `weekCount` weeks before the Monday `to`. Only the oldest bucket can be shorter than the rest. */
function splitWeeks(to: CalendarDate, weekCount: number): WeekBucket[] {
  const minimumSize = Math.ceil(weekCount / MAX_BUCKET_COUNT);
  const size = ROUND_BUCKET_SIZES.find((roundSize) => roundSize >= minimumSize) ?? minimumSize;
  return Array.from({ length: Math.ceil(weekCount / size) }, (_, index) => {
    const endOffset = index * size;
    const startOffset = Math.min(endOffset + size, weekCount);
    return {
      from: addWeeks(to, -startOffset),
      to: addWeeks(to, -endOffset),
      weekCount: startOffset - endOffset,
    };
  }).reverse();
}

/** A fixed period ends with the week of `today`. "all" covers the shortest fixed period and every ride. */
export function getPeriodLayout(
  period: StatsPeriod,
  today: CalendarDate,
  history: HistorySpan | null,
): PeriodLayout {
  const weekCount = PERIOD_WEEK_COUNTS[period === 'all' ? '12weeks' : period];
  const to = addWeeks(getWeekStart(today), 1);
  const from = addWeeks(to, -weekCount);
  if (period !== 'all') {
    const previousRange = {
      from: addWeeks(from, -weekCount),
      to: addWeeks(addCalendarDays(today, 1), -weekCount),
    };
    return { range: { from, to }, buckets: splitWeeks(to, weekCount), previousRange };
  }
  const range = {
    from: history && history.first < from ? getWeekStart(history.first) : from,
    to: history && history.last >= to ? addWeeks(getWeekStart(history.last), 1) : to,
  };
  return {
    range,
    buckets: splitWeeks(range.to, countDaysBetween(range.from, range.to) / 7),
    previousRange: null,
  };
}

/** The instants at which `range` starts and ends, in the format of stored instants. */
export function getRangeInstants({ from, to }: DateRange): [string, string] {
  return [getStartOfDay(from).toISOString(), getStartOfDay(to).toISOString()];
}

/** The start and end instants of `count` ISO weeks, going back from `skipCount` weeks before the week of `today`. */
export function listPastWeekInstants(
  today: CalendarDate,
  skipCount: number,
  count: number,
): [string, string][] {
  const monday = getStartOfDay(getWeekStart(today));
  // Builds each Date directly: a streak can be a thousand weeks long, and parsing dates is slow on Hermes.
  const getInstant = (weekOffset: number): string =>
    new Date(monday.getFullYear(), monday.getMonth(), monday.getDate() - weekOffset * 7).toISOString();
  return Array.from({ length: count }, (_, index) => [
    getInstant(skipCount + index),
    getInstant(skipCount + index - 1),
  ]);
}

/** `month` counts from 1. */
export function getMonthRange(year: number, month: number): DateRange {
  const formatFirstDay = (monthIndex: number): CalendarDate =>
    `${year + Math.floor(monthIndex / 12)}-${String((monthIndex % 12) + 1).padStart(2, '0')}-01`;
  return { from: formatFirstDay(month - 1), to: formatFirstDay(month) };
}

export function getYearRange(year: number): DateRange {
  return { from: `${year}-01-01`, to: `${year + 1}-01-01` };
}

export function getYear(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

/** Newest first: this year, last year, and every year of `history`. */
export function listRecapYears(today: CalendarDate, history: HistorySpan | null): number[] {
  const lastYear = Math.max(getYear(today), getYear(history?.last ?? today));
  const firstYear = Math.min(getYear(today) - 1, getYear(history?.first ?? today));
  return Array.from({ length: lastYear - firstYear + 1 }, (_, index) => lastYear - index);
}

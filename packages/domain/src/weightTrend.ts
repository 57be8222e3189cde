/** The geometry and the wording of a horse's weight trend. */
import { addCalendarDays, type CalendarDate } from './calendar';
import { groupBy } from './collections';
import { formatDate } from './formatDates';
import { roundToDecimals } from './numbers';
import type { Units } from './records';
import { convertFromKg, formatWeight, getWeightUnit } from './units';

export interface WeightCheck {
  date: CalendarDate;
  weightKg: number;
}

/** Ordered by date, oldest first. */
export type WeightChecks = [WeightCheck, ...WeightCheck[]];

export interface WeightPoint {
  /** The share of the time span that has passed, from 0 to 1. */
  position: number;
  /** In the user's units. */
  weight: number;
}

export const AXIS_SECTION_COUNT = 4;
const AXIS_STEPS = [5, 10, 20, 25, 50, 100, 200, 250, 500];
const LARGEST_AXIS_STEP = 1000;
const BUCKET_COUNT = 30;

function findExtremes<Check extends WeightCheck>(checks: Check[]): [lowest: Check, highest: Check] {
  return [
    checks.reduce((lowest, check) => (check.weightKg < lowest.weightKg ? check : lowest)),
    checks.reduce((highest, check) => (check.weightKg > highest.weightKg ? check : highest)),
  ];
}

export function getNewestCheck(checks: WeightChecks): WeightCheck {
  return checks.at(-1) ?? checks[0];
}

/** Downsamples to the first and last check and the extremes of each time bucket, so that no peak is lost. */
export function listWeightPoints(checks: WeightChecks, units: Units): WeightPoint[] {
  // A date without a time parses as UTC, which is cheap and has no clock changes.
  const startTime = Date.parse(checks[0].date);
  const spanMs = Date.parse(getNewestCheck(checks).date) - startTime;
  const positioned = checks.map((check, index) => ({
    ...check,
    position: spanMs > 0 ? (Date.parse(check.date) - startTime) / spanMs : (index + 1) / (checks.length + 1),
  }));
  const buckets = groupBy(positioned, ({ position }) => Math.floor(position * BUCKET_COUNT));
  const retained = new Set([
    positioned[0],
    positioned.at(-1),
    ...[...buckets.values()].flatMap(findExtremes),
  ]);
  return positioned
    .filter((check) => retained.has(check))
    .map(({ position, weightKg }) => ({ position, weight: convertFromKg(weightKg, units) }));
}

/** Round bounds for `AXIS_SECTION_COUNT` sections, with `points` near the middle. */
export function computeWeightAxis(points: WeightPoint[]): { min: number; step: number } {
  const weights = points.map((point) => point.weight);
  const [lowest, highest] = [Math.min(...weights), Math.max(...weights)];
  // One spare section absorbs the rounding of `min`.
  const step =
    AXIS_STEPS.find((candidate) => highest - lowest < candidate * (AXIS_SECTION_COUNT - 1)) ??
    LARGEST_AXIS_STEP;
  const middle = Math.round((lowest + highest) / 2 / step) * step;
  return { min: Math.max(0, middle - (step * AXIS_SECTION_COUNT) / 2), step };
}

/** "Up 5 kg since 20 Feb", from the first of `checks` to the newest. */
export function describeWeightChange(checks: WeightChecks, units: Units, today: CalendarDate): string {
  const [first, newest] = [checks[0], getNewestCheck(checks)];
  if (checks.length === 1) return 'Log another check to see the trend';
  const change = convertFromKg(newest.weightKg, units) - convertFromKg(first.weightKg, units);
  const amount = `${roundToDecimals(Math.abs(change), 1)} ${getWeightUnit(units)}`;
  const direction = change > 0 ? 'Up' : 'Down';
  return `${change === 0 ? 'No change' : `${direction} ${amount}`} since ${formatDate(first.date, today)}`;
}

/** "Lowest 540 kg on 2 Jan" and "Highest 565 kg on 20 Mar". */
export function describeWeightRange(checks: WeightChecks, units: Units, today: CalendarDate): string[] {
  const [lowest, highest] = findExtremes(checks).map(
    ({ weightKg, date }) => `${formatWeight(weightKg, units)} on ${formatDate(date, today)}`,
  );
  return [`Lowest ${lowest}`, `Highest ${highest}`];
}

/** Keeps the `checks` within a year of the newest one. */
export function selectLastYear(checks: WeightChecks): WeightChecks {
  const startDate = addCalendarDays(getNewestCheck(checks).date, -365);
  return checks.filter((check) => check.date >= startDate) as WeightChecks;
}

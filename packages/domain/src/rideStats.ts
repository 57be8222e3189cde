/** Figures that follow from the sums which the database aggregates. */
import { roundToDecimals } from './numbers';
import type { CompetitionSummary } from './placings';
import type { WeekBucket } from './ridePeriods';

export interface RideTotals {
  rideCount: number;
  totalMinutes: number;
  ratingSum: number;
}

/** The rides of one discipline or one horse. */
export interface RideGroup extends RideTotals {
  name: string;
}

export interface RideStats {
  totals: RideTotals;
  /** Null for "all", which has no previous period. */
  previousTotals: RideTotals | null;
  /** Of the rides that last at least `LONG_RIDE_MINUTES`. */
  longRideTotals: RideTotals;
  buckets: (WeekBucket & RideTotals)[];
  /** Most ridden first. */
  disciplines: RideGroup[];
  /** Most ridden first. */
  horses: RideGroup[];
  competitions: CompetitionSummary;
  /** Does not depend on the period. */
  streakWeekCount: number;
}

export const LONG_RIDE_MINUTES = 60;

export function sumTotals(parts: RideTotals[]): RideTotals {
  const sum = (key: keyof RideTotals): number => parts.reduce((total, part) => total + part[key], 0);
  return { rideCount: sum('rideCount'), totalMinutes: sum('totalMinutes'), ratingSum: sum('ratingSum') };
}

/** To one decimal. Requires at least one ride. */
export function getAverageRating({ ratingSum, rideCount }: RideTotals): number {
  return Math.round((10 * ratingSum) / rideCount) / 10;
}

export function formatAverageRating(totals: RideTotals): string {
  return getAverageRating(totals).toFixed(1);
}

/** In whole minutes. Requires at least one ride. */
export function getAverageDuration({ totalMinutes, rideCount }: RideTotals): number {
  return Math.round(totalMinutes / rideCount);
}

/** The difference of the rounded averages, so that it agrees with the figures on screen. */
export function getRatingDifference(totals: RideTotals, baseline: RideTotals): number {
  return roundToDecimals(getAverageRating(totals) - getAverageRating(baseline), 1);
}

/** To two decimals, so that one ride in a bucket of a year is not rounded to none. */
export function getRidesPerWeek({ rideCount, weekCount }: WeekBucket & RideTotals): number {
  return roundToDecimals(rideCount / weekCount, 2);
}

export interface DisciplineShare {
  name: string;
  rideCount: number;
  percentage: number;
}

/** At most `maxCount` shares, the last of which may combine the rest. The percentages add up to 100. */
export function listDisciplineShares(disciplines: RideGroup[], maxCount: number): DisciplineShare[] {
  const rest = disciplines.slice(maxCount - 1);
  const groups =
    disciplines.length > maxCount
      ? [...disciplines.slice(0, maxCount - 1), { name: `${rest.length} others`, ...sumTotals(rest) }]
      : disciplines;
  const totalCount = sumTotals(disciplines).rideCount;
  const shares = groups.map(({ name, rideCount }) => ({
    name,
    rideCount,
    percentage: Math.floor((100 * rideCount) / totalCount),
  }));
  // Largest remainder method: the points lost to rounding down go to the shares that lost most.
  const getRemainder = ({ rideCount }: DisciplineShare): number => (100 * rideCount) % totalCount;
  const missingCount = shares.reduce((count, share) => count - share.percentage, 100);
  const byRemainder = [...shares].sort((first, second) => getRemainder(second) - getRemainder(first));
  for (const share of byRemainder.slice(0, missingCount)) share.percentage += 1;
  return shares;
}

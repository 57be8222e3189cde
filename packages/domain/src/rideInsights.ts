/** Plain observations on a period. Each needs enough rides on both sides, and a clear difference. */
import {
  formatAverageRating,
  getRatingDifference,
  type RideGroup,
  type RideStats,
  sumTotals,
} from './rideStats';

const MIN_RIDE_COUNT = 5;
const MIN_RATING_DIFFERENCE = 0.5;

export interface RideInsight {
  kind: 'discipline' | 'horse' | 'duration' | 'workload';
  text: string;
}

type InsightInput = Pick<RideStats, 'totals' | 'longRideTotals' | 'disciplines' | 'horses'>;

/** The best-rated group and the next best, or null unless the first is clearly ahead. */
function findRatingLeaders(groups: RideGroup[]): [RideGroup, RideGroup] | null {
  const [best, next] = groups
    .filter((group) => group.rideCount >= MIN_RIDE_COUNT)
    .sort((first, second) => getRatingDifference(second, first));
  return best && next && getRatingDifference(best, next) >= MIN_RATING_DIFFERENCE ? [best, next] : null;
}

function describeRatingLead(groups: RideGroup[], describeLeader: (name: string) => string): string | null {
  const leaders = findRatingLeaders(groups);
  if (!leaders) return null;
  const [best, next] = leaders;
  return `${describeLeader(best.name)}: ${formatAverageRating(best)} on average, against ${formatAverageRating(next)} for ${next.name}.`;
}

function describeDuration({ totals, longRideTotals }: InsightInput): string | null {
  const shortRides = {
    name: 'shorter rides',
    rideCount: totals.rideCount - longRideTotals.rideCount,
    totalMinutes: totals.totalMinutes - longRideTotals.totalMinutes,
    ratingSum: totals.ratingSum - longRideTotals.ratingSum,
  };
  const longRides = { ...longRideTotals, name: 'rides of an hour or more' };
  return describeRatingLead([shortRides, longRides], (name) => `You rate ${name} higher`);
}

function describeWorkload(horses: RideGroup[]): string | null {
  const [busiest, ...others] = horses;
  if (!busiest || others.length === 0 || busiest.rideCount < MIN_RIDE_COUNT) return null;
  const otherCount = sumTotals(others).rideCount;
  if (busiest.rideCount < 2 * otherCount) return null;
  return `${busiest.name} does most of the work: ${busiest.rideCount} of ${busiest.rideCount + otherCount} rides.`;
}

export function listRideInsights(stats: InsightInput): RideInsight[] {
  const candidates = [
    { kind: 'discipline', text: describeRatingLead(stats.disciplines, (name) => `${name} goes best`) },
    { kind: 'horse', text: describeRatingLead(stats.horses, (name) => `Rides on ${name} go best`) },
    { kind: 'duration', text: describeDuration(stats) },
    { kind: 'workload', text: describeWorkload(stats.horses) },
  ] as const;
  return candidates.flatMap(({ kind, text }) => (text ? [{ kind, text }] : []));
}

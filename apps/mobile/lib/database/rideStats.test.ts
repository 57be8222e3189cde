/** Compares the SQL aggregates with a calculation that shares no code with them and finds local days with Intl. */
import type { Ride } from '@hoofnote/domain/records';
import { buildRecord } from '@hoofnote/domain/testing/factories';
import { setTimeZone, TEST_TIME_ZONES } from '@hoofnote/domain/testing/timeZones';
import fc from 'fast-check';

import { createPhone } from '@/test/phone';

import { getYearRecap } from './recap';
import { storeRecords } from './recordTables';
import { getRideStats, type RideStatsFilter } from './rideStats';

const DAY_MS = 86_400_000;
const HALF_HOUR_MS = 1_800_000;
const HORSE_IDS = ['atlas', 'juniper'];
const DISCIPLINE_KEYS = { Hack: 'hack', hack: 'hack', 'hack ': 'hack', Dressage: 'dressage', Trail: 'trail' };
const RANKS = { '1': 1, '1st': 1, First: 1, '3rd': 3, '12': 12, Clear: Infinity };
/** Monday 28 December 2026 starts ISO week 53. */
const WEEK_53_START_MS = Date.UTC(2026, 11, 28);

type LocalRide = Ride & { date: string; day: number };

const toDayNumber = (date: string) => Date.parse(date) / DAY_MS;
const toDate = (dayNumber: number) => new Date(dayNumber * DAY_MS).toISOString().slice(0, 10);
/** Day 0 is a Thursday. */
const toWeekNumber = (dayNumber: number) => Math.floor((dayNumber + 3) / 7);

/** Most instants lie near a week's boundary, and many exactly on it or a millisecond before. */
const instantArbitrary = fc
  .tuple(
    fc.oneof(
      fc.integer({ min: -3, max: 3 }),
      fc.integer({ min: -26, max: 3 }),
      fc.integer({ min: -320, max: 3 }),
    ),
    fc.oneof(fc.integer({ min: -28, max: 24 }), fc.integer({ min: 0, max: 335 })),
    fc.constantFrom(0, -1),
  )
  .map(([weeks, halfHours, milliseconds]) =>
    new Date(WEEK_53_START_MS + weeks * 7 * DAY_MS + halfHours * HALF_HOUR_MS + milliseconds).toISOString(),
  );

const ridesArbitrary = fc.array(
  fc.record({
    horseId: fc.constantFrom(...HORSE_IDS),
    startedAt: instantArbitrary,
    durationMin: fc.oneof(fc.integer({ min: 1, max: 600 }), fc.constantFrom(59, 60)),
    discipline: fc.constantFrom(...Object.keys(DISCIPLINE_KEYS)),
    rating: fc.integer({ min: 1, max: 10 }),
    isCompetition: fc.boolean(),
    placing: fc.constantFrom(null, ...Object.keys(RANKS)),
  }),
  { maxLength: 60, size: 'max' },
);

const filterArbitrary = fc.record<RideStatsFilter>({
  horseId: fc.constantFrom(null, ...HORSE_IDS),
  period: fc.constantFrom('12weeks', 'year', 'all'),
  today: fc.integer({ min: -7, max: 27 }).map((days) => toDate(WEEK_53_START_MS / DAY_MS + days)),
});

async function createJournal(timeZone: string) {
  setTimeZone(timeZone);
  const { database } = await createPhone();
  const horses = HORSE_IDS.map((id) => ({ ...buildRecord('horse', { name: id }), id }));
  await storeRecords(database, 'horse', horses);
  const dateFormat = new Intl.DateTimeFormat('sv-SE', { timeZone });

  async function replaceRides(fields: Partial<Ride>[]): Promise<LocalRide[]> {
    const rides = fields.map((rideFields) => buildRecord('ride', rideFields));
    await database.query('DELETE FROM rides');
    await storeRecords(database, 'ride', rides);
    return rides.map((ride) => {
      const date = dateFormat.format(new Date(ride.startedAt));
      return { ...ride, date, day: toDayNumber(date) };
    });
  }
  return { database, replaceRides };
}

function calculateTotals(rides: LocalRide[]) {
  return {
    rideCount: rides.length,
    totalMinutes: rides.reduce((sum, ride) => sum + ride.durationMin, 0),
    ratingSum: rides.reduce((sum, ride) => sum + ride.rating, 0),
  };
}

function calculateGroups(rides: LocalRide[], getName: (ride: LocalRide) => string) {
  const names = [...new Set(rides.map(getName))].sort();
  return names.map((name) => ({ name, ...calculateTotals(rides.filter((ride) => getName(ride) === name)) }));
}

function calculateDisciplines(rides: LocalRide[]) {
  return calculateGroups(
    rides,
    (ride) => DISCIPLINE_KEYS[ride.discipline as keyof typeof DISCIPLINE_KEYS],
  ).sort((first, second) => second.rideCount - first.rideCount || second.totalMinutes - first.totalMinutes);
}

function calculateCompetitions(rides: LocalRide[]) {
  const ranks = rides
    .filter((ride) => ride.isCompetition)
    .map((ride) => RANKS[(ride.placing ?? 'Clear') as keyof typeof RANKS]);
  return {
    startCount: ranks.length,
    winCount: ranks.filter((rank) => rank === 1).length,
    topThreeCount: ranks.filter((rank) => rank <= 3).length,
    bestRank: ranks.some(Number.isFinite) ? Math.min(...ranks) : null,
  };
}

function calculateStreak(rides: LocalRide[], currentWeek: number) {
  const weeks = new Set(rides.map((ride) => toWeekNumber(ride.day)));
  const lastWeek = weeks.has(currentWeek) ? currentWeek : currentWeek - 1;
  let weekCount = 0;
  while (weeks.has(lastWeek - weekCount)) weekCount++;
  return weekCount;
}

function calculateStats(allRides: LocalRide[], { horseId, period, today }: RideStatsFilter) {
  const history = allRides.filter((ride) => horseId === null || ride.horseId === horseId);
  const selectDays = (firstDay: number, dayCount: number) =>
    history.filter((ride) => ride.day >= firstDay && ride.day < firstDay + dayCount);
  const currentWeek = toWeekNumber(toDayNumber(today));
  const coveredWeeks = [currentWeek, currentWeek - (period === 'year' ? 51 : 11)];
  if (period === 'all') coveredWeeks.push(...history.map((ride) => toWeekNumber(ride.day)));
  const firstDay = Math.min(...coveredWeeks) * 7 - 3;
  const dayCount = Math.max(...coveredWeeks) * 7 + 4 - firstDay;
  const rides = selectDays(firstDay, dayCount);

  const bucketDayCount = 7 * [1, 2, 4, 13].find((size) => size * 52 * 7 >= dayCount)!;
  const buckets = [];
  for (let end = firstDay + dayCount; end > firstDay; end -= bucketDayCount) {
    const start = Math.max(end - bucketDayCount, firstDay);
    const totals = calculateTotals(selectDays(start, end - start));
    buckets.unshift({ from: toDate(start), to: toDate(end), weekCount: (end - start) / 7, ...totals });
  }
  const elapsedDayCount = toDayNumber(today) - firstDay + 1;
  return {
    totals: calculateTotals(rides),
    previousTotals:
      period === 'all' ? null : calculateTotals(selectDays(firstDay - dayCount, elapsedDayCount)),
    longRideTotals: calculateTotals(rides.filter((ride) => ride.durationMin >= 60)),
    buckets,
    disciplines: calculateDisciplines(rides),
    horses: calculateGroups(rides, (ride) => ride.horseId).sort(
      (first, second) => second.rideCount - first.rideCount,
    ),
    competitions: calculateCompetitions(rides),
    streakWeekCount: calculateStreak(history, currentWeek),
  };
}

function calculateRecap(allRides: LocalRide[], year: number) {
  const rides = allRides.filter((ride) => ride.date.startsWith(`${year}-`));
  if (rides.length === 0) return null;
  return {
    year,
    rideCount: rides.length,
    totalMinutes: calculateTotals(rides).totalMinutes,
    topDiscipline: calculateDisciplines(rides)[0]?.name,
    bestRating: Math.max(...rides.map((ride) => ride.rating)),
    horseCount: new Set(rides.map((ride) => ride.horseId)).size,
    monthlyRideCounts: Array.from(
      { length: 12 },
      (_, index) => rides.filter((ride) => Number(ride.date.slice(5, 7)) === index + 1).length,
    ),
  };
}

describe.each(TEST_TIME_ZONES)('in %s', (timeZone) => {
  test('ride statistics match an independent calculation', async () => {
    const { database, replaceRides } = await createJournal(timeZone);
    await fc.assert(
      fc.asyncProperty(ridesArbitrary, filterArbitrary, async (fields, filter) => {
        const rides = await replaceRides(fields);
        const stats = await getRideStats(database, filter);
        const disciplines = stats.disciplines.map((group) => ({
          ...group,
          name: group.name.trim().toLowerCase(),
        }));
        expect({ ...stats, disciplines }).toEqual(calculateStats(rides, filter));
      }),
    );
  });

  test('the recap matches an independent calculation', async () => {
    const { database, replaceRides } = await createJournal(timeZone);
    await fc.assert(
      fc.asyncProperty(ridesArbitrary, fc.integer({ min: 2025, max: 2028 }), async (fields, year) => {
        const rides = await replaceRides(fields);
        const recap = await getYearRecap(database, year);
        expect(recap && { ...recap, topDiscipline: recap.topDiscipline.trim().toLowerCase() }).toEqual(
          calculateRecap(rides, year),
        );
      }),
    );
  });
});

test.each([103, 104, 105, 330])('a streak of %i weeks is counted in full', async (weekCount) => {
  const { database, replaceRides } = await createJournal('Europe/London');
  await replaceRides(
    Array.from({ length: weekCount }, (_, index) => ({
      horseId: 'atlas',
      startedAt: new Date(WEEK_53_START_MS - index * 7 * DAY_MS).toISOString(),
    })),
  );
  const stats = await getRideStats(database, { horseId: null, period: '12weeks', today: '2027-01-04' });
  expect(stats.streakWeekCount).toBe(weekCount);
});

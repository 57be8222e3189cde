import { listRideInsights } from './rideInsights';
import { type RideGroup, sumTotals } from './rideStats';

function buildGroup(name: string, rideCount: number, averageRating: number): RideGroup {
  return { name, rideCount, totalMinutes: 45 * rideCount, ratingSum: averageRating * rideCount };
}

function listTexts(fields: Partial<Parameters<typeof listRideInsights>[0]>) {
  const stats = {
    totals: sumTotals([]),
    longRideTotals: sumTotals([]),
    disciplines: [],
    horses: [],
    ...fields,
  };
  return listRideInsights(stats).map((insight) => insight.text);
}

test('a clearly better discipline is named', () => {
  expect(listTexts({ disciplines: [buildGroup('Dressage', 9, 6), buildGroup('Trail', 5, 8)] })).toEqual([
    'Trail goes best: 8.0 on average, against 6.0 for Dressage.',
  ]);
});

test('four rides support no insight', () => {
  expect(listTexts({ disciplines: [buildGroup('Dressage', 9, 6), buildGroup('Trail', 4, 10)] })).toEqual([]);
});

test('a difference under half a point supports no insight', () => {
  expect(listTexts({ disciplines: [buildGroup('Dressage', 10, 7), buildGroup('Trail', 10, 7.4)] })).toEqual(
    [],
  );
});

test('a clearly better horse is named', () => {
  expect(listTexts({ horses: [buildGroup('Atlas', 6, 9), buildGroup('Pippin', 6, 7)] })).toEqual([
    'Rides on Atlas go best: 9.0 on average, against 7.0 for Pippin.',
  ]);
});

test('long rides are compared with the rest', () => {
  expect(listTexts({ totals: buildGroup('', 10, 7), longRideTotals: buildGroup('', 5, 6) })).toEqual([
    'You rate shorter rides higher: 8.0 on average, against 6.0 for rides of an hour or more.',
  ]);
});

test('a horse with two thirds of the rides is named', () => {
  expect(listTexts({ horses: [buildGroup('Atlas', 8, 7), buildGroup('Pippin', 4, 7)] })).toEqual([
    'Atlas does most of the work: 8 of 12 rides.',
  ]);
});

test('a single horse supports no insight', () => {
  expect(listTexts({ horses: [buildGroup('Atlas', 50, 7)] })).toEqual([]);
});

import { addCalendarDays } from './calendar';
import {
  computeWeightAxis,
  describeWeightChange,
  listWeightPoints,
  selectLastYear,
  type WeightChecks,
} from './weightTrend';

const TODAY = '2027-04-14';

function buildChecks(...entries: [dayOffset: number, weightKg: number][]) {
  return entries.map(([dayOffset, weightKg]) => ({
    date: addCalendarDays(TODAY, dayOffset),
    weightKg,
  })) as WeightChecks;
}

const DAILY_CHECKS = buildChecks(
  ...Array.from({ length: 1000 }, (_, index): [number, number] => [
    index - 999,
    index === 437 ? 610 : 500 + (index % 7),
  ]),
);

test('a single check is centered', () => {
  expect(listWeightPoints(buildChecks([0, 500]), 'metric')).toEqual([{ position: 0.5, weight: 500 }]);
});

test('points are spaced by date', () => {
  const points = listWeightPoints(buildChecks([-100, 500], [-90, 505], [0, 510]), 'metric');
  expect(points.map((point) => point.position)).toEqual([0, 0.1, 1]);
});

test('1,000 checks become a readable number of points', () => {
  expect(listWeightPoints(DAILY_CHECKS, 'metric').length).toBeLessThanOrEqual(64);
});

test('downsampling keeps a peak of one day', () => {
  expect(listWeightPoints(DAILY_CHECKS, 'metric').map((point) => point.weight)).toContain(610);
});

test.each([
  [500, 500],
  [497.5, 512.4],
  [538, 571],
  [50, 1500],
  [111, 3306],
])('the axis contains %d and %d', (lowest, highest) => {
  const { min, step } = computeWeightAxis([lowest, highest].map((weight) => ({ position: 0, weight })));
  expect(min).toBeLessThanOrEqual(lowest);
  expect(min + 4 * step).toBeGreaterThanOrEqual(highest);
});

test.each([
  [505.1, 'metric', 'Up 5.1 kg since 4 Apr'],
  [490, 'imperial', 'Down 22 lb since 4 Apr'],
  [500, 'metric', 'No change since 4 Apr'],
] as const)('a change from 500 to %d kg is worded in %s units', (weightKg, units, expected) => {
  expect(describeWeightChange(buildChecks([-10, 500], [0, weightKg]), units, TODAY)).toBe(expected);
});

test('the latest year ends at the newest check', () => {
  const checks = buildChecks([-900, 480], [-700, 490], [-500, 500]);
  expect(selectLastYear(checks)).toEqual(checks.slice(1));
});

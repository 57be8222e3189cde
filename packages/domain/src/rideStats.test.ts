import fc from 'fast-check';

import { listDisciplineShares } from './rideStats';

function buildDisciplines(rideCounts: number[]) {
  return rideCounts.map((rideCount, index) => ({
    name: `Discipline ${index}`,
    rideCount,
    totalMinutes: 0,
    ratingSum: 0,
  }));
}

test('discipline percentages add up to 100', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 5000 }), { minLength: 1 }), (rideCounts) => {
      const shares = listDisciplineShares(buildDisciplines(rideCounts), 5);
      expect(shares.reduce((sum, share) => sum + share.percentage, 0)).toBe(100);
    }),
  );
});

test('disciplines past the maximum are combined', () => {
  expect(listDisciplineShares(buildDisciplines([5, 3, 1, 1]), 3).at(-1)).toEqual({
    name: '2 others',
    rideCount: 2,
    percentage: 20,
  });
});

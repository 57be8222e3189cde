import { formatRank, parsePlacing, summarizeCompetitions } from './placings';

test.each([
  '1',
  '1st',
  'First',
  ' 1ST ',
  '1.',
  '#1',
  '=1st',
  '1st place',
  '1/12',
  '1st of 12',
  'Won',
  'Winner!',
  '1st 🏆',
])('"%s" is first place', (placing) => expect(parsePlacing(placing)).toBe(1));

test.each([
  ['Joint 2nd', 2],
  ['2nd, 68.5%', 2],
  ['Reserve champion', 2],
  ['third (open)', 3],
  ['T3', 3],
  ['10th', 10],
  ['11', 11],
  ['21st in class', 21],
])('"%s" is rank %i', (placing, rank) => expect(parsePlacing(placing)).toBe(rank));

test.each([
  null,
  '',
  '0',
  'Clear',
  'Eliminated',
  '68.5%',
  '68%',
  '1 fault',
  '1.10 m',
  '1,10',
  'First outing',
  'Wonderful',
])('"%s" names no rank', (placing) => expect(parsePlacing(placing)).toBeNull());

test('a rank is written as an ordinal', () => {
  expect([1, 2, 3, 4, 11, 12, 21, 113].map(formatRank).join(' ')).toBe(
    '1st 2nd 3rd 4th 11th 12th 21st 113th',
  );
});

test('spellings of one rank count together, and an unplaced ride is only a start', () => {
  const placings = ['1', '1st', 'First', '3rd', '4th', 'Clear', null].map((placing) => ({
    placing,
    rideCount: 2,
  }));
  expect(summarizeCompetitions(placings)).toEqual({
    startCount: 14,
    winCount: 6,
    topThreeCount: 8,
    bestRank: 1,
  });
});

import { parseDecimal } from './numbers';

test.each([
  ['85,50', ',', 85.5],
  ['85.50', '.', 85.5],
  ['85,50', '.', 85.5],
  ['15.2', ',', 15.2],
  ['1,200', '.', 1200],
  ['1.200', ',', 1200],
  ['1,200', ',', 1.2],
  ['1.234,50', ',', 1234.5],
  ['1,234.50', ',', 1234.5],
  ['1,20,000', '.', 120000],
  ['1 200,5', ',', 1200.5],
  [' $180 ', '.', 180],
  ['.5', '.', 0.5],
] as const)('"%s" with decimal separator "%s" is %d', (text, separator, expected) => {
  expect(parseDecimal(text, separator)).toBe(expected);
});

test.each(['', '.', 'ten', '-5', '1e3', '1.2.3', '1,2,3', '80-90', '85 50', '15 2', "15'2"])(
  '"%s" is not a number',
  (text) => {
    expect(parseDecimal(text, '.')).toBeNull();
  },
);

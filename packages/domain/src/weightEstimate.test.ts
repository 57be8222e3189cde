import { convertFromKg } from './units';
import { estimateWeightKg } from './weightEstimate';

test('75 by 64 inches is 1,091 lb', () => {
  expect(convertFromKg(estimateWeightKg(75, 64, 'imperial'), 'imperial')).toBe(1091);
});

test('centimeters give the same weight as inches', () => {
  expect(estimateWeightKg(190.5, 162.56, 'metric')).toBe(estimateWeightKg(75, 64, 'imperial'));
});

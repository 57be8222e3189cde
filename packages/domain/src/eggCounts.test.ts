import { getSheddingClass } from './eggCounts';

test.each([
  [199, 'Low'],
  [200, 'Moderate'],
  [500, 'Moderate'],
  [501, 'High'],
])('%d eggs per gram is %s', (eggsPerGram, expected) => {
  expect(getSheddingClass(eggsPerGram)).toBe(expected);
});

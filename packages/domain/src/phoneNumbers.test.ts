import { getDialableNumber } from './phoneNumbers';

test.each([
  ['(202) 555-0142', '2025550142'],
  ['+44 (0)1632 960123', '+441632960123'],
  ['202.555.0142 ext. 12', '2025550142'],
  ['Mobile: 07700 900123 / 01632 960123', '07700900123'],
  ['030/1234567', '0301234567'],
  ['\u202a+1 202‑555‑0142\u202c', '+12025550142'],
])('"%s" dials %s', (phone, expected) => {
  expect(getDialableNumber(phone)).toBe(expected);
});

/** Provided by the Jest environment of the unit tests, which restores the zone after each test. */
declare const setProcessTimeZone: (timeZone: string) => void;

/** Both ends of the date line, a half-hour offset, and clock changes in both hemispheres and at midnight. */
export const TEST_TIME_ZONES = [
  'UTC',
  'Europe/London',
  'America/Los_Angeles',
  'America/Santiago',
  'Asia/Kolkata',
  'Australia/Sydney',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

export function setTimeZone(timeZone: string): void {
  setProcessTimeZone(timeZone);
}

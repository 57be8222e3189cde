const FIRST_DELAY_MS = 2_000;
const MAX_DELAY_MS = 120_000;

/** Doubles with each failure up to a cap. Jitter keeps phones from retrying in step after an outage. */
export function getRetryDelayMs(failureCount: number): number {
  const ceilingMs = Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return ceilingMs * (0.5 + Math.random() / 2);
}

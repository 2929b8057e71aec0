const BASE_DELAY_MS = 500;
const MAX_DELAY_MS = 15_000;

/** Exponential backoff with full jitter, so that phones do not retry in step. Returns 0 before the first failure. */
export function getBackoffDelayMs(failureCount: number): number {
  return Math.random() * Math.min(MAX_DELAY_MS, BASE_DELAY_MS * (2 ** failureCount - 1));
}

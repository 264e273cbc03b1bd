import { MINUTE_MS, SECOND_MS } from '../time/durations';

const INITIAL_DELAY_MS = 4 * SECOND_MS;
const MAX_DELAY_MS = 15 * MINUTE_MS;

/** Exponential backoff. `jitter`, from 0 to 1, spreads the delay over its upper half. */
export function getRetryDelayMs(failureCount: number, jitter: number): number {
  const delayMs = Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** (failureCount - 1));
  return (delayMs * (1 + jitter)) / 2;
}

import { HOUR_MS } from '../time/durations';

const REFRESH_AGE_MS = HOUR_MS;
const STALE_AGE_MS = 6 * HOUR_MS;
const EXPIRY_AGE_MS = 48 * HOUR_MS;

/** `fresh` is not fetched again, `aged` and `stale` are shown with their age, and `expired` is hidden. */
type ForecastFreshness = 'fresh' | 'aged' | 'stale' | 'expired';

export function getForecastFreshness(fetchedAt: number, now: number): ForecastFreshness {
  // fetchedAt is later than now after the device clock was set back; that must not keep a forecast fresh.
  const ageMs = Math.abs(now - fetchedAt);
  if (ageMs < REFRESH_AGE_MS) return 'fresh';
  if (ageMs < STALE_AGE_MS) return 'aged';
  return ageMs < EXPIRY_AGE_MS ? 'stale' : 'expired';
}

import type { SolarPhase } from '@/types/assistant';

import { MINUTE_MS } from '../time/durations';
import type { LightPeriod } from './lightPeriods';

type CountdownPhase = Extract<SolarPhase, 'golden' | 'blue' | 'night'>;

interface LightCountdown {
  period: LightPeriod & { phase: CountdownPhase };
  /** Whether the countdown runs to the end of `period` instead of its start. */
  isInProgress: boolean;
  minuteCount: number;
}

function isCountdownPeriod(period: LightPeriod): period is LightCountdown['period'] {
  return period.phase === 'golden' || period.phase === 'blue' || period.phase === 'night';
}

/**
 * Counts down to the end of the current golden or blue hour, or else to the start of the next golden hour,
 * blue hour or darkness. Returns null when `periods` hold none. The last period is excluded, because the
 * searched range clips its end.
 */
export function getLightCountdown(periods: readonly LightPeriod[], now: number): LightCountdown | null {
  const period = periods
    .slice(0, -1)
    .filter(isCountdownPeriod)
    .find(({ phase, start, end }) => (phase === 'night' ? start : end) > now);
  if (!period) return null;
  const isInProgress = period.start <= now;
  const targetTime = isInProgress ? period.end : period.start;
  return { period, isInProgress, minuteCount: Math.ceil((targetTime - now) / MINUTE_MS) };
}

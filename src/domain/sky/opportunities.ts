import type { SolarPhase } from '@/types/assistant';

import { MINUTE_MS } from '../time/durations';
import { containsTime, type Interval } from '../time/interval';
import type { MeteorShowerForecast } from './meteorShowers';
import { getMoonState } from './moonState';
import type { SkyDay, SkyNight } from './skyDay';

const MIN_FULL_MOON_ILLUMINATION = 0.97;

/** The Moon stays near the horizon, and so near a foreground, for about this long. */
const MOONRISE_DURATION_MS = 45 * MINUTE_MS;
const MIN_METEOR_HOURLY_RATE = 12;

export type Opportunity = Interval &
  (
    | { type: SolarPhase | 'fullMoonrise' | 'milkyWay' }
    | { type: 'meteorShower'; showerCode: MeteorShowerForecast['code'] }
  );

function findFullMoonrises({ moon, lightPeriods }: SkyDay): Opportunity[] {
  if (!moon.rise) return [];
  const { time } = moon.rise;
  const isInDaylight = lightPeriods.some((period) => period.phase === 'day' && containsTime(period, time));
  if (isInDaylight || getMoonState(time).illumination < MIN_FULL_MOON_ILLUMINATION) return [];
  return [{ type: 'fullMoonrise', start: time, end: time + MOONRISE_DURATION_MS }];
}

function findNightOpportunities({ milkyWay, peakingShower }: SkyNight): Opportunity[] {
  const opportunities: Opportunity[] = [];
  if (milkyWay.status === 'visible' && milkyWay.moonlight.moonlessWindow) {
    opportunities.push({ type: 'milkyWay', ...milkyWay.moonlight.moonlessWindow });
  }
  if (peakingShower?.moonlight.moonlessWindow && peakingShower.hourlyRate >= MIN_METEOR_HOURLY_RATE) {
    const { code, moonlight } = peakingShower;
    opportunities.push({ type: 'meteorShower', showerCode: code, ...moonlight.moonlessWindow });
  }
  return opportunities;
}

/** Lists what the sun, Moon and stars offer, whatever the weather. */
export function listOpportunities(day: SkyDay, night: SkyNight): Opportunity[] {
  return [
    ...day.lightPeriods.map(({ phase, start, end }) => ({ type: phase, start, end })),
    ...findFullMoonrises(day),
    ...findNightOpportunities(night),
  ];
}

import type { Coordinates } from '@/types/common';
import type { Reminder } from '@/types/reminder';
import type { WeatherSnapshot } from '@/types/weather';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/durations';
import { containsTime, type Interval } from '../time/interval';
import { findWeatherAt } from '../weather/findWeatherAt';
import type { Opportunity } from './opportunities';
import { getSkyCondition, type SkyCondition } from './skyCondition';
import { getSunPosition } from './skyPosition';
import type { SunDay } from './sunDay';

/** An opportunity with less time left than this is not worth setting up for. */
const MIN_REMAINING_MS = 5 * MINUTE_MS;

/** A long opportunity is judged by its beginning. */
const MAX_JUDGED_DURATION_MS = 2 * HOUR_MS;
const SCORE_PENALTY_PER_HOUR = 2.5;

/** With a lower sun, sunset settings would underexpose, and the adjoining blue hour is suggested instead. */
const MIN_GOLDEN_ELEVATION_DEG = -1.5;

/** How rewarding each opportunity is under each sky, from 0 (pointless) to 100. */
const SCORES: Record<Opportunity['type'], Record<SkyCondition, number>> = {
  meteorShower: { unknown: 90, clear: 100, brokenCloud: 55, overcast: 0, fog: 0, wet: 0 },
  fullMoonrise: { unknown: 70, clear: 85, brokenCloud: 65, overcast: 0, fog: 0, wet: 0 },
  golden: { unknown: 65, clear: 70, brokenCloud: 80, overcast: 25, fog: 70, wet: 15 },
  milkyWay: { unknown: 60, clear: 72, brokenCloud: 25, overcast: 0, fog: 0, wet: 0 },
  blue: { unknown: 55, clear: 60, brokenCloud: 60, overcast: 40, fog: 45, wet: 35 },
  day: { unknown: 15, clear: 15, brokenCloud: 20, overcast: 45, fog: 50, wet: 20 },
  twilight: { unknown: 10, clear: 10, brokenCloud: 10, overcast: 10, fog: 15, wet: 15 },
  night: { unknown: 10, clear: 10, brokenCloud: 10, overcast: 10, fog: 15, wet: 15 },
};

interface Site {
  location: Coordinates;
  /** The hourly forecast; empty without one. */
  hours: readonly WeatherSnapshot[];
}

export interface Suggestion {
  opportunity: Opportunity;
  /** The time that the weather and the settings refer to. */
  shootTime: number;
  sunElevationDeg: number;
  weather: WeatherSnapshot | null;
  skyCondition: SkyCondition;
}

function createSuggestion(
  opportunity: Opportunity,
  { location, hours }: Site,
  earliestTime: number,
): Suggestion {
  const start = Math.max(opportunity.start, earliestTime);
  const shootTime = start + Math.min(opportunity.end - start, MAX_JUDGED_DURATION_MS) / 2;
  const weather = findWeatherAt(hours, shootTime);
  const sunElevationDeg = getSunPosition(location, shootTime).elevationDeg;
  return { opportunity, shootTime, sunElevationDeg, weather, skyCondition: getSkyCondition(weather) };
}

export type PlannedLight = Pick<Reminder, 'phase' | 'edge'>;

/** Returns the suggestion for one golden or blue hour of `sun`, whatever its score. */
export function createLightSuggestion({ phase, edge }: PlannedLight, sun: SunDay, site: Site): Suggestion {
  const halfDay =
    edge === 'morning' ? { start: sun.start, end: sun.noon } : { start: sun.noon, end: sun.end };
  const window = sun[phase][edge];
  const interval = { start: window?.start ?? halfDay.start, end: window?.end ?? halfDay.end };
  const suggestion = createSuggestion({ type: phase, ...interval }, site, interval.start);
  const isSunTooLow = suggestion.sunElevationDeg < MIN_GOLDEN_ELEVATION_DEG;
  return isSunTooLow ? { ...suggestion, opportunity: { type: 'blue', ...interval } } : suggestion;
}

function getBaseScore({ opportunity, skyCondition, sunElevationDeg }: Suggestion): number {
  if (opportunity.type === 'golden' && sunElevationDeg < MIN_GOLDEN_ELEVATION_DEG) return 0;
  return SCORES[opportunity.type][skyCondition];
}

function rankSuggestions(
  suggestions: Suggestion[],
  getPenalty: (suggestion: Suggestion) => number,
): Suggestion[] {
  const getScore = (suggestion: Suggestion) => getBaseScore(suggestion) - getPenalty(suggestion);
  return suggestions
    .filter((suggestion) => getBaseScore(suggestion) > 0)
    .sort((left, right) => getScore(right) - getScore(left));
}

/** Picks the best opportunity that is in progress or starts within 24 hours of `now`, preferring sooner ones. */
export function chooseSuggestion(
  opportunities: readonly Opportunity[],
  site: Site,
  now: number,
): Suggestion | null {
  const suggestions = opportunities
    .filter(({ start, end }) => start < now + DAY_MS && end - now >= MIN_REMAINING_MS)
    .map((opportunity) => createSuggestion(opportunity, site, now));
  const getDelayPenalty = ({ opportunity }: Suggestion) =>
    (Math.max(0, opportunity.start - now) / HOUR_MS) * SCORE_PENALTY_PER_HOUR;
  return rankSuggestions(suggestions, getDelayPenalty)[0] ?? null;
}

/**
 * Picks the best opportunity that starts within `day` or in the night after it. Of two equal ones it picks the
 * later.
 */
export function choosePlannedSuggestion(
  opportunities: readonly Opportunity[],
  site: Site,
  day: Interval,
): Suggestion | null {
  const suggestions = opportunities
    .filter(({ type, start }) => containsTime(day, start) || type === 'milkyWay' || type === 'meteorShower')
    .map((opportunity) => createSuggestion(opportunity, site, day.start))
    .reverse();
  return rankSuggestions(suggestions, () => 0)[0] ?? null;
}

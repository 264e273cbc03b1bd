import type { WeatherSnapshot } from '@/types/weather';

import { HOUR_MS, MINUTE_MS } from '../time/durations';
import type { Interval } from '../time/interval';
import { findWeatherAt } from '../weather/findWeatherAt';
import type { Opportunity } from './opportunities';
import { getSkyCondition, type SkyCondition } from './skyCondition';

/** An opportunity with less time left than this is not worth setting up for. */
const MIN_REMAINING_MS = 5 * MINUTE_MS;

/** A long opportunity is judged by its beginning. */
const MAX_JUDGED_DURATION_MS = 2 * HOUR_MS;
const SCORE_PENALTY_PER_HOUR = 1.5;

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

export interface Suggestion {
  opportunity: Opportunity;
  /** The time that the weather and the settings refer to. */
  shootTime: number;
  weather: WeatherSnapshot | null;
  skyCondition: SkyCondition;
}

function createSuggestion(
  opportunity: Opportunity,
  hours: readonly WeatherSnapshot[],
  earliestTime: number,
): Suggestion {
  const start = Math.max(opportunity.start, earliestTime);
  const shootTime = start + Math.min(opportunity.end - start, MAX_JUDGED_DURATION_MS) / 2;
  const weather = findWeatherAt(hours, shootTime);
  return { opportunity, shootTime, weather, skyCondition: getSkyCondition(weather) };
}

function getBaseScore({ opportunity, skyCondition }: Suggestion): number {
  return SCORES[opportunity.type][skyCondition];
}

/** Picks the most rewarding opportunity that is in progress or starts in `range`, preferring sooner ones. */
export function chooseSuggestion(
  opportunities: readonly Opportunity[],
  hours: readonly WeatherSnapshot[],
  range: Interval,
): Suggestion | null {
  function getScore(suggestion: Suggestion): number {
    const delayMs = Math.max(0, suggestion.opportunity.start - range.start);
    return getBaseScore(suggestion) - (delayMs / HOUR_MS) * SCORE_PENALTY_PER_HOUR;
  }

  const suggestions = opportunities
    .filter(({ start, end }) => start < range.end && end - range.start >= MIN_REMAINING_MS)
    .map((opportunity) => createSuggestion(opportunity, hours, range.start))
    .filter((suggestion) => getBaseScore(suggestion) > 0);
  return suggestions.sort((left, right) => getScore(right) - getScore(left))[0] ?? null;
}

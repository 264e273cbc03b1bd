import type { WeatherSnapshot } from '@/types/weather';

import { getWeatherCondition, type WeatherCondition } from '../weather/getWeatherCondition';

const MAX_CLEAR_CLOUD_PCT = 20;
const MIN_OVERCAST_CLOUD_PCT = 75;
const MIN_WET_PROBABILITY_PCT = 60;

export type SkyCondition = 'unknown' | 'clear' | 'brokenCloud' | 'overcast' | 'fog' | 'wet';

const SKY_CONDITIONS: Record<WeatherCondition, SkyCondition> = {
  clear: 'clear',
  mostlyClear: 'clear',
  partlyCloudy: 'brokenCloud',
  overcast: 'overcast',
  fog: 'fog',
  drizzle: 'wet',
  rain: 'wet',
  showers: 'wet',
  freezingRain: 'wet',
  snow: 'wet',
  thunderstorm: 'wet',
};

/** Returns `unknown` unless `weather` has a value that describes the sky. */
export function getSkyCondition(weather: WeatherSnapshot | null): SkyCondition {
  if (!weather) return 'unknown';
  const weatherCondition = getWeatherCondition(weather.code);
  const codedCondition = weatherCondition ? SKY_CONDITIONS[weatherCondition] : 'unknown';
  if (codedCondition === 'fog' || codedCondition === 'wet') return codedCondition;
  if ((weather.precipProbPct ?? 0) >= MIN_WET_PROBABILITY_PCT) return 'wet';
  if (weather.cloudCoverPct === null) return codedCondition;
  if (weather.cloudCoverPct <= MAX_CLEAR_CLOUD_PCT) return 'clear';
  return weather.cloudCoverPct < MIN_OVERCAST_CLOUD_PCT ? 'brokenCloud' : 'overcast';
}

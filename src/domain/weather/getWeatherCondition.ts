/** The WMO codes that Open-Meteo emits. The first code of a condition represents it. */
const CODES_BY_CONDITION = {
  clear: [0],
  mostlyClear: [1],
  partlyCloudy: [2],
  overcast: [3],
  fog: [45, 48],
  drizzle: [53, 51, 55],
  rain: [63, 61, 65],
  showers: [81, 80, 82],
  freezingRain: [66, 56, 57, 67],
  snow: [73, 71, 75, 77, 85, 86],
  thunderstorm: [95, 96, 99],
} satisfies Record<string, [number, ...number[]]>;

export type WeatherCondition = keyof typeof CODES_BY_CONDITION;

export const WEATHER_CONDITIONS = Object.keys(CODES_BY_CONDITION) as WeatherCondition[];

/** Returns null for a missing or unknown WMO `code`. */
export function getWeatherCondition(code: number | null): WeatherCondition | null {
  if (code === null) return null;
  return (
    WEATHER_CONDITIONS.find((condition) =>
      CODES_BY_CONDITION[condition].some((conditionCode) => conditionCode === code),
    ) ?? null
  );
}

export function getWeatherCode(condition: WeatherCondition): number {
  return CODES_BY_CONDITION[condition][0];
}

export type TemperatureUnit = 'celsius' | 'fahrenheit';
export type DistanceUnit = 'metric' | 'imperial';

const KM_PER_MILE = 1.609344;

export function convertFromCelsius(tempC: number, unit: TemperatureUnit): number {
  return unit === 'celsius' ? tempC : (tempC * 9) / 5 + 32;
}

export function convertToCelsius(temperature: number, unit: TemperatureUnit): number {
  return unit === 'celsius' ? temperature : ((temperature - 32) * 5) / 9;
}

/** Converts km to km or miles, and km/h to km/h or mph. */
export function convertFromKm(valueKm: number, unit: DistanceUnit): number {
  return unit === 'metric' ? valueKm : valueKm / KM_PER_MILE;
}

/** The inverse of `convertFromKm`. */
export function convertToKm(value: number, unit: DistanceUnit): number {
  return unit === 'metric' ? value : value * KM_PER_MILE;
}

import { convertFromCelsius, convertFromKm, type DistanceUnit, type TemperatureUnit } from './units';

const METRES_PER_FOOT = 0.3048;

export const TEMPERATURE_SYMBOLS = { celsius: '°C', fahrenheit: '°F' } as const;
export const SPEED_SYMBOLS = { metric: 'km/h', imperial: 'mph' } as const;
export const DISTANCE_SYMBOLS = { metric: 'km', imperial: 'mi' } as const;

/** One decimal below 10, and none from 10. */
function roundMagnitude(value: number): number {
  return value < 10 ? Math.round(value * 10) / 10 : Math.round(value);
}

/** Returns "21°", for where the unit is implied. */
export function formatDegrees(tempC: number, unit: TemperatureUnit): string {
  return `${Math.round(convertFromCelsius(tempC, unit))}°`;
}

/** Returns "21 °C" or "70 °F". */
export function formatTemperature(tempC: number, unit: TemperatureUnit): string {
  return `${Math.round(convertFromCelsius(tempC, unit))} ${TEMPERATURE_SYMBOLS[unit]}`;
}

/** Returns "16 km/h" or "10 mph". */
export function formatSpeed(speedKmh: number, unit: DistanceUnit): string {
  return `${Math.round(convertFromKm(speedKmh, unit))} ${SPEED_SYMBOLS[unit]}`;
}

/** Returns "24 km" or "1.5 mi". */
export function formatDistance(distanceKm: number, unit: DistanceUnit): string {
  return `${roundMagnitude(convertFromKm(distanceKm, unit))} ${DISTANCE_SYMBOLS[unit]}`;
}

/** Formats a focus distance or a depth of field: "2.4 m", "8 cm", "7.9 ft" or "3.1 in". */
export function formatLength(lengthM: number, unit: DistanceUnit): string {
  if (unit === 'metric') {
    const lengthCm = roundMagnitude(lengthM * 100);
    return lengthCm < 100 ? `${lengthCm} cm` : `${roundMagnitude(lengthM)} m`;
  }
  const lengthFt = lengthM / METRES_PER_FOOT;
  const lengthIn = roundMagnitude(lengthFt * 12);
  return lengthIn < 12 ? `${lengthIn} in` : `${roundMagnitude(lengthFt)} ft`;
}

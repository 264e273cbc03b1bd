import fc from 'fast-check';

import { formatDegrees, formatDistance, formatLength, formatSpeed, formatTemperature } from '../formatUnits';
import { convertFromCelsius, convertFromKm, convertToCelsius, convertToKm } from '../units';

const valueArbitrary = fc.double({ min: -500, max: 500, noNaN: true });

it('converts a temperature to Fahrenheit and back', () => {
  fc.assert(
    fc.property(valueArbitrary, (tempC) => {
      expect(convertToCelsius(convertFromCelsius(tempC, 'fahrenheit'), 'fahrenheit')).toBeCloseTo(tempC);
    }),
  );
});

it('converts a distance to miles and back', () => {
  fc.assert(
    fc.property(valueArbitrary, (distanceKm) => {
      expect(convertToKm(convertFromKm(distanceKm, 'imperial'), 'imperial')).toBeCloseTo(distanceKm);
    }),
  );
});

it.each([
  [21.4, 'celsius', '21 °C'],
  [-40, 'fahrenheit', '-40 °F'],
  [100, 'fahrenheit', '212 °F'],
] as const)('formats %d °C in %s as %s', (tempC, unit, expected) => {
  expect(formatTemperature(tempC, unit)).toBe(expected);
});

it('formats a temperature just below zero without a sign', () => {
  expect(formatDegrees(-0.3, 'celsius')).toBe('0°');
});

it('formats a speed in mph', () => {
  expect(formatSpeed(100, 'imperial')).toBe('62 mph');
});

it.each([
  [24.14, 'metric', '24 km'],
  [0.84, 'metric', '0.8 km'],
  [24.14, 'imperial', '15 mi'],
] as const)('formats a distance of %d km in %s as %s', (distanceKm, unit, expected) => {
  expect(formatDistance(distanceKm, unit)).toBe(expected);
});

it.each([
  [0.084, 'metric', '8.4 cm'],
  [0.998, 'metric', '1 m'],
  [2.44, 'metric', '2.4 m'],
  [0.0762, 'imperial', '3 in'],
  [30.48, 'imperial', '100 ft'],
] as const)('formats a length of %d m in %s as %s', (lengthM, unit, expected) => {
  expect(formatLength(lengthM, unit)).toBe(expected);
});

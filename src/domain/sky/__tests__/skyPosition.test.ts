import { Body, Equator, Horizon, Illumination, Observer } from 'astronomy-engine';
import fc from 'fast-check';

import { normalizeSignedDegrees, RADIANS_PER_DEGREE } from '../angles';
import { formatBearing } from '../formatBearing';
import { getMoonState } from '../moonState';
import { createMoonTrack, createSunTrack, getSunPosition } from '../skyPosition';
import { getSolarPhase } from '../solarPhase';
import { coordinatesArbitrary, timeArbitrary } from './skyFixtures';

test.each([
  [Body.Sun, 0.0001, createSunTrack],
  [Body.Moon, 0.005, createMoonTrack],
])('the interpolated %s is within %d° of astronomy-engine', (body, toleranceDeg, createTrack) => {
  fc.assert(
    fc.property(coordinatesArbitrary, timeArbitrary, (coordinates, time) => {
      const observer = new Observer(coordinates.lat, coordinates.lon, 0);
      const { ra, dec } = Equator(body, new Date(time), observer, true, true);
      const expected = Horizon(new Date(time), observer, ra, dec);
      const { elevationDeg, azimuthDeg } = createTrack(coordinates)(time);
      const horizontalErrorDeg =
        normalizeSignedDegrees(azimuthDeg - expected.azimuth) * Math.cos(elevationDeg * RADIANS_PER_DEGREE);
      expect(Math.hypot(elevationDeg - expected.altitude, horizontalErrorDeg)).toBeLessThan(toleranceDeg);
    }),
  );
});

test.each([
  { lat: 91, lon: 0 },
  { lat: 0, lon: -181 },
  { lat: NaN, lon: 0 },
])('rejects the coordinates $lat, $lon', (coordinates) => {
  expect(() => getSunPosition(coordinates, 0)).toThrow(
    `got lat ${coordinates.lat} and lon ${coordinates.lon}`,
  );
});

test.each([
  [6, 'day'],
  [5.9, 'golden'],
  [-4, 'golden'],
  [-4.1, 'blue'],
  [-6, 'blue'],
  [-6.1, 'twilight'],
  [-18.1, 'night'],
])('a sun elevation of %d° is in the phase %s', (elevationDeg, expectedPhase) => {
  expect(getSolarPhase(elevationDeg)).toBe(expectedPhase);
});

test.each([
  [292.2, '292°\u00a0WNW'],
  [359.7, '0°\u00a0N'],
  [350, '350°\u00a0N'],
])('formats the azimuth %d as %s', (azimuthDeg, expectedText) => {
  expect(formatBearing(azimuthDeg)).toBe(expectedText);
});

describe('getMoonState', () => {
  test('the illumination is within 0.003 of astronomy-engine', () => {
    fc.assert(
      fc.property(timeArbitrary, (time) => {
        const expected = Illumination(Body.Moon, new Date(time)).phase_fraction;
        expect(Math.abs(getMoonState(time).illumination - expected)).toBeLessThan(0.003);
      }),
    );
  });

  test.each([
    ['2026-01-03T10:00:00Z', 'full'],
    ['2026-01-10T16:00:00Z', 'lastQuarter'],
    ['2026-01-15T00:00:00Z', 'waningCrescent'],
    ['2026-01-18T12:00:00Z', 'new'],
    ['2026-01-22T00:00:00Z', 'waxingCrescent'],
    ['2026-01-29T00:00:00Z', 'waxingGibbous'],
  ])('the phase at %s is %s', (utcText, expectedName) => {
    expect(getMoonState(Date.parse(utcText)).phaseName).toBe(expectedName);
  });
});

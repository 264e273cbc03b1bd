import fc from 'fast-check';

import { LISBON, LONGYEARBYEN } from '@/domain/sky/__tests__/skyFixtures';
import { computeSkyDay } from '@/domain/sky/skyDay';
import { MINUTE_MS } from '@/domain/time/durations';

import { createMoonPath } from '../moonPath';
import {
  createCurveScale,
  CURVE_GROUND_HEIGHT,
  CURVE_SKY_HEIGHT,
  getTimeAtX,
  wrapIntoRange,
} from '../sunCurveGeometry';

const WIDTH = 390;
const { sun, sunCurve } = computeSkyDay(LISBON, '2027-08-06');

describe('the sun curve', () => {
  test.each([
    [LISBON, '2027-08-06'],
    [LONGYEARBYEN, '2027-06-21'],
    [LONGYEARBYEN, '2027-12-21'],
    [{ lat: 0, lon: 0, timeZone: 'UTC' }, '2027-03-20'],
  ])('fits its drawing at %j on %s', (location, date) => {
    const day = computeSkyDay(location, date);
    const { getY } = createCurveScale(day.sunCurve, day.sun, WIDTH);
    const yValues = day.sunCurve.map(({ elevationDeg }) => getY(elevationDeg));
    expect(yValues.filter((y) => !(y > 0 && y < CURVE_SKY_HEIGHT + CURVE_GROUND_HEIGHT))).toEqual([]);
  });

  test('a scrub at the position of noon picks a time within half a step of noon', () => {
    const noonX = createCurveScale(sunCurve, sun, WIDTH).getX(sun.noon);
    expect(Math.abs(getTimeAtX(noonX, sun, WIDTH) - sun.noon)).toBeLessThanOrEqual(2.5 * MINUTE_MS);
  });

  test('a scrub beyond either edge stays within the day', () => {
    fc.assert(
      fc.property(fc.integer({ min: -1000, max: 1000 }), (x) => {
        const time = getTimeAtX(x, sun, WIDTH);
        return time >= sun.start && time <= sun.end;
      }),
    );
  });

  test('a time before solar midnight is drawn at the end of the curve', () => {
    expect(wrapIntoRange(sun.start - 60 * MINUTE_MS, sun)).toBeGreaterThan(sun.noon);
  });
});

describe('the Moon drawing', () => {
  test.each([
    ['a waxing crescent lit on the right', 60, 'M0 -10A10 10 0 0 1 0 10A5.00 10 0 0 0 0 -10Z'],
    ['a waxing gibbous lit on the right', 120, 'M0 -10A10 10 0 0 1 0 10A5.00 10 0 0 1 0 -10Z'],
    ['a waning crescent lit on the left', 300, 'M0 -10A10 10 0 0 0 0 10A5.00 10 0 0 1 0 -10Z'],
  ])('in the north is %s', (_description, phaseDeg, expectedPath) => {
    expect(createMoonPath(phaseDeg, 50, 10)).toBe(expectedPath);
  });

  test('is mirrored in the south', () => {
    expect(createMoonPath(60, -34, 10)).toBe(createMoonPath(300, 50, 10));
  });
});

import { Body, Observer, SearchRiseSet } from 'astronomy-engine';
import fc from 'fast-check';

import { DAY_MS, HOUR_MS, SECOND_MS } from '../../time/durations';
import { findSkyEvents } from '../findSkyEvents';
import { coordinatesArbitrary, LISBON, timeArbitrary } from './skyFixtures';

test('lists the events of a day in order', () => {
  const events = findSkyEvents(LISBON, new Date('2027-08-06T00:00:00Z'), new Date('2027-08-07T00:00:00Z'));
  expect(events.map(({ type }) => type)).toEqual([
    'astronomicalDawn',
    'civilDawn',
    'morningGoldenStart',
    'sunrise',
    'morningGoldenEnd',
    'moonrise',
    'eveningGoldenStart',
    'sunset',
    'eveningGoldenEnd',
    'civilDusk',
    'astronomicalDusk',
    'moonset',
  ]);
});

test.each([
  ['sunrise', Body.Sun, 1],
  ['sunset', Body.Sun, -1],
  ['moonrise', Body.Moon, 1],
  ['moonset', Body.Moon, -1],
])('%s is within 10 s of the search of astronomy-engine up to 60° of latitude', (type, body, direction) => {
  const nonPolarArbitrary = coordinatesArbitrary.filter(({ lat }) => Math.abs(lat) <= 60);
  fc.assert(
    fc.property(nonPolarArbitrary, timeArbitrary, (coordinates, time) => {
      const observer = new Observer(coordinates.lat, coordinates.lon, 0);
      const expectedTime = Number(SearchRiseSet(body, observer, direction, new Date(time), 2)?.date);
      const events = findSkyEvents(
        coordinates,
        new Date(expectedTime - HOUR_MS),
        new Date(expectedTime + HOUR_MS),
      );
      const actualTime = Number(events.find((event) => event.type === type)?.time);
      expect(Math.abs(actualTime - expectedTime)).toBeLessThan(10 * SECOND_MS);
    }),
  );
});

test('finds a sunrise and a sunset that fall between two whole hours', () => {
  const events = findSkyEvents(
    { lat: 67.38, lon: 7 },
    new Date('2027-12-21T11:00:00Z'),
    new Date('2027-12-21T12:00:00Z'),
  );
  expect(events.map(({ type }) => type).filter((type) => type.startsWith('sun'))).toEqual([
    'sunrise',
    'sunset',
  ]);
});

test('splitting a range changes no event', () => {
  fc.assert(
    fc.property(coordinatesArbitrary, timeArbitrary, fc.nat(DAY_MS), (coordinates, time, splitOffsetMs) => {
      const startTime = new Date(time);
      const splitTime = new Date(time + splitOffsetMs);
      const endTime = new Date(time + DAY_MS);
      expect([
        ...findSkyEvents(coordinates, startTime, splitTime),
        ...findSkyEvents(coordinates, splitTime, endTime),
      ]).toEqual(findSkyEvents(coordinates, startTime, endTime));
    }),
  );
});

test.each([
  ['reversed', '2027-01-02', '2027-01-01'],
  ['longer than ten years', '2027-01-01', '2047-01-01'],
  ['invalid', '2027-01-01', 'never'],
])('rejects a range that is %s', (_description, startText, endText) => {
  expect(() => findSkyEvents(LISBON, new Date(startText), new Date(endText))).toThrow('endTime must be');
});

import fc from 'fast-check';

import { addCalendarDays, getUtcDate } from '../../time/calendarDate';
import { getLocalDate } from '../../time/timeZone';
import { getSolarDay, type ObserverLocation } from '../solarDay';
import { computeSunDay, type DailyWindows } from '../sunDay';
import {
  formatLocalTime,
  KATHMANDU,
  KIRITIMATI,
  LISBON,
  LONDON,
  LONGYEARBYEN,
  parseLocalTime,
  REYKJAVIK,
  timeArbitrary,
  TROMSO,
} from './skyFixtures';

function formatWindows(location: ObserverLocation, { morning, evening }: DailyWindows): (string | null)[] {
  return [morning, evening].map(
    (window) =>
      window && `${formatLocalTime(location, window.start)} ${formatLocalTime(location, window.end)}`,
  );
}

describe('Lisbon in August', () => {
  const day = computeSunDay(LISBON, '2027-08-06');

  test('has a golden hour around sunrise and sunset', () => {
    expect(formatWindows(LISBON, day.golden)).toEqual(['06:24 07:19', '20:05 21:00']);
  });

  test('has a blue hour next to each golden hour', () => {
    expect(formatWindows(LISBON, day.blue)).toEqual(['06:13 06:24', '21:00 21:11']);
  });

  test('has darkness that continues through midnight', () => {
    expect(formatWindows(LISBON, day.night)).toEqual(['none 04:59', '22:25 none']);
  });

  test('has the bearing of the sunset', () => {
    expect(day.sunset?.azimuthDeg).toBeCloseTo(292, 0);
  });
});

describe('Tromsø in June', () => {
  const day = computeSunDay(TROMSO, '2027-06-21');

  test('is a polar day', () => {
    expect(day).toMatchObject({ polarState: 'polarDay', sunrise: null, sunset: null });
  });

  test('has a golden hour that spans midnight', () => {
    expect(formatWindows(TROMSO, day.golden)).toEqual(['none 02:57', '22:35 none']);
  });

  test('has no blue hour', () => {
    expect(day.blue).toEqual({ morning: null, evening: null });
  });
});

describe('Tromsø in December', () => {
  const day = computeSunDay(TROMSO, '2027-12-21');

  test('is a polar night', () => {
    expect(day).toMatchObject({ polarState: 'polarNight', sunrise: null, sunset: null });
  });

  test('still has both blue hours', () => {
    expect(formatWindows(TROMSO, day.blue)).toEqual(['09:31 10:29', '12:55 13:53']);
  });
});

test('Longyearbyen in December has no golden hour', () => {
  expect(computeSunDay(LONGYEARBYEN, '2027-12-21').golden).toEqual({ morning: null, evening: null });
});

test('the golden hour of Reykjavík in winter spans noon', () => {
  const { golden } = computeSunDay(REYKJAVIK, '2027-12-21');
  expect(formatWindows(REYKJAVIK, golden)).toEqual(['10:30 none', 'none 16:21']);
});

test('London in June has no darkness', () => {
  expect(computeSunDay(LONDON, '2027-06-21').night).toEqual({ morning: null, evening: null });
});

test('a sunset after midnight belongs to the evening before it', () => {
  expect(computeSunDay(REYKJAVIK, '2027-06-21').sunset?.time).toBe(
    parseLocalTime(REYKJAVIK, '2027-06-22 00:04'),
  );
});

test.each([
  ['the day before daylight saving starts', LONDON, '2027-03-27', '05:48'],
  ['the day daylight saving starts', LONDON, '2027-03-28', '06:46'],
  ['the day before daylight saving ends', LONDON, '2027-10-30', '07:50'],
  ['the day daylight saving ends', LONDON, '2027-10-31', '06:52'],
  ['UTC+14', KIRITIMATI, '2027-01-01', '06:32'],
  ['UTC+5:45', KATHMANDU, '2027-03-20', '06:08'],
])('sunrise has the local date and time for %s', (_description, location, date, expectedTime) => {
  expect(computeSunDay(location, date).sunrise?.time).toBe(
    parseLocalTime(location, `${date} ${expectedTime}`),
  );
});

test('the North Pole has its one sunrise of the year in March', () => {
  const northPole = { lat: 90, lon: 0, timeZone: 'UTC' };
  const dates = Array.from({ length: 31 }, (_, dayCount) => addCalendarDays('2027-03-01', dayCount));
  expect(dates.filter((date) => computeSunDay(northPole, date).sunrise)).toEqual(['2027-03-18']);
});

describe('getSolarDay', () => {
  const locationArbitrary = fc.constantFrom(LONDON, TROMSO, REYKJAVIK, KIRITIMATI, KATHMANDU);
  const dateArbitrary = timeArbitrary.map(getUtcDate);

  test('noon falls on the requested date', () => {
    fc.assert(
      fc.property(locationArbitrary, dateArbitrary, (location, date) => {
        expect(getLocalDate(getSolarDay(location, date).noon, location.timeZone)).toBe(date);
      }),
    );
  });

  test('consecutive days adjoin', () => {
    fc.assert(
      fc.property(locationArbitrary, dateArbitrary, (location, date) => {
        expect(getSolarDay(location, date).end).toBe(getSolarDay(location, addCalendarDays(date, 1)).start);
      }),
    );
  });
});

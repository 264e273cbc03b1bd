import { HOUR_MS } from '../../time/durations';
import { findNextMeteorShower, findPeakingMeteorShower } from '../meteorShowers';
import { computeMilkyWayNight } from '../milkyWay';
import { computeMoonDay } from '../moonDay';
import { findNextMoonPhases } from '../nextMoonPhases';
import { getCurrentNightDate } from '../skyDay';
import { computeSunDay } from '../sunDay';
import { formatLocalTime, LISBON, LONDON, LONGYEARBYEN, parseLocalTime, SYDNEY, TROMSO } from './skyFixtures';

describe('the Moon', () => {
  test('rises and sets at the local times of its date', () => {
    const { rise, set } = computeMoonDay(LISBON, '2027-08-06');
    expect([formatLocalTime(LISBON, rise?.time), formatLocalTime(LISBON, set?.time)]).toEqual([
      '11:30',
      '22:51',
    ]);
  });

  test('has no set on the date that its set moves past midnight', () => {
    expect(computeMoonDay(LISBON, '2027-08-09')).toMatchObject({ set: null, polarState: null });
  });

  test('stays up all day at full Moon in the polar night', () => {
    expect(computeMoonDay(LONGYEARBYEN, '2026-01-03').polarState).toBe('alwaysUp');
  });

  test('is next full and new on the dates of the almanac', () => {
    const { fullTime, newTime } = findNextMoonPhases(Date.parse('2026-01-05T00:00:00Z'));
    expect([fullTime, newTime].map((time) => new Date(time).toISOString().slice(0, 13))).toEqual([
      '2026-02-01T22',
      '2026-01-18T19',
    ]);
  });
});

describe('the core of the Milky Way', () => {
  test('is visible from the start of darkness until it sinks to 5°', () => {
    expect(computeMilkyWayNight(LISBON, '2027-08-06')).toMatchObject({
      window: {
        start: parseLocalTime(LISBON, '2027-08-06 22:25'),
        end: parseLocalTime(LISBON, '2027-08-07 02:01'),
      },
    });
  });

  test('passes almost overhead in Sydney', () => {
    expect(computeMilkyWayNight(SYDNEY, '2027-08-06')).toMatchObject({
      highestPosition: { elevationDeg: expect.closeTo(85, 0) },
    });
  });

  test.each([
    ['tooLow', TROMSO, '2027-03-01'],
    ['noDarkness', LONDON, '2027-06-21'],
    ['notUpInDarkness', LISBON, '2027-12-25'],
  ])('is not visible with the status %s', (status, location, date) => {
    expect(computeMilkyWayNight(location, date)).toEqual({ status });
  });

  test.each([
    ['2027-07-25', 'fromMoonrise'],
    ['2027-08-02', 'faint'],
    ['2027-08-06', 'untilMoonset'],
    ['2027-08-17', 'throughout'],
    ['2027-08-27', 'belowHorizon'],
  ])('on %s has the Moon interference %s', (date, interference) => {
    expect(computeMilkyWayNight(LISBON, date)).toMatchObject({ moonlight: { interference } });
  });

  test('has a moonless window from moonset', () => {
    expect(computeMilkyWayNight(LISBON, '2027-08-06')).toMatchObject({
      moonlight: { moonlessWindow: { start: computeMoonDay(LISBON, '2027-08-06').set?.time } },
    });
  });
});

describe('the next meteor shower', () => {
  test('in early August is the Perseids', () => {
    expect(findNextMeteorShower(LISBON, '2027-08-06')).toMatchObject({
      code: 'PER',
      nightDate: '2027-08-12',
    });
  });

  test('peaks at the J2000 solar longitude, corrected for precession', () => {
    // Without the correction, the peak would be 9 hours earlier.
    const peakTime = Number(findNextMeteorShower(LISBON, '2026-08-01')?.peakTime);
    expect(Math.abs(peakTime - Date.parse('2026-08-13T03:00:00Z'))).toBeLessThan(HOUR_MS);
  });

  test('has a lower rate where the radiant stays lower', () => {
    const northernRate = findNextMeteorShower(LISBON, '2027-12-01')?.hourlyRate;
    const southernRate = findNextMeteorShower(SYDNEY, '2027-12-01')?.hourlyRate;
    expect([northernRate, southernRate]).toEqual([149, 59]);
  });

  test('skips a radiant that does not rise at this latitude', () => {
    expect(findNextMeteorShower(SYDNEY, '2027-08-06')?.code).toBe('ORI');
  });

  test('skips showers that peak in the bright nights of an Arctic summer', () => {
    expect(findNextMeteorShower(TROMSO, '2027-06-21')?.code).toBe('DRA');
  });

  test('continues into the next year', () => {
    expect(findNextMeteorShower(LISBON, '2027-12-25')).toMatchObject({
      code: 'QUA',
      nightDate: '2028-01-03',
    });
  });

  test.each([
    ['2027-08-11', undefined],
    ['2027-08-12', 'PER'],
    ['2027-08-13', undefined],
  ])('that peaks in the night of %s is %s', (date, expectedCode) => {
    expect(findPeakingMeteorShower(LISBON, date)?.code).toBe(expectedCode);
  });
});

test.each([
  ['01:00', '2027-08-05'],
  ['06:00', '2027-08-06'],
])('at %s on 6 August, tonight is the night that begins on %s', (clockText, expectedDate) => {
  const now = parseLocalTime(LISBON, `2027-08-06 ${clockText}`);
  expect(getCurrentNightDate(computeSunDay(LISBON, '2027-08-06'), now)).toBe(expectedDate);
});

import { getLightCountdown } from '../lightCountdown';
import { computeSkyDay } from '../skyDay';
import type { ObserverLocation } from '../solarDay';
import { LISBON, LONDON, LONGYEARBYEN, parseLocalTime, REYKJAVIK, TROMSO } from './skyFixtures';

function getCountdownAt(location: ObserverLocation, dateTime: string, offsetMs = 0) {
  const { lightPeriods } = computeSkyDay(location, dateTime.slice(0, 10));
  return getLightCountdown(lightPeriods, parseLocalTime(location, dateTime) + offsetMs);
}

test.each([
  ['daylight', '19:23', 'golden', 42],
  ['evening twilight', '21:25', 'night', 60],
  ['darkness after midnight', '00:13', 'blue', 360],
])('in %s, counts down to the next light', (_description, clockText, phase, minuteCount) => {
  expect(getCountdownAt(LISBON, `2027-08-06 ${clockText}`)).toMatchObject({
    period: { phase },
    isInProgress: false,
    minuteCount,
  });
});

test.each([
  ['golden', '20:05', 55],
  ['blue', '21:10', 1],
])('in the %s hour, counts down to its end', (phase, clockText, minuteCount) => {
  expect(getCountdownAt(LISBON, `2027-08-06 ${clockText}`)).toMatchObject({
    period: { phase },
    isInProgress: true,
    minuteCount,
  });
});

test('a started minute counts as a whole one', () => {
  expect(getCountdownAt(LISBON, '2027-08-06 20:04', 59_000)?.minuteCount).toBe(1);
});

test('a night without darkness counts down to the blue hour of the next date', () => {
  const { period } = getCountdownAt(LONDON, '2027-06-21 23:00') ?? {};
  expect(period).toMatchObject({ phase: 'blue', start: parseLocalTime(LONDON, '2027-06-22 03:55') });
});

test('a golden hour that spans midnight keeps its start of the previous date', () => {
  const { period } = getCountdownAt(TROMSO, '2027-06-22 00:10') ?? {};
  expect(period).toMatchObject({ phase: 'golden', start: parseLocalTime(TROMSO, '2027-06-21 22:35') });
});

test('a golden hour that spans noon is one period', () => {
  expect(getCountdownAt(REYKJAVIK, '2027-12-21 11:00')?.period.end).toBe(
    parseLocalTime(REYKJAVIK, '2027-12-21 16:21'),
  );
});

test('the night when daylight saving starts is an hour shorter', () => {
  expect(getCountdownAt(LONDON, '2027-03-28 00:12')?.minuteCount).toBe(5 * 60);
});

test('there is no countdown while the sun stays above 6°', () => {
  expect(getCountdownAt(LONGYEARBYEN, '2027-06-21 12:00')).toBeNull();
});

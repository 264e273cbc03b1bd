import { LISBON, LONGYEARBYEN, parseLocalTime, REYKJAVIK } from '@/domain/sky/__tests__/skyFixtures';
import { computeSkyDay } from '@/domain/sky/skyDay';
import type { ObserverLocation } from '@/domain/sky/solarDay';

import { describeCountdown, describePlannedDay, describeScrubbedTime } from '../describeHeadline';

function createContext(location: ObserverLocation, date: string) {
  const timeFormat = { timeZone: location.timeZone, uses24HourClock: true };
  return { location, day: computeSkyDay(location, date), timeFormat };
}

function describeCountdownAt(location: ObserverLocation, dateTime: string) {
  return describeCountdown(
    createContext(location, dateTime.slice(0, 10)),
    parseLocalTime(location, dateTime),
  );
}

test.each([
  ['19:23', 'Golden hour in', '42 min', '20:05–21:00 · sun sets at 292°\u00a0WNW'],
  ['18:05', 'Golden hour in', '2 h', '20:05–21:00 · sun sets at 292°\u00a0WNW'],
  ['06:30', 'Golden hour ends in', '49 min', '06:24–07:19 · sun rises at 68°\u00a0ENE'],
  ['20:50', 'Golden hour ends in', '10 min', '20:05–21:00'],
  ['03:00', 'Blue hour in', '3 h 13 min', '06:13–06:24'],
])('the countdown at %s reads "%s %s"', (clockText, label, value, detail) => {
  expect(describeCountdownAt(LISBON, `2027-08-06 ${clockText}`)).toMatchObject({ label, value, detail });
});

test('a golden hour that holds both sunrise and sunset names the next of them', () => {
  expect(describeCountdownAt(REYKJAVIK, '2027-12-21 13:00').detail).toContain('sun sets at 208°');
});

test('light that does not change is described instead of counted down', () => {
  expect(describeCountdownAt(LONGYEARBYEN, '2027-06-21 13:00')).toMatchObject({
    label: 'Right now',
    value: 'Daylight',
    detail: 'Sun 35° high · 180°\u00a0S',
  });
});

test('a planned day leads with its evening golden hour', () => {
  expect(describePlannedDay(createContext(LISBON, '2027-08-06'))).toMatchObject({
    label: 'Golden hour from',
    value: '20:05',
  });
});

test('a planned day without a golden hour leads with its blue hour', () => {
  expect(describePlannedDay(createContext(LONGYEARBYEN, '2027-11-09')).label).toBe('Blue hour from');
});

test('a planned day without either describes midday', () => {
  expect(describePlannedDay(createContext(LONGYEARBYEN, '2027-12-21'))).toMatchObject({
    label: 'At midday',
    value: 'Twilight',
  });
});

test('a scrubbed time has its phase, elevation and bearing', () => {
  const time = parseLocalTime(LISBON, '2027-08-06 21:05');
  expect(describeScrubbedTime(createContext(LISBON, '2027-08-06'), time)).toMatchObject({
    label: 'Blue hour',
    value: '21:05',
    detail: 'Sun 5° below the horizon · 296°\u00a0WNW',
  });
});

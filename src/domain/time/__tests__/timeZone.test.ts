import fc from 'fast-check';

import { HOUR_MS } from '../durations';
import { containsTime, getDurationMs } from '../interval';
import { getDayBounds, getLocalDate, getLocalDateTime, getTimestamp, resolveTimeZone } from '../timeZone';

const timeZoneArbitrary = fc.constantFrom(
  'Europe/London',
  'America/Los_Angeles',
  'America/Santiago',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Etc/GMT+12',
);
const timeArbitrary = fc.integer({ min: Date.UTC(2020, 0, 1), max: Date.UTC(2035, 0, 1) });

describe('getLocalDateTime', () => {
  test.each([
    ['Pacific/Kiritimati', { date: '2027-01-02', hour: 0, minute: 30 }],
    ['Asia/Kathmandu', { date: '2027-01-01', hour: 16, minute: 15 }],
    ['America/Los_Angeles', { date: '2027-01-01', hour: 2, minute: 30 }],
    ['Etc/GMT+11', { date: '2026-12-31', hour: 23, minute: 30 }],
  ])('converts 10:30 UTC to the clock of %s', (timeZone, expected) => {
    expect(getLocalDateTime(Date.parse('2027-01-01T10:30:00Z'), timeZone)).toEqual(expected);
  });

  test('changes its offset at the millisecond of the transition', () => {
    const transitionTime = Date.parse('2027-03-28T01:00:00Z');
    expect(getLocalDateTime(transitionTime - 1, 'Europe/London')).toMatchObject({ hour: 0, minute: 59 });
    expect(getLocalDateTime(transitionTime, 'Europe/London')).toMatchObject({ hour: 2, minute: 0 });
  });

  test('agrees with the date that Intl formats', () => {
    fc.assert(
      fc.property(timeArbitrary, timeZoneArbitrary, (time, timeZone) => {
        expect(getLocalDate(time, timeZone)).toBe(new Date(time).toLocaleDateString('sv-SE', { timeZone }));
      }),
    );
  });
});

describe('getTimestamp', () => {
  test('moves a time that daylight saving skips forward by the gap', () => {
    const time = getTimestamp({ date: '2027-03-28', hour: 1, minute: 30 }, 'Europe/London');
    expect(getLocalDateTime(time, 'Europe/London')).toMatchObject({ hour: 2, minute: 30 });
  });

  test('resolves a repeated time to its first occurrence', () => {
    const time = getTimestamp({ date: '2027-10-31', hour: 1, minute: 30 }, 'Europe/London');
    expect(time).toBe(Date.parse('2027-10-31T00:30:00Z'));
  });

  test('inverts getLocalDateTime', () => {
    fc.assert(
      fc.property(timeArbitrary, timeZoneArbitrary, (time, timeZone) => {
        const dateTime = getLocalDateTime(time, timeZone);
        expect(getLocalDateTime(getTimestamp(dateTime, timeZone), timeZone)).toEqual(dateTime);
      }),
    );
  });
});

describe('getDayBounds', () => {
  test.each([
    ['2027-03-28', 'Europe/London', 23],
    ['2027-10-31', 'Europe/London', 25],
    ['2027-10-03', 'Australia/Lord_Howe', 23.5],
  ])('%s in %s lasts %d hours', (date, timeZone, expectedHourCount) => {
    expect(getDurationMs(getDayBounds(date, timeZone)) / HOUR_MS).toBe(expectedHourCount);
  });

  test('a day whose midnight is skipped starts at 01:00', () => {
    const { start } = getDayBounds('2026-09-06', 'America/Santiago');
    expect(getLocalDateTime(start, 'America/Santiago')).toEqual({ date: '2026-09-06', hour: 1, minute: 0 });
  });

  test('every time lies within the bounds of its local date', () => {
    fc.assert(
      fc.property(timeArbitrary, timeZoneArbitrary, (time, timeZone) =>
        containsTime(getDayBounds(getLocalDate(time, timeZone), timeZone), time),
      ),
    );
  });
});

describe('resolveTimeZone', () => {
  test('keeps a supported zone', () => {
    expect(resolveTimeZone({ timeZone: 'Asia/Tokyo', lon: 0 })).toBe('Asia/Tokyo');
  });

  test.each([
    [139.7, 'Etc/GMT-9'],
    [-74, 'Etc/GMT+5'],
    [2, 'Etc/GMT+0'],
  ])('replaces an unknown zone at longitude %d with %s', (lon, expectedTimeZone) => {
    expect(resolveTimeZone({ timeZone: 'Nowhere/Unknown', lon })).toBe(expectedTimeZone);
  });
});

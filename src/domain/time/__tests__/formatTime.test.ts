import { formatHour, formatTime, formatTimeRange, formatTimeZone } from '../formatTime';

const CLOCK_24_HOUR = { timeZone: 'UTC', uses24HourClock: true };
const CLOCK_12_HOUR = { timeZone: 'UTC', uses24HourClock: false };

function parseUtcTime(clockText: string): number {
  return Date.parse(`2027-08-06T${clockText}:00Z`);
}

test('formats a time in the given zone', () => {
  expect(formatTime(parseUtcTime('20:05'), { ...CLOCK_24_HOUR, timeZone: 'Asia/Tokyo' })).toBe('05:05');
});

test.each([
  ['00:07', '12:07\u00a0am'],
  ['12:00', '12:00\u00a0pm'],
  ['20:05', '8:05\u00a0pm'],
])('formats %s on a 12-hour clock as %s', (clockText, expectedText) => {
  expect(formatTime(parseUtcTime(clockText), CLOCK_12_HOUR)).toBe(expectedText);
});

test.each([
  [CLOCK_24_HOUR, '08'],
  [CLOCK_12_HOUR, '8\u00a0am'],
])('formats the hour alone with %j', (format, expectedText) => {
  expect(formatHour(parseUtcTime('08:40'), format)).toBe(expectedText);
});

test.each([
  ['20:05', '21:00', CLOCK_24_HOUR, '20:05–21:00'],
  ['20:05', '21:00', CLOCK_12_HOUR, '8:05–9:00\u00a0pm'],
  ['11:30', '13:00', CLOCK_12_HOUR, '11:30\u00a0am–1:00\u00a0pm'],
])('formats the range from %s to %s with %j', (startText, endText, format, expectedText) => {
  const range = { start: parseUtcTime(startText), end: parseUtcTime(endText) };
  expect(formatTimeRange(range, format)).toBe(expectedText);
});

test.each([
  ['America/Los_Angeles', 'Los Angeles (UTC−7)'],
  ['Asia/Kathmandu', 'Kathmandu (UTC+5:45)'],
  ['Etc/GMT+5', 'UTC−5'],
  ['UTC', 'UTC'],
])('names the zone %s as %s', (timeZone, expectedText) => {
  expect(formatTimeZone(parseUtcTime('12:00'), timeZone)).toBe(expectedText);
});

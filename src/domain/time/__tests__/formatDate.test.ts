import { formatDate, formatMonthYear, formatWeekday } from '../formatDate';

test.each([
  ['day', '6'],
  ['dayMonth', '6 Aug'],
  ['weekdayDayMonth', 'Fri 6 Aug'],
  ['dayMonthYear', '6 Aug 2027'],
  ['weekdayDayMonthYear', 'Fri 6 Aug 2027'],
  ['full', 'Friday 6 August 2027'],
] as const)('formats a date in the style %s', (style, expectedText) => {
  expect(formatDate('2027-08-06', style)).toBe(expectedText);
});

test('formats a month that has no day', () => {
  expect(formatMonthYear('2027-12')).toBe('December 2027');
});

test('names weekday 0 Sunday', () => {
  expect(formatWeekday(0, 'long')).toBe('Sunday');
});

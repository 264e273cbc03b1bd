import { addCalendarDays, countCalendarDays, getUtcMidnight, getWeekday } from '../calendarDate';

describe('calendar dates', () => {
  test.each([
    ['2027-12-31', 1, '2028-01-01'],
    ['2028-02-28', 1, '2028-02-29'],
    ['2027-03-01', -1, '2027-02-28'],
  ])('adding to %s a day count of %i gives %s', (date, dayCount, expectedDate) => {
    expect(addCalendarDays(date, dayCount)).toBe(expectedDate);
  });

  test('the day count to an earlier date is negative', () => {
    expect(countCalendarDays('2027-04-02', '2027-03-26')).toBe(-7);
  });

  test('Sunday is weekday 0', () => {
    expect(getWeekday('2027-08-08')).toBe(0);
  });

  test.each(['2027-02-30', '2027-8-6', 'tomorrow', ''])('rejects the date "%s"', (date) => {
    expect(() => getUtcMidnight(date)).toThrow(`got "${date}"`);
  });
});

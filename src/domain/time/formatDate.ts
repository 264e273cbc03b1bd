import { calendarNames } from '@/i18n/en/calendarNames';

import { getWeekday, type CalendarDate } from './calendarDate';

type NameWidth = 'long' | 'short' | 'narrow';
type DateStyle = 'day' | 'dayMonth' | 'weekdayDayMonth' | 'dayMonthYear' | 'weekdayDayMonthYear' | 'full';

/** `weekday` 0 is Sunday. */
export function formatWeekday(weekday: number, width: NameWidth = 'short'): string {
  return calendarNames.weekdays[width][weekday] ?? '';
}

/** Returns the name of the month of `date`, which is `YYYY-MM` or `YYYY-MM-DD`. */
export function formatMonth(date: string, width: NameWidth = 'short'): string {
  return calendarNames.months[width][Number(date.split('-')[1]) - 1] ?? '';
}

/** Formats `YYYY-MM` or `YYYY-MM-DD` as "August 2027". */
export function formatMonthYear(date: string, width: NameWidth = 'long'): string {
  return `${formatMonth(date, width)} ${date.split('-')[0]}`;
}

/** Formats `date` as "6 Aug 2027", or in another `style`, up to "Friday 6 August 2027" for `full`. */
export function formatDate(date: CalendarDate, style: DateStyle = 'dayMonthYear'): string {
  const day = String(Number(date.split('-')[2]));
  switch (style) {
    case 'day':
      return day;
    case 'dayMonth':
      return `${day} ${formatMonth(date)}`;
    case 'weekdayDayMonth':
      return `${formatWeekday(getWeekday(date))} ${day} ${formatMonth(date)}`;
    case 'dayMonthYear':
      return `${day} ${formatMonthYear(date, 'short')}`;
    case 'weekdayDayMonthYear':
      return `${formatWeekday(getWeekday(date))} ${day} ${formatMonthYear(date, 'short')}`;
    case 'full':
      return `${formatWeekday(getWeekday(date), 'long')} ${day} ${formatMonthYear(date)}`;
  }
}

import { addCalendarDays, type CalendarDate } from '../time/calendarDate';

/** A month without a time zone, as `YYYY-MM`. Such strings sort chronologically. */
export type CalendarMonth = string;

/** Both ends are included; a missing end is unbounded. */
export interface DateRange {
  startDate?: CalendarDate;
  endDate?: CalendarDate;
}

export const MONTHS_PER_YEAR = 12;

/** `monthIndex` 0 is January. */
export function createMonth(year: number, monthIndex: number): CalendarMonth {
  return `${year}-${monthIndex < 9 ? '0' : ''}${monthIndex + 1}`;
}

export function getMonth(date: CalendarDate): CalendarMonth {
  return date.slice(0, 'YYYY-MM'.length);
}

export function getYear(month: CalendarMonth): string {
  return month.slice(0, 'YYYY'.length);
}

export function addMonths(month: CalendarMonth, monthCount: number): CalendarMonth {
  const monthIndex = Number(getYear(month)) * MONTHS_PER_YEAR + Number(month.slice(-2)) - 1 + monthCount;
  return createMonth(Math.floor(monthIndex / MONTHS_PER_YEAR), monthIndex % MONTHS_PER_YEAR);
}

/** Returns every month from `firstMonth` to `lastMonth`, both included. */
export function listMonths(firstMonth: CalendarMonth, lastMonth: CalendarMonth): CalendarMonth[] {
  const months = [];
  for (let month = firstMonth; month <= lastMonth; month = addMonths(month, 1)) months.push(month);
  return months;
}

export function getMonthRange(firstMonth: CalendarMonth, lastMonth = firstMonth): Required<DateRange> {
  return { startDate: `${firstMonth}-01`, endDate: addCalendarDays(`${addMonths(lastMonth, 1)}-01`, -1) };
}

import { addCalendarDays, type CalendarDate } from '../time/calendarDate';

/** A month without a time zone, as `YYYY-MM`. Such strings sort chronologically. */
export type CalendarMonth = string;

/** Both ends are included; a missing end is unbounded. */
export interface DateRange {
  startDate?: CalendarDate;
  endDate?: CalendarDate;
}

export const MONTHS_PER_YEAR = 12;

export function getMonth(date: CalendarDate): CalendarMonth {
  return date.slice(0, 'YYYY-MM'.length);
}

export function getYear(month: CalendarMonth): string {
  return month.slice(0, 'YYYY'.length);
}

export function addMonths(month: CalendarMonth, monthCount: number): CalendarMonth {
  const monthIndex = Number(getYear(month)) * MONTHS_PER_YEAR + Number(month.slice(-2)) - 1 + monthCount;
  const monthNumber = (monthIndex % MONTHS_PER_YEAR) + 1;
  return `${Math.floor(monthIndex / MONTHS_PER_YEAR)}-${String(monthNumber).padStart(2, '0')}`;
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

import { t } from '@/i18n';

import { addCalendarDays, type CalendarDate } from '../time/calendarDate';
import { formatDate, formatMonthYear } from '../time/formatDate';
import {
  addMonths,
  getMonth,
  getMonthRange,
  getYear,
  MONTHS_PER_YEAR,
  type DateRange,
} from './calendarMonth';

function getYearRange(date: CalendarDate): DateRange {
  return getMonthRange(`${getYear(date)}-01`, `${getYear(date)}-12`);
}

export function listDatePresets(today: CalendarDate) {
  return [
    { name: 'last30Days', range: { startDate: addCalendarDays(today, -29), endDate: today } },
    { name: 'thisYear', range: getYearRange(today) },
    { name: 'lastYear', range: getYearRange(addMonths(getMonth(today), -MONTHS_PER_YEAR)) },
  ] as const;
}

/** Sets one end of `range`. The other end moves to `date` when it would otherwise be on the wrong side. */
export function setRangeEnd(range: DateRange, end: keyof DateRange, date: CalendarDate): DateRange {
  const startDate = end === 'startDate' ? date : range.startDate;
  const endDate = end === 'endDate' ? date : range.endDate;
  return startDate && endDate && startDate > endDate
    ? { startDate: date, endDate: date }
    : { startDate, endDate };
}

/** Returns "2027", "May 2027", "Jun 2027 – Aug 2027" or exact dates; undefined for an unbounded range. */
export function formatDateRange({ startDate, endDate }: DateRange): string | undefined {
  if (!startDate) return endDate && t('journal.filter.until', { date: formatDate(endDate) });
  if (!endDate) return t('journal.filter.since', { date: formatDate(startDate) });
  if (startDate === endDate) return formatDate(startDate);

  const isSameYear = getYear(startDate) === getYear(endDate);
  const wholeMonths = getMonthRange(getMonth(startDate), getMonth(endDate));
  if (startDate !== wholeMonths.startDate || endDate !== wholeMonths.endDate) {
    return `${formatDate(startDate, isSameYear ? 'dayMonth' : 'dayMonthYear')} – ${formatDate(endDate)}`;
  }
  if (getMonth(startDate) === getMonth(endDate)) return formatMonthYear(startDate);
  if (isSameYear && startDate.endsWith('01-01') && endDate.endsWith('12-31')) return getYear(startDate);
  return `${formatMonthYear(startDate, 'short')} – ${formatMonthYear(endDate, 'short')}`;
}

import type { Message } from '@/i18n/types';

import { countCalendarDays } from '../time/calendarDate';
import { formatDate, formatWeekday } from '../time/formatDate';
import { formatTime, formatTimeRange, type TimeFormat } from '../time/formatTime';
import { getLocalDate } from '../time/timeZone';
import type { ReminderOccurrence } from './reminderOccurrences';

export const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

export function describeLeadTime(minutesBefore: number): Message {
  return minutesBefore === 0
    ? { key: 'reminders.lead.atStart' }
    : { key: 'reminders.lead.before', params: { count: minutesBefore } };
}

export function describeWeekdays(weekdays: readonly number[]): Message {
  const orderedWeekdays = WEEKDAYS_FROM_MONDAY.filter((weekday) => weekdays.includes(weekday));
  switch (orderedWeekdays.join('')) {
    case '1234560':
      return { key: 'reminders.weekdays.everyDay' };
    case '12345':
      return { key: 'reminders.weekdays.weekdays' };
    case '60':
      return { key: 'reminders.weekdays.weekends' };
    default:
      return {
        key: 'reminders.weekdays.list',
        params: { days: orderedWeekdays.map((weekday) => formatWeekday(weekday)).join(', ') },
      };
  }
}

/** Returns "Today at 19:45", "Tomorrow at 05:10" or "Sat 14 Aug at 05:10", in `format.timeZone`. */
export function describeTriggerTime(triggerAt: number, now: number, format: TimeFormat): Message {
  const date = getLocalDate(triggerAt, format.timeZone);
  const dayCount = countCalendarDays(getLocalDate(now, format.timeZone), date);
  const params = { date: formatDate(date, 'weekdayDayMonth'), time: formatTime(triggerAt, format) };
  if (dayCount > 1) return { key: 'reminders.next.onDate', params };
  return { key: dayCount === 1 ? 'reminders.next.tomorrow' : 'reminders.next.today', params };
}

/** Returns "20:05–21:00", or "from 22:40" for light that lasts through solar noon or midnight. */
export function describeLightWindow(
  { lightStart, lightEnd }: ReminderOccurrence,
  format: TimeFormat,
): Message {
  return lightEnd === null
    ? { key: 'reminders.window.open', params: { time: formatTime(lightStart, format) } }
    : {
        key: 'reminders.window.closed',
        params: { range: formatTimeRange({ start: lightStart, end: lightEnd }, format) },
      };
}

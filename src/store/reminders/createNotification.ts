import { describeLightWindow } from '@/domain/reminders/describeReminder';
import type { PlannedOccurrence } from '@/domain/reminders/planReminders';
import type { TimeFormat } from '@/domain/time/formatTime';
import { resolveTimeZone } from '@/domain/time/timeZone';
import { getUtcOffsetMs } from '@/domain/time/utcOffset';
import { t, translateMessage } from '@/i18n';
import type { ReminderNotification } from '@/services/Notifications';

/** The id depends only on the reminder and the day, so that scheduling again replaces the notification. */
export function createNotification(
  occurrence: PlannedOccurrence,
  deviceFormat: TimeFormat,
): ReminderNotification {
  const { reminder, date, triggerAt } = occurrence;
  const timeZone = resolveTimeZone(reminder);
  const deviceTimeZone = resolveTimeZone({ timeZone: deviceFormat.timeZone, lon: reminder.lon });
  const isOtherZone = getUtcOffsetMs(triggerAt, timeZone) !== getUtcOffsetMs(triggerAt, deviceTimeZone);
  return {
    id: `${reminder.id}.${date}`,
    reminderId: reminder.id,
    triggerAt,
    title: t(
      reminder.minutesBefore === 0 ? 'reminders.notification.titleNow' : 'reminders.notification.titleBefore',
      {
        light: t(`reminders.phase.${reminder.phase}`),
        count: reminder.minutesBefore,
      },
    ),
    body: t(isOtherZone ? 'reminders.notification.bodyWithZone' : 'reminders.notification.body', {
      place: reminder.placeLabel,
      time: translateMessage(describeLightWindow(occurrence, { ...deviceFormat, timeZone })),
    }),
  };
}

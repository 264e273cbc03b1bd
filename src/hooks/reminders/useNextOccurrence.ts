import { useMemo } from 'react';

import { describeLightWindow, describeTriggerTime } from '@/domain/reminders/describeReminder';
import { findNextOccurrence, type ReminderRule } from '@/domain/reminders/reminderOccurrences';
import { formatTimeZone } from '@/domain/time/formatTime';
import { resolveTimeZone } from '@/domain/time/timeZone';
import { getUtcOffsetMs } from '@/domain/time/utcOffset';
import { translateMessage } from '@/i18n';

import { useCurrentTime } from '../useCurrentTime';
import { useTimeFormat } from '../useTimeFormat';

interface NextOccurrenceTexts {
  triggerText: string;
  windowText: string;
  /** Null when the reminder's zone and the device's show the same time. */
  zoneText: string | null;
}

/** Describes the next alert of `rule` in the reminder's time zone. Returns null when there is none. */
export function useNextOccurrence(rule: ReminderRule): NextOccurrenceTexts | null {
  const now = useCurrentTime();
  const deviceFormat = useTimeFormat();
  const occurrence = useMemo(() => findNextOccurrence(rule, now), [now, rule]);
  if (!occurrence) return null;

  const { triggerAt } = occurrence;
  const format = { ...deviceFormat, timeZone: resolveTimeZone(rule) };
  const isOtherZone =
    getUtcOffsetMs(triggerAt, format.timeZone) !== getUtcOffsetMs(triggerAt, deviceFormat.timeZone);
  return {
    triggerText: translateMessage(describeTriggerTime(triggerAt, now, format)),
    windowText: translateMessage(describeLightWindow(occurrence, format)),
    zoneText: isOtherZone ? formatTimeZone(triggerAt, format.timeZone) : null,
  };
}

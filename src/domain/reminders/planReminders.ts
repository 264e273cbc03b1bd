import type { Reminder } from '@/types/reminder';

import { iterateOccurrences, type ReminderOccurrence } from './reminderOccurrences';

/** iOS keeps at most 64 pending notifications per app. */
const MAX_PENDING_COUNT = 64;

export interface PlannedOccurrence extends ReminderOccurrence {
  reminder: Reminder;
}

interface OccurrenceQueue {
  reminder: Reminder;
  iterator: Iterator<ReminderOccurrence, undefined>;
  head: ReminderOccurrence | undefined;
  hasSlot: boolean;
}

function createQueue(reminder: Reminder, now: number): OccurrenceQueue {
  const iterator = iterateOccurrences(reminder, now);
  return { reminder, iterator, head: iterator.next().value, hasSlot: false };
}

function compareQueues(left: OccurrenceQueue, right: OccurrenceQueue): number {
  return (
    Number(left.hasSlot) - Number(right.hasSlot) || (left.head?.triggerAt ?? 0) - (right.head?.triggerAt ?? 0)
  );
}

/**
 * Chooses the notifications to keep pending, in time order. Every enabled reminder gets its next occurrence;
 * the remaining slots go to the earliest occurrences, so that all reminders are covered up to the same date.
 * Reminders that would show the same alert at the same time share one notification.
 */
export function planReminders(reminders: readonly Reminder[], now: number): PlannedOccurrence[] {
  let queues = reminders.filter(({ enabled }) => enabled).map((reminder) => createQueue(reminder, now));
  const plannedByAlert = new Map<string, PlannedOccurrence>();

  while (plannedByAlert.size < MAX_PENDING_COUNT) {
    queues = queues.filter(({ head }) => head).sort(compareQueues);
    const [queue] = queues;
    if (!queue?.head) break;
    const { reminder, head } = queue;
    const alertKey = [head.triggerAt, head.lightStart, reminder.phase, reminder.placeLabel].join();
    if (!plannedByAlert.has(alertKey)) plannedByAlert.set(alertKey, { ...head, reminder });
    queue.head = queue.iterator.next().value;
    queue.hasSlot = true;
  }
  return [...plannedByAlert.values()].sort((left, right) => left.triggerAt - right.triggerAt);
}

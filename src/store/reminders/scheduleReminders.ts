import { planReminders } from '@/domain/reminders/planReminders';
import type { Services } from '@/services/Services';

import { getPreferencesStore } from '../preferencesStore';
import { loadRecords } from '../records/editRecords';
import { createNotification } from './createNotification';

/** iOS rejects a trigger that has passed by the time it arrives, so an imminent one is left as it is. */
const MIN_LEAD_TIME_MS = 5000;

/**
 * Makes the pending notifications match the reminders. It schedules pending ones again, because Android
 * lists them even after a force stop or a change of the exact alarm setting has removed or degraded their alarms.
 */
export async function scheduleReminders(services: Services, hasPermission: boolean): Promise<void> {
  const { notifications, clock } = services;
  const reminders = await loadRecords(services, 'reminders');
  const preferencesStore = getPreferencesStore(services);
  await preferencesStore.getState().load();
  const { uses24HourClock } = preferencesStore.getState().value;

  const deviceFormat = { timeZone: clock.getTimeZone(), uses24HourClock };
  const planned = planReminders(hasPermission ? reminders : [], clock.now()).map((occurrence) =>
    createNotification(occurrence, deviceFormat),
  );
  const plannedIds = new Set(planned.map(({ id }) => id));
  // Cancelling first keeps the pending count within the iOS limit.
  for (const id of await notifications.getScheduledIds()) {
    if (!plannedIds.has(id)) await notifications.cancel(id);
  }

  const schedulable = planned.filter(({ triggerAt }) => triggerAt - clock.now() >= MIN_LEAD_TIME_MS);
  if (schedulable.length > 0) await notifications.schedule(schedulable);
}

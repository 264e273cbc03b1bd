import { router } from 'expo-router';
import { useEffect } from 'react';

import type { Services } from '@/services/Services';
import { getHomeDateStore } from '@/store/homeDateStore';
import { getReminderAlertStore } from '@/store/reminders/reminderAlertStore';
import { selectReminderLocation } from '@/store/reminders/selectReminderLocation';

import { usePreference } from '../usePreferences';
import { useCollection } from '../useRecords';
import { useAppStore, useServices } from '../useServices';

function openHomeOnToday(services: Services): void {
  getHomeDateStore(services).getState().setSelectedDate(null);
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/');
}

/**
 * Keeps notifications scheduled, and opens Home when one is tapped. Mount it once, at the root.
 * Observing the collection covers edits, Undo, sync and restore alike.
 */
export function useReminderScheduling(): void {
  const services = useServices();
  const reschedule = useAppStore(getReminderAlertStore, (state) => state.reschedule);
  const { status, items } = useCollection('reminders');
  const uses24HourClock = usePreference('uses24HourClock');

  useEffect(() => {
    if (status === 'ready') void reschedule();
  }, [items, reschedule, status, uses24HourClock]);

  useEffect(() => services.appState.onForeground(() => void reschedule()), [reschedule, services]);

  useEffect(
    () =>
      services.notifications.onOpen((reminderId) => {
        selectReminderLocation(services, reminderId)
          .then(() => openHomeOnToday(services))
          .catch(services.logError);
      }),
    [services],
  );
}

import { isNearby } from '@/domain/locations/distance';
import { isSameLocation } from '@/domain/locations/isSameLocation';
import { getReminderLocation } from '@/domain/reminders/reminderOccurrences';
import type { Services } from '@/services/Services';

import { getLocationSelectionStore, selectLocation } from '../locations/locationSelectionStore';
import { loadRecords } from '../records/editRecords';

/** Makes the location of a reminder the active one. Does nothing for a deleted reminder. */
export async function selectReminderLocation(services: Services, reminderId: string): Promise<void> {
  const reminder = (await loadRecords(services, 'reminders')).find(({ id }) => id === reminderId);
  if (!reminder) return;

  const selectionStore = getLocationSelectionStore(services);
  await selectionStore.getState().load();
  const { location: activeLocation, followsDevice } = selectionStore.getState().value;
  // A reminder at the device's own position must not stop Home from following the device.
  if (followsDevice && activeLocation && isNearby(activeLocation, reminder)) return;

  const location = getReminderLocation(reminder);
  const savedLocations = await loadRecords(services, 'locations');
  await selectLocation(
    services,
    location,
    savedLocations.find((saved) => isSameLocation(saved, location))?.id,
  );
}

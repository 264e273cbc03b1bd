import { isSameLocation } from '@/domain/locations/isSameLocation';
import { toGeoLocation } from '@/domain/locations/toGeoLocation';
import type { Services } from '@/services/Services';
import { type GeoLocation, type LocationSelection, locationSelectionSchema } from '@/types/location';

import { createPersistedStore } from '../createPersistedStore';
import { defineStore } from '../defineStore';
import { addRecord, loadRecords, updateRecord } from '../records/editRecords';

export const getLocationSelectionStore = defineStore(({ storage }) =>
  createPersistedStore<LocationSelection>({
    storage,
    key: 'locationSelection',
    schema: locationSelectionSchema,
    defaults: { location: null, followsDevice: true, savedLocationId: null },
  }),
);

/** Makes `location` the active one until the user chooses another. */
export function selectLocation(
  services: Services,
  location: GeoLocation,
  savedLocationId: string | null = null,
): Promise<void> {
  return getLocationSelectionStore(services)
    .getState()
    .update({ location: toGeoLocation(location), followsDevice: false, savedLocationId });
}

/** Makes `location`, the current device position, the active one and keeps following the device. */
export function selectDeviceLocation(services: Services, location: GeoLocation): Promise<void> {
  return getLocationSelectionStore(services)
    .getState()
    .update({ location, followsDevice: true, savedLocationId: null });
}

/** Adds `location` to the saved locations unless it is one already, and selects it. */
export async function saveAndSelectLocation(services: Services, location: GeoLocation): Promise<void> {
  const savedLocations = await loadRecords(services, 'locations');
  const savedLocation =
    savedLocations.find((candidate) => isSameLocation(candidate, location)) ??
    (await addRecord(services, 'locations', toGeoLocation(location)));
  await selectLocation(services, savedLocation, savedLocation.id);
}

/** Edits a saved location, and the selection's copy of it, which Home shows until the records are loaded. */
export async function updateSavedLocation(
  services: Services,
  id: string,
  changes: Partial<GeoLocation>,
): Promise<void> {
  const location = toGeoLocation(await updateRecord(services, 'locations', id, changes));
  await getLocationSelectionStore(services)
    .getState()
    .update(({ savedLocationId }) => (savedLocationId === id ? { location } : {}));
}

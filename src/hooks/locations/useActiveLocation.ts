import { useMemo } from 'react';

import { toGeoLocation } from '@/domain/locations/toGeoLocation';
import { getLocationSelectionStore } from '@/store/locations/locationSelectionStore';
import type { GeoLocation } from '@/types/location';

import { usePersistedValue } from '../usePersistedValue';
import { useRecordState } from '../useRecords';
import { useDevicePosition } from './useDevicePosition';

interface ActiveLocation {
  /** Its `timeZone` is supported on this device. The identity changes only with the location. */
  location: GeoLocation | null;
  source: 'device' | 'chosen';
  savedLocationId: string | null;
  /** `unset` calls for a `LocationPrompt`. */
  status: 'loading' | 'ready' | 'unset';
  /** Reads the device position again, if the location follows it. Never rejects. */
  refresh(): Promise<void>;
}

/** The location of Home: the last device position, a chosen location, or a saved one when access is refused. */
export function useActiveLocation(): ActiveLocation {
  const { value: selection, isLoaded } = usePersistedValue(getLocationSelectionStore);
  const { permission, hasRefreshed, refresh } = useDevicePosition();
  const usesFallback = isLoaded && selection.location === null && permission === 'denied';
  // The record is newer than the copy in `selection` after an edit or a sync.
  const savedLocation = useRecordState('locations', ({ locations }) =>
    usesFallback ? locations.items[0] : locations.byId.get(selection.savedLocationId ?? ''),
  );
  const storedLocation = savedLocation ?? selection.location;
  const location = useMemo(() => storedLocation && toGeoLocation(storedLocation), [storedLocation]);

  const isDevice = selection.followsDevice && (permission === null || permission === 'granted');
  const statusWithoutLocation = hasRefreshed ? 'unset' : 'loading';
  return {
    location,
    source: isDevice ? 'device' : 'chosen',
    savedLocationId: savedLocation?.id ?? null,
    status: location ? 'ready' : statusWithoutLocation,
    refresh,
  };
}

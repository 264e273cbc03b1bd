import { useEffect } from 'react';

import { startSyncScheduler } from '@/store/sync/startSyncScheduler';
import { getSyncSettingsStore } from '@/store/sync/syncSettingsStore';

import { usePersistedValue } from '../usePersistedValue';
import { useServices } from '../useServices';

/** Keeps the records in sync for as long as sync is turned on. Mount it once. */
export function useSyncScheduling(): void {
  const services = useServices();
  const isOn = usePersistedValue(getSyncSettingsStore).value.mode !== 'off';
  useEffect(() => (isOn ? startSyncScheduler(services) : undefined), [isOn, services]);
}

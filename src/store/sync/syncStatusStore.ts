import { createStore } from 'zustand/vanilla';

import type { SyncStatus } from '@/domain/sync/syncStatus';
import type { Services } from '@/services/Services';

import { defineStore } from '../defineStore';
import { getPendingVersions } from '../records/syncRecords';
import { getSyncScope, loadSyncSettings } from './syncSettingsStore';

export const getSyncStatusStore = defineStore(() =>
  createStore<SyncStatus>(() => ({ isRunning: false, progress: null, pauseCause: null, pendingCount: 0 })),
);

export async function refreshPendingCount(services: Services): Promise<number> {
  const { account } = await loadSyncSettings(services);
  const pendingCount = (await getPendingVersions(services, getSyncScope(account))).length;
  getSyncStatusStore(services).setState({ pendingCount });
  return pendingCount;
}

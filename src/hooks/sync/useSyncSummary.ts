import { describeSyncStatus } from '@/domain/sync/describeSyncStatus';
import { getSyncEngine } from '@/store/sync/SyncEngine';
import { getSyncSettingsStore } from '@/store/sync/syncSettingsStore';
import { getSyncStatusStore } from '@/store/sync/syncStatusStore';

import { useAsyncAction } from '../useAsyncAction';
import { useCurrentTime } from '../useCurrentTime';
import { useIsOnline } from '../useIsOnline';
import { useAppStore, useServices } from '../useServices';
import { useTimeFormat } from '../useTimeFormat';

export function useSyncSummary() {
  const services = useServices();
  const status = useAppStore(getSyncStatusStore, (state) => state);
  const lastSyncedAt = useAppStore(getSyncSettingsStore, (state) => state.value.lastSyncedAt);
  const context = {
    lastSyncedAt,
    isOnline: useIsOnline(),
    now: useCurrentTime(),
    timeFormat: useTimeFormat(),
  };
  const [syncNow] = useAsyncAction(() => getSyncEngine(services).run());
  return { summary: describeSyncStatus(status, context), syncNow };
}

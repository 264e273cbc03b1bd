import { t } from '@/i18n';
import { getSyncEngine } from '@/store/sync/SyncEngine';
import { getSyncSettingsStore } from '@/store/sync/syncSettingsStore';

import { useAsyncAction } from '../useAsyncAction';
import { useDialogs } from '../useDialogs';
import { usePersistedValue } from '../usePersistedValue';
import { useServices } from '../useServices';

export function useSyncControls() {
  const services = useServices();
  const { confirm } = useDialogs();
  const { mode, account, stopReason } = usePersistedValue(getSyncSettingsStore).value;
  const engine = getSyncEngine(services);

  const [setSyncOn] = useAsyncAction((isOn: boolean) => (isOn ? engine.turnOn() : engine.turnOff()));
  const [deleteCloudCopy, isDeleting] = useAsyncAction(
    () => engine.deleteCloudCopy(),
    'sync.deleteCopy.failed',
  );

  async function confirmAndDeleteCloudCopy() {
    const isConfirmed = await confirm({
      title: t('sync.deleteCopy.title'),
      message: t('sync.deleteCopy.message'),
      confirmLabel: t('sync.deleteCopy.action'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteCloudCopy();
  }

  return {
    isConfigured: services.syncBackend.isConfigured,
    isOn: mode !== 'off',
    hasCloudCopy: account !== null,
    stopReason,
    isDeleting,
    setSyncOn,
    confirmAndDeleteCloudCopy,
  };
}

import { router } from 'expo-router';

import { t } from '@/i18n';
import type { Services } from '@/services/Services';
import { deleteAllLocalData } from '@/store/deleteAllLocalData';
import { resetSync } from '@/store/sync/resetSync';
import { getSyncSettingsStore } from '@/store/sync/syncSettingsStore';
import { getToastStore, type Toast } from '@/store/toastStore';

import { useAsyncAction } from '../useAsyncAction';
import { useDialogs } from '../useDialogs';
import { usePersistedValue } from '../usePersistedValue';
import { useRestartApp, useServices } from '../useServices';

/** Resolves to the toast that reports the outcome. */
async function deleteAllData(services: Services): Promise<Toast> {
  try {
    await resetSync(services);
    await services.documents.clearTemporaryFiles();
    await deleteAllLocalData(services);
    return { message: t('settings.deleteAll.done') };
  } catch (error) {
    services.logError(error);
    return { message: t('settings.deleteAll.failed'), tone: 'error' };
  }
}

/** Returns an action that asks, deletes all local data and restarts the app, and whether it is deleting. */
export function useDeleteAllData(): [confirmAndDelete: () => Promise<void>, isDeleting: boolean] {
  const services = useServices();
  const restartApp = useRestartApp();
  const { confirm } = useDialogs();
  const hasCloudCopy = usePersistedValue(getSyncSettingsStore).value.account !== null;

  const [deleteAndRestart, isDeleting] = useAsyncAction(async () => {
    const toast = await deleteAllData(services);
    router.dismissTo('/');
    restartApp();
    // The restart replaced the toast store.
    getToastStore(services).getState().show(toast);
  });

  async function confirmAndDelete() {
    const message = t('settings.deleteAll.message');
    const isConfirmed = await confirm({
      title: t('settings.deleteAll.title'),
      message: hasCloudCopy ? `${message}\n\n${t('settings.deleteAll.cloudMessage')}` : message,
      confirmLabel: t('settings.deleteAll.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteAndRestart();
  }

  return [confirmAndDelete, isDeleting];
}

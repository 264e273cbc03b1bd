import { router } from 'expo-router';
import { useEffect } from 'react';

import { t } from '@/i18n';
import { recoverPendingPick } from '@/store/photos/pendingPickStore';

import { useServices } from '../useServices';
import { useErrorToast } from '../useToast';

/** The picker receives its result once the new activity has started, which can be after the first check. */
const SECOND_CHECK_DELAY_MS = 2000;

/** Reopens the screen whose picker outlived the Android activity. Mount it once, beside the root navigator. */
export function usePendingPickRecovery(): void {
  const services = useServices();
  const showError = useErrorToast();

  useEffect(() => {
    function recoverPick() {
      recoverPendingPick(services)
        .then((route) => route && router.navigate(route))
        .catch((error: unknown) => showError(error, t('photo.errors.recover')));
    }

    recoverPick();
    const timeout = setTimeout(recoverPick, SECOND_CHECK_DELAY_MS);
    const unsubscribe = services.appState.onForeground(recoverPick);
    return () => {
      clearTimeout(timeout);
      unsubscribe();
    };
  }, [services, showError]);
}

import { useCallback } from 'react';

import { t } from '@/i18n';
import { getToastStore, type Toast } from '@/store/toastStore';

import { useAppStore, useServices } from './useServices';

export function useToast(): (toast: Toast) => void {
  return useAppStore(getToastStore, (state) => state.show);
}

/** Returns a function that logs `error` and shows `message`, with a Retry action when `retry` is given. */
export function useErrorToast(): (error: unknown, message: string, retry?: () => void) => void {
  const { logError } = useServices();
  const showToast = useToast();
  return useCallback(
    (error, message, retry) => {
      logError(error);
      showToast({ message, tone: 'error', action: retry && { label: t('common.retry'), onPress: retry } });
    },
    [logError, showToast],
  );
}

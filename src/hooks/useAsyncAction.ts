import { useCallback, useLayoutEffect, useRef, useState } from 'react';

import { FreeLimitError } from '@/domain/records/freeLimits';
import { t } from '@/i18n';
import type { TranslationKey } from '@/i18n/types';
import { RecordNotFoundError } from '@/store/records/editRecords';

import { openProScreen } from './navigation';
import { useErrorToast } from './useToast';

/**
 * Wraps a user action. A call while it runs is ignored, `FreeLimitError` opens the Pro screen, and any other
 * rejection shows `errorKey`. Returns a function with a stable identity, and whether the action is running.
 */
export function useAsyncAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => Promise<unknown>,
  errorKey: TranslationKey = 'common.errors.save',
): [run: (...parameters: Parameters) => Promise<void>, isRunning: boolean] {
  const showError = useErrorToast();
  const [isRunning, setIsRunning] = useState(false);
  // State would let a second tap through before the next render.
  const isRunningRef = useRef(false);
  const actionRef = useRef(action);
  useLayoutEffect(() => {
    actionRef.current = action;
  });

  const run = useCallback(
    async (...parameters: Parameters) => {
      if (isRunningRef.current) return;
      isRunningRef.current = true;
      setIsRunning(true);
      try {
        await actionRef.current(...parameters);
      } catch (error) {
        if (error instanceof FreeLimitError) openProScreen(error.limitKind);
        else
          showError(
            error,
            t(error instanceof RecordNotFoundError ? 'common.errors.recordDeleted' : errorKey),
          );
      } finally {
        isRunningRef.current = false;
        setIsRunning(false);
      }
    },
    [errorKey, showError],
  );

  return [run, isRunning];
}

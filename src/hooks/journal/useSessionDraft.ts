import { useCallback, useEffect, useRef, useState } from 'react';

import type { SessionValues } from '@/domain/journal/sessionForm';
import { t } from '@/i18n';
import { getStoredGearChoiceStore } from '@/store/assistantStore';
import { getLocationSelectionStore } from '@/store/locations/locationSelectionStore';
import { getSessionDraftStore, writeSessionDraft, type SessionEditorParams } from '@/store/sessionDraftStore';

import { useServices } from '../useServices';
import { useErrorToast } from '../useToast';

/** Shorter than the time it takes to leave the app, and longer than the gap between keystrokes. */
const WRITE_DELAY_MS = 300;

/** Stores the draft of the editor that `params` opened. `params` must keep its identity. */
export function useSessionDraft(params: SessionEditorParams) {
  const services = useServices();
  const showError = useErrorToast();
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const hasReportedFailureRef = useRef(false);
  const isClosedRef = useRef(false);
  useEffect(() => () => clearTimeout(timerRef.current), []);

  const scheduleWrite = useCallback(
    (values: Partial<SessionValues> | null) => {
      function reportFailure(error: unknown) {
        if (hasReportedFailureRef.current) return services.logError(error);
        hasReportedFailureRef.current = true;
        showError(error, t('journal.draft.failed'));
      }

      if (isClosedRef.current) return;
      clearTimeout(timerRef.current);
      timerRef.current = setTimeout(
        () => writeSessionDraft(services, params, values).catch(reportFailure),
        WRITE_DELAY_MS,
      );
    },
    [params, services, showError],
  );

  /** Removes the draft and ignores later writes. Never rejects, so that it cannot fail a completed save. */
  const close = useCallback(() => {
    isClosedRef.current = true;
    clearTimeout(timerRef.current);
    return writeSessionDraft(services, params, null).catch(services.logError);
  }, [params, services]);

  return { scheduleWrite, close };
}

/** Loads the device-local state that the editor's first values come from. */
export function useEditorStores() {
  const services = useServices();
  const [status, setStatus] = useState<'loading' | 'ready' | 'error'>('loading');
  useEffect(() => {
    if (status !== 'loading') return;
    const getters = [getSessionDraftStore, getStoredGearChoiceStore, getLocationSelectionStore];
    Promise.all(getters.map((getStore) => getStore(services).getState().load())).then(
      () => setStatus('ready'),
      (error: unknown) => {
        services.logError(error);
        setStatus('error');
      },
    );
  }, [services, status]);
  return { status, retry: () => setStatus('loading') };
}

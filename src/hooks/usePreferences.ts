import { useCallback } from 'react';

import { t } from '@/i18n';
import { getPreferencesStore } from '@/store/preferencesStore';
import type { Preferences } from '@/types/preferences';

import { useAppStore } from './useServices';
import { useErrorToast } from './useToast';

export function usePreference<Name extends keyof Preferences>(name: Name): Preferences[Name] {
  return useAppStore(getPreferencesStore, (state) => state.value[name]);
}

/** Returns a function that stores preferences, and shows an error when the write fails. */
export function useUpdatePreferences(): (changes: Partial<Preferences>) => Promise<void> {
  const update = useAppStore(getPreferencesStore, (state) => state.update);
  const showError = useErrorToast();
  return useCallback(
    (changes) => update(changes).catch((error: unknown) => showError(error, t('common.errors.save'))),
    [showError, update],
  );
}

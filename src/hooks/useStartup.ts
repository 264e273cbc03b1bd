import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useCallback, useEffect, useState } from 'react';

import { loadEntitlement } from '@/store/entitlementStore';
import { getPreferencesStore } from '@/store/preferencesStore';

import { useServices } from './useServices';

/** Loads what the first frame depends on, the preferences and the entitlement, then hides the splash screen. */
export function useStartup(): { status: 'loading' | 'ready' | 'error'; retry(): void } {
  const services = useServices();
  const [status, setStatus] = useState<'loading' | 'ready' | 'error'>('loading');

  const load = useCallback(() => {
    // An unreadable keychain must not lock the user out of their records.
    const entitlement = loadEntitlement(services).catch(services.logError);
    Promise.all([getPreferencesStore(services).getState().load(), entitlement]).then(
      () => setStatus('ready'),
      (error: unknown) => {
        services.logError(error);
        setStatus('error');
      },
    );
  }, [services]);

  useEffect(load, [load]);
  useEffect(() => {
    if (status !== 'loading') hideSplashScreen();
  }, [status]);

  return { status, retry: load };
}

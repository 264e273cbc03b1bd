import { useEffect } from 'react';
import type { StoreApi } from 'zustand';

import type { Services } from '@/services/Services';
import type { PersistedState } from '@/store/createPersistedStore';

import { useAppStore, useServices } from './useServices';

/** Starts loading a store of `createPersistedStore`, and subscribes to it. */
export function usePersistedValue<Value>(
  getStore: (services: Services) => StoreApi<PersistedState<Value>>,
): PersistedState<Value> {
  const { logError } = useServices();
  const state = useAppStore(getStore, (currentState) => currentState);
  const { load } = state;
  useEffect(() => {
    load().catch(logError);
  }, [load, logError]);
  return state;
}

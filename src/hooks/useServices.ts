import { createContext, useContext } from 'react';
import { useStore, type StoreApi } from 'zustand';

import type { Services } from '@/services/Services';

interface ServicesContextValue {
  services: Services;
  restartApp(): void;
}

export const ServicesContext = createContext<ServicesContextValue | null>(null);

function useServicesContext(): ServicesContextValue {
  const value = useContext(ServicesContext);
  if (!value) throw new Error('ServicesContext is missing: render the app inside ServicesProvider');
  return value;
}

export function useServices(): Services {
  return useServicesContext().services;
}

/** Returns a function that discards all stores and remounts the app. */
export function useRestartApp(): () => void {
  return useServicesContext().restartApp;
}

/** Subscribes to a part of a store that `defineStore` defines. */
export function useAppStore<State, Selection>(
  getStore: (services: Services) => StoreApi<State>,
  select: (state: State) => Selection,
): Selection {
  return useStore(getStore(useServices()), select);
}

import type { Services } from '@/services/Services';

const storesByServices = new WeakMap<Services, Map<unknown, unknown>>();

/** Returns a getter that creates one store for each `Services` object, on first use. */
export function defineStore<Store>(create: (services: Services) => Store): (services: Services) => Store {
  return (services) => {
    const stores = storesByServices.get(services) ?? new Map<unknown, unknown>();
    storesByServices.set(services, stores);
    if (!stores.has(create)) stores.set(create, create(services));
    return stores.get(create) as Store;
  };
}

/** Discards all in-memory state, as an app restart does. */
export function discardStores(services: Services): void {
  storesByServices.delete(services);
}

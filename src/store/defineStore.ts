import type { Services } from '@/services/Services';

const storesByServices = new WeakMap<Services, Map<unknown, unknown>>();

/**
 * Returns a getter that creates one store for each `Services` object, on first use. A store that writes after a
 * slow request checks `isDiscarded` first, so that the response cannot bring back data after Delete all data.
 */
export function defineStore<Store>(
  create: (services: Services, isDiscarded: () => boolean) => Store,
): (services: Services) => Store {
  return (services) => {
    const stores = storesByServices.get(services) ?? new Map<unknown, unknown>();
    storesByServices.set(services, stores);
    if (!stores.has(create)) {
      stores.set(
        create,
        create(services, () => storesByServices.get(services) !== stores),
      );
    }
    return stores.get(create) as Store;
  };
}

/** Discards all in-memory state, as an app restart does. */
export function discardStores(services: Services): void {
  storesByServices.delete(services);
}

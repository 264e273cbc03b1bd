import { z } from 'zod/v3';

import type { PurchaseUpdate } from '@/services/Billing';
import type { Services } from '@/services/Services';

import { createPersistedStore } from './createPersistedStore';
import { defineStore } from './defineStore';

/** A refund clears `pro` and keeps `purchaseToken`, so a non-null token means that this device once had Pro. */
const entitlementSchema = z.object({
  pro: z.boolean(),
  purchaseToken: z.string().nullable(),
  verifiedAt: z.number().nullable(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

export const getEntitlementStore = defineStore(({ secureStorage }) =>
  createPersistedStore<Entitlement>({
    storage: secureStorage,
    key: 'entitlement',
    schema: entitlementSchema,
    defaults: { pro: false, purchaseToken: null, verifiedAt: null },
  }),
);

export async function loadEntitlement(services: Services): Promise<Entitlement> {
  const store = getEntitlementStore(services);
  await store.getState().load();
  return store.getState().value;
}

/** Records what the store reported. Nothing else changes the entitlement. */
export function applyPurchaseUpdate(services: Services, update: PurchaseUpdate): Promise<void> {
  const verifiedAt = services.clock.now();
  return getEntitlementStore(services)
    .getState()
    .update(
      update.status === 'purchased'
        ? { pro: true, purchaseToken: update.purchaseToken, verifiedAt }
        : { pro: false, verifiedAt },
    );
}

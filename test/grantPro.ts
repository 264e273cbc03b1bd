import { applyPurchaseUpdate } from '@/store/entitlementStore';

import type { FakeServices } from '../dev/fakes/createFakeServices';

/** Makes `services` an installation whose store account bought Pro. */
export function grantPro(services: FakeServices): Promise<void> {
  services.billing.isOwned = true;
  return applyPurchaseUpdate(services, services.billing.getPurchase());
}

import { BillingError, type Billing } from '../Billing';

async function rejectAsUnavailable(): Promise<never> {
  throw new BillingError('unavailable');
}

/**
 * The app links no billing library, so this implementation reports the store as unavailable and never
 * grants Pro. To sell Pro, implement `Billing` here on StoreKit and Play Billing.
 */
export function createDeviceBilling(): Billing {
  return {
    getProduct: rejectAsUnavailable,
    buy: rejectAsUnavailable,
    restore: rejectAsUnavailable,
    onUpdate: () => () => undefined,
  };
}

export const STORE_TIMEOUT_MS = 10_000;

export interface VerifiedPurchase {
  /** Equal on all devices of one buyer and different for every other person. Only its hash is stored. */
  purchaseId: string;
  /** `unknown`: the store gave no usable answer. */
  status: 'active' | 'revoked' | 'pending' | 'unknown';
}

/** Rejects with a `SyncError` of code `purchaseInvalid` or `storeNotConfigured`. */
export type PurchaseVerifier = (purchaseToken: string) => Promise<VerifiedPurchase>;

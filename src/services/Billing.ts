export interface Product {
  /** Formatted by the store in the buyer's currency. */
  price: string;
}

export interface Purchase {
  status: 'purchased';
  /** The App Store's signed transaction or Google Play's purchase token; can be several KB long. */
  purchaseToken: string;
}

export type PurchaseResult = Purchase | { status: 'pending' } | { status: 'cancelled' };
export type PurchaseUpdate = Purchase | { status: 'refunded' };

/** `unavailable`: this build has no store. `unreachable`: no connection to it. `failed`: it declined. */
export type BillingErrorCode = 'unavailable' | 'unreachable' | 'failed';

export class BillingError extends Error {
  constructor(readonly code: BillingErrorCode) {
    super(`Billing request failed with code "${code}"`);
  }
}

/** The one-time Pro purchase. Methods reject with `BillingError`. */
export interface Billing {
  getProduct(): Promise<Product>;
  buy(): Promise<PurchaseResult>;
  /** Resolves to null when the store account has no purchase. */
  restore(): Promise<Purchase | null>;
  /** Reports approved pending purchases and refunds. Returns the unsubscribe function. */
  onUpdate(listener: (update: PurchaseUpdate) => void): () => void;
}

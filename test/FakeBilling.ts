import {
  BillingError,
  type Billing,
  type Purchase,
  type PurchaseResult,
  type PurchaseUpdate,
} from '@/services/Billing';

import { Emitter } from '../dev/fakes/Emitter';

/** One store account. Share an instance between two installations to simulate a reinstall or a second phone. */
export class FakeBilling implements Billing {
  nextOutcome: 'purchased' | 'pending' | 'cancelled' | 'failed' = 'purchased';
  isReachable = true;
  isOwned = false;
  delayMs = 0;
  private readonly emitter = new Emitter<PurchaseUpdate>();

  constructor(readonly purchaseToken = 'test-purchase:default') {}

  async getProduct() {
    await this.connect();
    return { price: '€19.99' };
  }

  async buy(): Promise<PurchaseResult> {
    await this.connect();
    if (this.nextOutcome === 'failed') throw new BillingError('failed');
    if (this.nextOutcome !== 'purchased') return { status: this.nextOutcome };
    this.isOwned = true;
    return this.getPurchase();
  }

  async restore() {
    await this.connect();
    return this.isOwned ? this.getPurchase() : null;
  }

  onUpdate(listener: (update: PurchaseUpdate) => void) {
    return this.emitter.subscribe(listener);
  }

  /** Completes a purchase outside the app, as a parent's approval does. */
  grant() {
    this.isOwned = true;
    this.emitter.emit(this.getPurchase());
  }

  refund() {
    this.isOwned = false;
    this.emitter.emit({ status: 'refunded' });
  }

  getPurchase(): Purchase {
    return { status: 'purchased', purchaseToken: this.purchaseToken };
  }

  private async connect() {
    if (this.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, this.delayMs));
    if (!this.isReachable) throw new BillingError('unreachable');
  }
}

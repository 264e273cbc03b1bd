import type { Firestore } from 'firebase-admin/firestore';

import { SyncError } from '@/domain/sync/SyncError';

import type { PurchaseVerifier } from '../../functions/src/purchases/PurchaseVerifier';

const TEST_TOKEN_PATTERN = /^test-purchase:[\w-]+$/;

/** Accepts the tokens of `FakeBilling`. The `status` of `testPurchases/{token}` simulates a refund or an outage. */
export function createTestPurchaseVerifier(firestore: Firestore): PurchaseVerifier {
  return async (purchaseToken) => {
    if (!TEST_TOKEN_PATTERN.test(purchaseToken)) {
      throw new SyncError('purchaseInvalid', `purchaseToken must match ${TEST_TOKEN_PATTERN}`);
    }
    const snapshot = await firestore.collection('testPurchases').doc(purchaseToken).get();
    return { purchaseId: purchaseToken, status: snapshot.get('status') ?? 'active' };
  };
}

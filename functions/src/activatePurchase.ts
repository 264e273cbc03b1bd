import { createHash, randomUUID } from 'node:crypto';

import type { Firestore } from 'firebase-admin/firestore';

import { SyncError } from '@/domain/sync/SyncError';
import { DAY_MS, HOUR_MS } from '@/domain/time/durations';

import { getEntitlementReference, getPurchaseReference, getUserReference } from './documents';
import type { VerifiedPurchase } from './purchases/PurchaseVerifier';

const RECHECK_INTERVAL_MS = 7 * DAY_MS;
const UNREACHABLE_RECHECK_INTERVAL_MS = HOUR_MS;

interface Activation {
  uid: string;
  syncEpoch: number;
}

/**
 * Records the state of `purchase` and resolves to the uid that owns its data. That is the first caller to
 * present it, or a new uid when that caller already owns another purchase.
 */
export async function activatePurchase(
  firestore: Firestore,
  callerUid: string,
  { purchaseId, status }: VerifiedPurchase,
  now: number,
): Promise<Activation> {
  if (status === 'pending') throw new SyncError('purchasePending', 'The store has not completed the payment');
  const purchaseReference = getPurchaseReference(
    firestore,
    createHash('sha256').update(purchaseId).digest('hex'),
  );
  const verification = {
    isActive: status === 'active',
    verifiedAt: now,
    recheckAt: now + RECHECK_INTERVAL_MS,
  };

  const activation = await firestore.runTransaction(async (transaction): Promise<Activation | null> => {
    const ownerUid = (await transaction.get(purchaseReference)).data()?.uid;
    if (ownerUid === undefined) {
      if (status === 'revoked') return null;
      if (status === 'unknown')
        throw new SyncError('storeUnreachable', 'The store did not confirm the purchase');
      const isCallerBound = (await transaction.get(getEntitlementReference(firestore, callerUid))).exists;
      const uid = isCallerBound ? randomUUID() : callerUid;
      // Starting at `now` makes devices upload again if the database is ever recreated.
      const user = { syncEpoch: now, epochStartRevision: 0, revision: 0, documentCount: 0 };
      transaction.create(purchaseReference, { uid });
      transaction.create(getEntitlementReference(firestore, uid), verification);
      transaction.create(getUserReference(firestore, uid), user);
      return { uid, syncEpoch: user.syncEpoch };
    }

    const entitlementReference = getEntitlementReference(firestore, ownerUid);
    const previous = (await transaction.get(entitlementReference)).data();
    const user = (await transaction.get(getUserReference(firestore, ownerUid))).data();
    if (!previous || !user)
      throw new Error(`uid "${ownerUid}" has a purchase but no entitlement or user document`);
    const entitlement =
      status === 'unknown' ? { ...previous, recheckAt: now + UNREACHABLE_RECHECK_INTERVAL_MS } : verification;
    transaction.set(entitlementReference, entitlement);
    return entitlement.isActive ? { uid: ownerUid, syncEpoch: user.syncEpoch } : null;
  });

  // Thrown after the transaction, so that the revocation is committed.
  if (!activation) throw new SyncError('purchaseRevoked', 'The purchase was refunded or revoked');
  return activation;
}

import { randomUUID } from 'node:crypto';

import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { getEntitlementReference, getRecordCollection } from '../../../functions/src/documents';
import type { VerifiedPurchase } from '../../../functions/src/purchases/PurchaseVerifier';

if (!process.env.FIRESTORE_EMULATOR_HOST) {
  throw new Error('FIRESTORE_EMULATOR_HOST is not set. Run this through "npm run test:sync".');
}

export const firestore = getFirestore(initializeApp({ projectId: 'demo-fieldstop-test' }));

/** Every test uses purchases of its own, so none needs to clear the emulators. */
export function createPurchaseToken(): string {
  return `test-purchase:${randomUUID()}`;
}

export async function setStoreStatus(
  purchaseToken: string,
  status: VerifiedPurchase['status'],
): Promise<void> {
  await firestore.collection('testPurchases').doc(purchaseToken).set({ status });
}

export async function makeRecheckDue(uid: string): Promise<void> {
  await getEntitlementReference(firestore, uid).update({ recheckAt: Date.now() - 1 });
}

export async function countRecordDocuments(uid: string): Promise<number> {
  return (await getRecordCollection(firestore, uid).count().get()).data().count;
}

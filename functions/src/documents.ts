import type { DocumentData, Firestore, FirestoreDataConverter } from 'firebase-admin/firestore';

import { getVersionKey, type RevisedVersion, type UserCounters } from '@/domain/sync/planPush';
import { SyncError } from '@/domain/sync/SyncError';
import type { RecordReference } from '@/types/collections';
import type { EncodedVersion } from '@/types/sync';

interface UserDocument extends UserCounters {
  syncEpoch: number;
  /** Record documents up to this revision belong to earlier epochs. */
  epochStartRevision: number;
}

export interface EntitlementDocument {
  isActive: boolean;
  /** When the store last answered. */
  verifiedAt: number;
  /** From this time on, a push requires the purchase token to be presented again. */
  recheckAt: number;
}

interface PurchaseDocument {
  uid: string;
}

export interface RecordDocument extends Pick<RevisedVersion, 'revision' | 'editedAt'> {
  version: EncodedVersion;
}

/** Only these functions write the documents, so a read needs no validation. */
function createConverter<Data extends DocumentData>(): FirestoreDataConverter<Data> {
  return { toFirestore: (data) => data, fromFirestore: (snapshot) => snapshot.data() as Data };
}

export function getUserReference(firestore: Firestore, uid: string) {
  return firestore.collection('users').doc(uid).withConverter(createConverter<UserDocument>());
}

export function getEntitlementReference(firestore: Firestore, uid: string) {
  return firestore.collection('entitlements').doc(uid).withConverter(createConverter<EntitlementDocument>());
}

export function getPurchaseReference(firestore: Firestore, purchaseHash: string) {
  return firestore
    .collection('purchases')
    .doc(purchaseHash)
    .withConverter(createConverter<PurchaseDocument>());
}

export function getRecordCollection(firestore: Firestore, uid: string) {
  return getUserReference(firestore, uid)
    .collection('records')
    .withConverter(createConverter<RecordDocument>());
}

/** The ID includes `syncEpoch`, so that deleting an old epoch cannot remove a document uploaded again. */
export function getRecordDocumentId(syncEpoch: number, reference: RecordReference): string {
  return `${syncEpoch}:${getVersionKey(reference)}`;
}

export function assertCurrentEpoch(user: UserDocument | undefined, syncEpoch: number): asserts user {
  if (user?.syncEpoch !== syncEpoch) {
    throw new SyncError('epochChanged', `syncEpoch ${syncEpoch} is not the caller's current epoch`);
  }
}

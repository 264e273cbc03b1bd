import type { Firestore } from 'firebase-admin/firestore';

import { getVersionKey, planPush } from '@/domain/sync/planPush';
import type { ServerVersion } from '@/domain/sync/resolveConflict';
import { SyncError } from '@/domain/sync/SyncError';
import { validatePush } from '@/domain/sync/validatePush';
import { encodeVersion, isEncodedRecord } from '@/domain/sync/versionEncoding';
import type { CollectionName } from '@/types/collections';
import type { PushRequest, PushResponse } from '@/types/sync';

import {
  assertCurrentEpoch,
  getEntitlementReference,
  getRecordCollection,
  getRecordDocumentId,
  getUserReference,
  type EntitlementDocument,
  type RecordDocument,
} from './documents';

function assertEntitled(entitlement: EntitlementDocument | undefined, now: number): void {
  if (!entitlement?.isActive) throw new SyncError('notEntitled', 'syncPush requires an active entitlement');
  if (entitlement.recheckAt <= now) {
    throw new SyncError('recheckRequired', 'The entitlement is due for a recheck; call activateSync');
  }
}

function toServerVersion({ version, editedAt }: RecordDocument): ServerVersion {
  const { collection, id, updatedAt } = version;
  const record = isEncodedRecord(version) ? JSON.parse(version.payload) : null;
  return { collection: collection as CollectionName, id, updatedAt, record, editedAt };
}

/** The transaction on the user document serialises pushes, so revisions become visible in ascending order. */
export async function pushVersions(
  firestore: Firestore,
  uid: string,
  request: PushRequest,
  now: number,
): Promise<PushResponse> {
  assertEntitled((await getEntitlementReference(firestore, uid).get()).data(), now);
  const push = validatePush(request);
  const userReference = getUserReference(firestore, uid);
  const records = getRecordCollection(firestore, uid);
  const references = push.items.map(({ version }) =>
    records.doc(getRecordDocumentId(request.syncEpoch, version)),
  );

  return firestore.runTransaction(async (transaction) => {
    const user = (await transaction.get(userReference)).data();
    assertCurrentEpoch(user, request.syncEpoch);
    const snapshots = references.length > 0 ? await transaction.getAll(...references) : [];
    const storedVersions = snapshots.flatMap((snapshot) => snapshot.data() ?? []).map(toServerVersion);
    const storedVersionsByKey = new Map(storedVersions.map((version) => [getVersionKey(version), version]));

    const { writes, counters, response } = planPush(push, storedVersionsByKey, user, now);
    for (const { revision, editedAt, ...version } of writes) {
      const reference = records.doc(getRecordDocumentId(user.syncEpoch, version));
      transaction.set(reference, { revision, editedAt, version: encodeVersion(version) });
    }
    if (writes.length > 0) transaction.set(userReference, { ...user, ...counters });
    return response;
  });
}

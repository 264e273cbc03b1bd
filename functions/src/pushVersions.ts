import { GrpcStatus, type Firestore } from 'firebase-admin/firestore';

import { getVersionKey, planPush } from '@/domain/sync/planPush';
import type { ServerVersion } from '@/domain/sync/resolveConflict';
import { SyncError } from '@/domain/sync/SyncError';
import { validatePush, type ValidatedPush } from '@/domain/sync/validatePush';
import { encodeVersion, isEncodedRecord } from '@/domain/sync/versionEncoding';
import type { CollectionName, RecordReference } from '@/types/collections';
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

const MAX_ATTEMPT_COUNT = 5;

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

/**
 * Commits only if the user document is unchanged since it was read. That serialises a user's pushes, so
 * revisions become visible in ascending order. Two transactions would deadlock on their read locks instead.
 */
async function commitPush(
  firestore: Firestore,
  uid: string,
  syncEpoch: number,
  push: ValidatedPush,
  now: number,
): Promise<PushResponse> {
  const userSnapshot = await getUserReference(firestore, uid).get();
  const user = userSnapshot.data();
  assertCurrentEpoch(user, syncEpoch);

  const getReference = (version: RecordReference) =>
    getRecordCollection(firestore, uid).doc(getRecordDocumentId(syncEpoch, version));
  const references = push.items.map(({ version }) => getReference(version));
  const snapshots = references.length > 0 ? await firestore.getAll(...references) : [];
  const storedVersions = snapshots
    .filter((snapshot) => snapshot.exists)
    .map((snapshot) => toServerVersion(snapshot.data() as RecordDocument));
  const storedVersionsByKey = new Map(storedVersions.map((version) => [getVersionKey(version), version]));

  const { writes, counters, response } = planPush(push, storedVersionsByKey, user, now);
  if (writes.length === 0) return response;
  const batch = firestore.batch();
  batch.update(userSnapshot.ref, { ...counters }, { lastUpdateTime: userSnapshot.updateTime });
  for (const { revision, editedAt, ...version } of writes) {
    batch.set(getReference(version), { revision, editedAt, version: encodeVersion(version) });
  }
  await batch.commit();
  return response;
}

function isPreconditionFailure(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === GrpcStatus.FAILED_PRECONDITION;
}

export async function pushVersions(
  firestore: Firestore,
  uid: string,
  request: PushRequest,
  now: number,
): Promise<PushResponse> {
  assertEntitled((await getEntitlementReference(firestore, uid).get()).data(), now);
  const push = validatePush(request);
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await commitPush(firestore, uid, request.syncEpoch, push, now);
    } catch (error) {
      if (!isPreconditionFailure(error) || attemptCount === MAX_ATTEMPT_COUNT) throw error;
    }
  }
}

import type { Firestore } from 'firebase-admin/firestore';

import { createPullPage } from '@/domain/sync/createPullPage';
import { MAX_BATCH_COUNT } from '@/domain/sync/limits';
import type { PullRequest, PullResponse } from '@/types/sync';

import { assertCurrentEpoch, getRecordCollection, getUserReference } from './documents';

/** Needs no entitlement, so that data stays retrievable after a refund. With no changes it reads one document. */
export async function pullVersions(
  firestore: Firestore,
  uid: string,
  request: PullRequest,
): Promise<PullResponse> {
  const user = (await getUserReference(firestore, uid).get()).data();
  assertCurrentEpoch(user, request.syncEpoch);
  const since = Math.max(request.since, user.epochStartRevision);
  if (since >= user.revision) return createPullPage([], user.revision);

  // The upper bound leaves writes that follow the read of `user` to the next pull.
  const snapshot = await getRecordCollection(firestore, uid)
    .where('revision', '>', since)
    .where('revision', '<=', user.revision)
    .orderBy('revision')
    .limit(MAX_BATCH_COUNT)
    .get();
  return createPullPage(
    snapshot.docs.map((document) => document.data()),
    user.revision,
  );
}

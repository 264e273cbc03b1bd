import type { Firestore } from 'firebase-admin/firestore';

import { getRecordCollection, getUserReference } from './documents';

const DELETE_BATCH_SIZE = 500;

/** Starts a new epoch, then deletes the documents of all earlier ones. A retry completes an interrupted call. */
export async function deleteUserRecords(firestore: Firestore, uid: string): Promise<void> {
  const userReference = getUserReference(firestore, uid);
  const lastRevision = await firestore.runTransaction(async (transaction) => {
    const user = (await transaction.get(userReference)).data();
    if (!user) return 0;
    const { revision, syncEpoch } = user;
    transaction.set(userReference, {
      syncEpoch: syncEpoch + 1,
      epochStartRevision: revision,
      revision,
      documentCount: 0,
    });
    return revision;
  });

  const query = getRecordCollection(firestore, uid)
    .where('revision', '<=', lastRevision)
    .select()
    .limit(DELETE_BATCH_SIZE);
  for (let snapshot = await query.get(); !snapshot.empty; snapshot = await query.get()) {
    const batch = firestore.batch();
    snapshot.docs.forEach((document) => batch.delete(document.ref));
    await batch.commit();
  }
}

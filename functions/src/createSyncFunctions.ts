import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { CallableOptions } from 'firebase-functions/https';
import { z } from 'zod/v3';

import { DELETE_TIMEOUT_S } from '@/domain/sync/limits';
import {
  activateRequestSchema,
  pullRequestSchema,
  pushRequestSchema,
  type ActivateResponse,
} from '@/types/sync';

import { activatePurchase } from './activatePurchase';
import { defineCallable } from './defineCallable';
import { deleteUserRecords } from './deleteUserRecords';
import { pullVersions } from './pullVersions';
import type { PurchaseVerifier } from './purchases/PurchaseVerifier';
import { pushVersions } from './pushVersions';

/** `secrets` are those that `verifyPurchase` reads. */
export function createSyncFunctions(
  app: App,
  verifyPurchase: PurchaseVerifier,
  secrets: CallableOptions['secrets'],
) {
  const firestore = getFirestore(app);

  async function activate(callerUid: string, request: { purchaseToken: string }): Promise<ActivateResponse> {
    const purchase = await verifyPurchase(request.purchaseToken);
    const { uid, syncEpoch } = await activatePurchase(firestore, callerUid, purchase, Date.now());
    const customToken = uid === callerUid ? null : await getAuth(app).createCustomToken(uid);
    return { uid, syncEpoch, customToken };
  }

  return {
    activateSync: defineCallable({ secrets }, activateRequestSchema, activate),
    syncPush: defineCallable({}, pushRequestSchema, (uid, request) =>
      pushVersions(firestore, uid, request, Date.now()),
    ),
    syncPull: defineCallable({}, pullRequestSchema, (uid, request) => pullVersions(firestore, uid, request)),
    deleteCloudData: defineCallable({ timeoutSeconds: DELETE_TIMEOUT_S }, z.unknown(), (uid) =>
      deleteUserRecords(firestore, uid),
    ),
  };
}

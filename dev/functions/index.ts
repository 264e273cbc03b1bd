import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { createSyncFunctions } from '../../functions/src/createSyncFunctions';
import { createTestPurchaseVerifier } from './createTestPurchaseVerifier';

const app = initializeApp();

export const { activateSync, syncPush, syncPull, deleteCloudData } = createSyncFunctions(
  app,
  createTestPurchaseVerifier(getFirestore(app)),
  [],
);

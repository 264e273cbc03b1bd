import { initializeApp } from 'firebase-admin/app';
import { defineSecret } from 'firebase-functions/params';

import { createSyncFunctions } from './createSyncFunctions';
import { createStoreVerifier } from './purchases/createStoreVerifier';

export const { activateSync, syncPush, syncPull, deleteCloudData } = createSyncFunctions(
  initializeApp(),
  createStoreVerifier(process.env),
  [defineSecret('APP_STORE_PRIVATE_KEY')],
);

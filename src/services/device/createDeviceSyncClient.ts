import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFunctions } from 'firebase/functions';

import { createFirebaseSyncClient } from '@/api/sync/createFirebaseSyncClient';

import type { SyncClient } from '../SyncBackend';

/** The SDK returns its existing instances when it is initialised again with equal arguments. */
const persistence = getReactNativePersistence(AsyncStorage);

export function createDeviceSyncClient(options: FirebaseOptions): SyncClient {
  const app = initializeApp(options);
  return createFirebaseSyncClient(initializeAuth(app, { persistence }), getFunctions(app));
}

import { randomUUID } from 'node:crypto';

import { inMemoryPersistence } from 'firebase/auth';

import { createFirebaseSyncClient } from '@/api/sync/createFirebaseSyncClient';

import { connectToEmulators } from '../../../dev/sync/connectToEmulators';

/** Returns the app's real client, signed out, for the emulators of `npm run test:sync`. */
export function connectInstallation(appName: string = randomUUID(), persistence = inMemoryPersistence) {
  const connection = connectToEmulators({ profile: 'test', host: '127.0.0.1', persistence, appName });
  return { ...connection, client: createFirebaseSyncClient(connection.auth, connection.functions) };
}

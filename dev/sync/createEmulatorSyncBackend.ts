import type { SyncBackend } from '@/services/SyncBackend';
import { memoizeAsync } from '@/store/memoizeAsync';

import type { KeyValueStorage } from '@/services/KeyValueStorage';

/**
 * The app's real client against the emulators of `npm run dev`. A phone passes the `storage` that keeps its
 * session; the browser preview passes none and uses local storage.
 */
export function createEmulatorSyncBackend(host: string, storage?: KeyValueStorage): SyncBackend {
  return {
    isConfigured: true,
    loadClient: memoizeAsync(async () => {
      const { browserLocalPersistence, getReactNativePersistence } = await import('firebase/auth');
      const { createFirebaseSyncClient } = await import('@/api/sync/createFirebaseSyncClient');
      const { connectToEmulators } = await import('./connectToEmulators');
      const persistence = storage ? getReactNativePersistence(storage) : browserLocalPersistence;
      const { auth, functions } = connectToEmulators({ profile: 'dev', host, persistence, appName: 'dev' });
      return createFirebaseSyncClient(auth, functions);
    }),
  };
}

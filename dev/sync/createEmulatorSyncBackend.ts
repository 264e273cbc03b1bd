import type { KeyValueStorage } from '@/services/KeyValueStorage';
import type { SyncBackend } from '@/services/SyncBackend';
import { memoizeAsync } from '@/store/memoizeAsync';

/**
 * The app's real client against the emulators of `npm run dev`. A phone passes the `storage` that keeps its
 * session; the browser preview passes none, so it signs in again after each reload.
 */
export function createEmulatorSyncBackend(host: string, storage?: KeyValueStorage): SyncBackend {
  return {
    isConfigured: true,
    loadClient: memoizeAsync(async () => {
      const { getReactNativePersistence, inMemoryPersistence } = await import('firebase/auth');
      const { createFirebaseSyncClient } = await import('@/api/sync/createFirebaseSyncClient');
      const { connectToEmulators } = await import('./connectToEmulators');
      const persistence = storage ? getReactNativePersistence(storage) : inMemoryPersistence;
      const { auth, functions } = connectToEmulators({ profile: 'dev', host, persistence, appName: 'dev' });
      return createFirebaseSyncClient(auth, functions);
    }),
  };
}

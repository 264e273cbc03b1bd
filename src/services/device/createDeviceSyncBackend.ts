import type { SyncBackend } from '../SyncBackend';

export function createDeviceSyncBackend(): SyncBackend {
  const apiKey = process.env.EXPO_PUBLIC_FIREBASE_API_KEY;
  const projectId = process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID;

  return {
    isConfigured: Boolean(apiKey && projectId),
    async loadClient() {
      const { createDeviceSyncClient } = await import('./createDeviceSyncClient');
      return createDeviceSyncClient({ apiKey, projectId });
    },
  };
}

import type { Services } from '@/services/Services';

import { discardStores } from './defineStore';
import { getRecordDatabase } from './records/RecordDatabase';

/** SQLite limits the number of parameters in one statement. */
const BATCH_SIZE = 500;

/**
 * Removes every record, preference and image file, and discards all stores. It writes no tombstones, so
 * other devices keep their data. The Pro purchase stays.
 */
export async function deleteAllLocalData(services: Services): Promise<void> {
  const { storage, mediaStore } = services;
  try {
    await getRecordDatabase(services).runTransaction([], async () => {
      const keys = await storage.getAllKeys();
      for (let offset = 0; offset < keys.length; offset += BATCH_SIZE) {
        await storage.multiRemove(keys.slice(offset, offset + BATCH_SIZE));
      }
      await mediaStore.removeAll();
    });
  } finally {
    discardStores(services);
  }
}

import { getNextUpdatedAt } from '@/domain/records/compareVersions';
import { getMediaKeys } from '@/domain/records/getMediaKeys';
import type { Services } from '@/services/Services';
import type { CollectionName, RecordReference } from '@/types/collections';

import { loadSyncSettings } from '../sync/syncSettingsStore';
import { createLocalEntry } from './editRecords';
import { getRecordDatabase } from './RecordDatabase';
import type { StoredRecord } from './storedRecord';

/** Longer than any Undo, including one on another device that has yet to push it. */
const MEDIA_RETENTION_MS = 24 * 60 * 60 * 1000;

export interface Deletion {
  /** Brings the records back. Free limits do not apply. */
  undo(): Promise<void>;
  /** Removes the records' files. Call it once `undo` is no longer offered. */
  finalize(): Promise<void>;
}

/** Removes the retained files of those `references` that are still tombstones. */
function removeRetainedMedia(services: Services, references: readonly RecordReference[]): Promise<void> {
  const database = getRecordDatabase(services);
  return database.runTransaction([], async () => {
    for (const reference of references) {
      const entry = database.getEntry(reference);
      if (!entry?.retainedMediaKeys?.length) continue;
      for (const key of entry.retainedMediaKeys) await services.mediaStore.remove(key);
      await database.write([{ ...entry, retainedMediaKeys: undefined }]);
    }
  });
}

/** Replaces the records of `references` with tombstones. Their files stay until `finalize`. */
export function deleteRecords(services: Services, references: readonly RecordReference[]): Promise<Deletion> {
  const database = getRecordDatabase(services);
  const collections = references.map(({ collection }) => collection);
  return database.runTransaction(collections, async () => {
    const deletedRecords = references.flatMap((reference) => {
      const record = database.getEntry(reference)?.record;
      return record ? [{ collection: reference.collection, id: reference.id, record }] : [];
    });
    const tombstones = deletedRecords.map(({ collection, id, record }): StoredRecord => ({
      collection,
      id,
      updatedAt: getNextUpdatedAt(services.clock.now(), record.updatedAt),
      record: null,
      syncScope: null,
      retainedMediaKeys: getMediaKeys(collection, record),
    }));
    await database.write(tombstones);

    async function restoreDeletedRecords() {
      const entries = deletedRecords.flatMap(({ collection, id, record }) => {
        const current = database.getEntry({ collection, id });
        // A sync or a restore can have brought the record back already.
        if (!current || current.record) return [];
        const updatedAt = getNextUpdatedAt(services.clock.now(), current.updatedAt);
        return [createLocalEntry(collection, { ...record, updatedAt })];
      });
      await database.write(entries);
    }

    return {
      undo: () => database.runTransaction(collections, restoreDeletedRecords),
      finalize: () => removeRetainedMedia(services, tombstones),
    };
  });
}

/** Finalises old deletions in `collection`: those pulled by sync, and those interrupted by an app exit. */
export async function removeExpiredMedia(services: Services, collection: CollectionName): Promise<void> {
  const database = getRecordDatabase(services);
  await database.load([collection]);
  // While sync is on, another device's Undo can have waited on the server since the last sync.
  const { mode, lastSyncedAt } = await loadSyncSettings(services);
  const currentAsOf = mode === 'off' ? services.clock.now() : (lastSyncedAt ?? -Infinity);
  const cutoffTime = currentAsOf - MEDIA_RETENTION_MS;
  const expiredEntries = database
    .getEntries([collection])
    .filter((entry) => entry.retainedMediaKeys?.length && entry.updatedAt < cutoffTime);
  await removeRetainedMedia(services, expiredEntries);
}

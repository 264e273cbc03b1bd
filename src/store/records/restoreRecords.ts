import { getNextUpdatedAt } from '@/domain/records/compareVersions';
import type { Services } from '@/services/Services';
import { COLLECTION_NAMES, type CollectionName, type RecordOf } from '@/types/collections';

import { loadEntitlement } from '../entitlementStore';
import { assertWithinFreeLimits } from './assertWithinFreeLimits';
import { getRecordDatabase } from './RecordDatabase';
import type { StoredRecord } from './storedRecord';

/** A validated record from a backup. Ids are unique within a collection. */
export interface BackupRecord {
  collection: CollectionName;
  record: RecordOf<CollectionName>;
}

export interface RestorePlan {
  /** Records that this device lacks, including those deleted since the backup. */
  added: StoredRecord[];
  /** Records whose backup version is later than the local one. */
  updated: StoredRecord[];
  unchangedCount: number;
  /** Records skipped because their local value is unreadable and must not be overwritten. */
  unreadableCount: number;
}

async function createRestorePlan(
  services: Services,
  backupRecords: readonly BackupRecord[],
): Promise<RestorePlan> {
  const database = getRecordDatabase(services);
  const plan: RestorePlan = { added: [], updated: [], unchangedCount: 0, unreadableCount: 0 };
  for (const { collection, record } of backupRecords) {
    const entry = { collection, id: record.id, updatedAt: record.updatedAt, record, syncScope: null };
    const localEntry = database.getEntry(entry);
    if (database.isUnreadable(entry)) {
      plan.unreadableCount += 1;
    } else if (!localEntry) {
      plan.added.push(entry);
    } else if (!localEntry.record) {
      // The new updatedAt must also win over the tombstone on other devices.
      const updatedAt = getNextUpdatedAt(
        services.clock.now(),
        Math.max(localEntry.updatedAt, record.updatedAt),
      );
      plan.added.push({ ...entry, updatedAt, record: { ...record, updatedAt } });
    } else if (record.updatedAt > localEntry.updatedAt) {
      plan.updated.push(entry);
    } else {
      plan.unchangedCount += 1;
    }
  }
  const hasEverHadPro = (await loadEntitlement(services)).purchaseToken !== null;
  if (!hasEverHadPro) assertWithinFreeLimits(services, plan.added);
  return plan;
}

/** Resolves to what `restoreRecords` would change, or rejects with `FreeLimitError`. Writes nothing. */
export function planRestore(
  services: Services,
  backupRecords: readonly BackupRecord[],
): Promise<RestorePlan> {
  return getRecordDatabase(services).runTransaction(COLLECTION_NAMES, () =>
    createRestorePlan(services, backupRecords),
  );
}

/** Merges `backupRecords` by id and the later `updatedAt`. Running it again completes an interrupted run. */
export function restoreRecords(
  services: Services,
  backupRecords: readonly BackupRecord[],
  onProgress?: (writtenCount: number, totalCount: number) => void | Promise<void>,
): Promise<RestorePlan> {
  const database = getRecordDatabase(services);
  return database.runTransaction(COLLECTION_NAMES, async () => {
    const plan = await createRestorePlan(services, backupRecords);
    const entries = [...plan.added, ...plan.updated];
    await database.write(entries, (writtenCount) => onProgress?.(writtenCount, entries.length));
    return plan;
  });
}

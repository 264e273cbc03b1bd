import { getMediaKeys } from '@/domain/records/getMediaKeys';
import { COLLECTION_NAMES, type CollectionName, type RecordOf } from '@/types/collections';

import { type BackupRecords, countRecords } from './backupFormat';
import { createProgressCounter, type ReportProgress, splitIntoBatches } from './progress';

export async function listMediaKeys(
  records: BackupRecords,
  reportProgress: ReportProgress,
): Promise<string[]> {
  const keys = new Set<string>();
  const addProgress = createProgressCounter(reportProgress, countRecords(records));
  for (const collection of COLLECTION_NAMES) {
    for (const batch of splitIntoBatches<RecordOf<CollectionName>>(records[collection])) {
      for (const key of batch.flatMap((record) => getMediaKeys(collection, record))) keys.add(key);
      await addProgress(batch.length);
    }
  }
  return Array.from(keys);
}

import { COLLECTION_NAMES, type CollectionName, type RecordOf } from '@/types/collections';

export const BACKUP_FORMAT_NAME = 'fieldstop-backup';

/** Increment it when an earlier release could not restore the file, as after adding a collection. */
export const BACKUP_FORMAT_VERSION = 1;

export const RECORDS_ENTRY_NAME = 'fieldstop.json';
export const MEDIA_ENTRY_PREFIX = 'media/';

export type BackupRecords = { [C in CollectionName]: readonly RecordOf<C>[] };

export interface Backup {
  exportedAt: number;
  records: BackupRecords;
}

export function countRecords(records: BackupRecords): number {
  return COLLECTION_NAMES.reduce((count, collection) => count + records[collection].length, 0);
}

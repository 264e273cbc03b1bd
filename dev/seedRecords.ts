import type { Services } from '@/services/Services';
import { createLocalEntry } from '@/store/records/editRecords';
import { getRecordDatabase } from '@/store/records/RecordDatabase';
import { COLLECTION_NAMES, type CollectionName, type RecordOf } from '@/types/collections';

export type SeedRecords = { [C in CollectionName]?: readonly RecordOf<C>[] };

/** Stores `records` as they are, without the free limit check. */
export function seedRecords(services: Services, records: SeedRecords): Promise<void> {
  const database = getRecordDatabase(services);
  const entries = COLLECTION_NAMES.flatMap(
    (collection) => records[collection]?.map((record) => createLocalEntry(collection, record)) ?? [],
  );
  return database.runTransaction(COLLECTION_NAMES, () => database.write(entries));
}

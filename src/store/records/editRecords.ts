import { getNextUpdatedAt } from '@/domain/records/compareVersions';
import { findRecordProblem } from '@/domain/records/findRecordProblem';
import type { Services } from '@/services/Services';
import type { CollectionName, RecordDraft, RecordOf } from '@/types/collections';

import { loadEntitlement } from '../entitlementStore';
import { assertWithinFreeLimits } from './assertWithinFreeLimits';
import { getRecordDatabase } from './RecordDatabase';
import type { StoredRecord } from './storedRecord';

export type NewRecord = { [C in CollectionName]: { collection: C; draft: RecordDraft<C> } }[CollectionName];

type RecordChanges<C extends CollectionName> = Partial<Omit<RecordDraft<C>, 'id'>>;

export class RecordNotFoundError extends Error {
  constructor(collection: CollectionName, id: string) {
    super(`Collection "${collection}" has no record with id "${id}"`);
  }
}

/** Validates `fields` and wraps them as an unsynced local change. */
export function createLocalEntry(
  collection: CollectionName,
  fields: { id: string; updatedAt: number },
): StoredRecord {
  const problem = findRecordProblem(collection, fields);
  if (problem) throw new TypeError(`Invalid record in collection "${collection}": ${problem}`);
  const record = fields as RecordOf<CollectionName>;
  return { collection, id: record.id, updatedAt: record.updatedAt, record, syncScope: null };
}

/**
 * Adds `newRecords` and resolves to their ids. Rejects with `FreeLimitError`, writing nothing, when any of
 * them exceeds a free limit. Every user-initiated add goes through this function.
 */
export async function addRecords(services: Services, newRecords: readonly NewRecord[]): Promise<string[]> {
  const database = getRecordDatabase(services);
  const collections = newRecords.map(({ collection }) => collection);
  return database.runTransaction(collections, async () => {
    const now = services.clock.now();
    const entries = newRecords.map(({ collection, draft }) => {
      const id = draft.id ?? services.generateId();
      if (database.getEntry({ collection, id }) || database.isUnreadable({ collection, id })) {
        throw new Error(`Collection "${collection}" already has id "${id}"`);
      }
      const fields = { ...draft, id, createdAt: now, updatedAt: now };
      return createLocalEntry(collection, fields);
    });
    if (!(await loadEntitlement(services)).pro) assertWithinFreeLimits(services, entries);
    await database.write(entries);
    return entries.map(({ id }) => id);
  });
}

export async function addRecord<C extends CollectionName>(
  services: Services,
  collection: C,
  draft: RecordDraft<C>,
): Promise<RecordOf<C>> {
  const id = draft.id ?? services.generateId();
  await addRecords(services, [{ collection, draft: { ...draft, id } } as NewRecord]);
  return getRecordDatabase(services).getEntry({ collection, id })?.record as RecordOf<C>;
}

/** Merges `changes` into the latest version; `undefined` clears a field. Other fields, unknown ones too, survive. */
export function updateRecord<C extends CollectionName>(
  services: Services,
  collection: C,
  id: string,
  changes: RecordChanges<C> | ((record: RecordOf<C>) => RecordChanges<C>),
): Promise<RecordOf<C>> {
  const database = getRecordDatabase(services);
  return database.runTransaction([collection], async () => {
    const record = database.getEntry({ collection, id })?.record as RecordOf<C> | null | undefined;
    if (!record) throw new RecordNotFoundError(collection, id);
    const entry = createLocalEntry(collection, {
      ...record,
      ...(typeof changes === 'function' ? changes(record) : changes),
      id,
      updatedAt: getNextUpdatedAt(services.clock.now(), record.updatedAt),
    });
    await database.write([entry]);
    return entry.record as RecordOf<C>;
  });
}

/** Loads `collection` and resolves to its records. */
export async function loadRecords<C extends CollectionName>(
  services: Services,
  collection: C,
): Promise<readonly RecordOf<C>[]> {
  const database = getRecordDatabase(services);
  await database.load([collection]);
  return database.store.getState()[collection].items;
}

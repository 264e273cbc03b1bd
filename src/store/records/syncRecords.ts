import { compareVersions } from '@/domain/records/compareVersions';
import { getMediaKeys } from '@/domain/records/getMediaKeys';
import type { Services } from '@/services/Services';
import type { RecordVersion } from '@/types/collections';

import { getRecordDatabase } from './RecordDatabase';
import type { StoredRecord } from './storedRecord';

function getCollections(versions: readonly RecordVersion[]) {
  return versions.map(({ collection }) => collection);
}

/** Resolves to the records and tombstones that `syncScope` does not have yet. */
export async function getPendingVersions(services: Services, syncScope: string): Promise<RecordVersion[]> {
  const database = getRecordDatabase(services);
  await database.load();
  return database
    .getEntries()
    .filter((entry) => entry.syncScope !== syncScope)
    .map(({ collection, id, updatedAt, record }) => ({ collection, id, updatedAt, record }));
}

/** Marks `versions` as synced, except where the record was edited in the meantime. */
export function markSynced(
  services: Services,
  versions: readonly RecordVersion[],
  syncScope: string,
): Promise<void> {
  const database = getRecordDatabase(services);
  return database.runTransaction(getCollections(versions), () =>
    database.write(
      versions.flatMap((version) => {
        const entry = database.getEntry(version);
        return entry && compareVersions(version, entry) === 0 ? [{ ...entry, syncScope }] : [];
      }),
    ),
  );
}

/** Returns the entry to store for `version`, or null when `localEntry` stays as it is. */
function mergeRemoteVersion(
  version: RecordVersion,
  localEntry: StoredRecord | undefined,
  syncScope: string,
): StoredRecord | null {
  if (!localEntry) return { ...version, syncScope };
  const order = compareVersions(version, localEntry);
  if (order < 0) return null;
  if (order === 0) return localEntry.syncScope === syncScope ? null : { ...localEntry, syncScope };
  // The server resolves a conflict with a pending change when that is pushed, and delivers the winner again.
  if (localEntry.syncScope !== syncScope) return null;
  if (version.record) return { ...version, syncScope };
  const retainedMediaKeys = localEntry.record
    ? getMediaKeys(localEntry.collection, localEntry.record)
    : localEntry.retainedMediaKeys;
  return { ...version, syncScope, retainedMediaKeys };
}

/** Stores each of the validated `versions` that wins over a synced local one. Free limits do not apply. */
export function applyRemoteVersions(
  services: Services,
  versions: readonly RecordVersion[],
  syncScope: string,
): Promise<void> {
  const database = getRecordDatabase(services);
  return database.runTransaction(getCollections(versions), () =>
    database.write(
      versions
        .filter((version) => !database.isUnreadable(version))
        .flatMap((version) => mergeRemoteVersion(version, database.getEntry(version), syncScope) ?? []),
    ),
  );
}

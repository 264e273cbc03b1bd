import type { InputFile } from '@/types/inputFile';

import { type Backup, MEDIA_ENTRY_PREFIX, RECORDS_ENTRY_NAME } from './backupFormat';
import { type ProduceChunks, readChunks } from './files';
import { assertWithinSizeLimit } from './limits';
import { listMediaKeys } from './listMediaKeys';
import { createProgressCounter, type ReportProgress, scaleProgress } from './progress';
import { readBackupJson } from './readBackupJson';
import { TransferError } from './TransferError';
import { hasZipSignature, readZipDirectory } from './zip/readZipDirectory';
import { readZipEntry, verifyZipEntry } from './zip/readZipEntry';
import type { ZipEntry } from './zip/zipFormat';

export interface BackupImage {
  key: string;
  byteLength: number;
  produceChunks: ProduceChunks;
}

export interface ValidatedBackup extends Backup {
  /** By `MediaStore` key. Empty for a JSON export. */
  images: ReadonlyMap<string, BackupImage>;
}

/** An archive that was unpacked and zipped again has its entries inside a directory. */
function findRecordsEntry(entries: readonly ZipEntry[]): ZipEntry {
  const [entry, otherEntry] = entries.filter(({ name }) => `/${name}`.endsWith(`/${RECORDS_ENTRY_NAME}`));
  if (!entry) throw new TransferError({ key: 'dataTransfer.error.notBackup' });
  if (otherEntry) throw new TransferError({ key: 'dataTransfer.error.severalBackups' });
  return entry;
}

async function verifyImages(
  archive: InputFile,
  entriesByKey: ReadonlyMap<string, ZipEntry>,
  reportProgress: ReportProgress,
): Promise<Map<string, BackupImage>> {
  let totalBytes = 0;
  for (const { byteLength } of entriesByKey.values()) {
    assertWithinSizeLimit('image', byteLength);
    totalBytes += byteLength;
  }
  assertWithinSizeLimit('archive', totalBytes);

  const addProgress = createProgressCounter(reportProgress, totalBytes);
  const images = new Map<string, BackupImage>();
  for (const [key, entry] of entriesByKey) {
    await verifyZipEntry(archive, entry, addProgress);
    const produceChunks: ProduceChunks = (consumeChunk) => readZipEntry(archive, entry, consumeChunk);
    images.set(key, { key, byteLength: entry.byteLength, produceChunks });
  }
  return images;
}

async function readArchive(archive: InputFile, reportProgress: ReportProgress): Promise<ValidatedBackup> {
  const entries = await readZipDirectory(archive, scaleProgress(reportProgress, 0, 0.02));
  const recordsEntry = findRecordsEntry(entries);
  assertWithinSizeLimit('records', recordsEntry.byteLength);
  await verifyZipEntry(
    archive,
    recordsEntry,
    createProgressCounter(scaleProgress(reportProgress, 0.02, 0.03), recordsEntry.byteLength),
  );
  const backup = await readBackupJson(
    recordsEntry.byteLength,
    (consumeChunk) => readZipEntry(archive, recordsEntry, consumeChunk),
    scaleProgress(reportProgress, 0.03, 0.14),
  );

  // Only validated keys name files, so no entry name can address a path outside the media directory.
  const mediaPrefix = recordsEntry.name.slice(0, -RECORDS_ENTRY_NAME.length) + MEDIA_ENTRY_PREFIX;
  const entriesByName = new Map(entries.map((entry) => [entry.name, entry]));
  const entriesByKey = new Map<string, ZipEntry>();
  for (const key of await listMediaKeys(backup.records, scaleProgress(reportProgress, 0.14, 0.15))) {
    const entry = entriesByName.get(mediaPrefix + key);
    if (entry) entriesByKey.set(key, entry);
  }
  return {
    ...backup,
    images: await verifyImages(archive, entriesByKey, scaleProgress(reportProgress, 0.15, 1)),
  };
}

/** Validates a JSON export or a ZIP backup completely. Rejects with `TransferError` when it is unusable. */
export async function readBackupFile(
  file: InputFile,
  reportProgress: ReportProgress,
): Promise<ValidatedBackup> {
  if (file.byteLength === 0) throw new TransferError({ key: 'dataTransfer.error.emptyFile' });
  assertWithinSizeLimit('archive', file.byteLength);
  if (await hasZipSignature(file)) return readArchive(file, reportProgress);

  const backup = await readBackupJson(
    file.byteLength,
    (consumeChunk) => readChunks(file, consumeChunk),
    reportProgress,
  );
  return { ...backup, images: new Map() };
}

import type { InputFile } from '@/types/inputFile';

import { type Backup, countRecords, MEDIA_ENTRY_PREFIX, RECORDS_ENTRY_NAME } from './backupFormat';
import { type ByteSink, readChunks } from './files';
import { assertFreeSpace, assertWithinSizeLimit } from './limits';
import { listMediaKeys } from './listMediaKeys';
import { createProgressCounter, type ReportProgress, scaleProgress } from './progress';
import { writeBackupJson } from './writeBackupJson';
import { ZipWriter } from './zip/ZipWriter';

/** Typical JSON size of a record. It weights the progress and the free space check. */
const ESTIMATED_RECORD_BYTES = 600;
const PREPARATION_END = 0.04;
const CONTENT_END = 0.98;

interface ArchiveOptions {
  sink: ByteSink;
  openMediaFile: (key: string) => Promise<InputFile | null>;
  freeBytes: number;
  reportProgress: ReportProgress;
}

async function measureMediaFiles(
  keys: readonly string[],
  openMediaFile: ArchiveOptions['openMediaFile'],
  reportProgress: ReportProgress,
): Promise<number> {
  const addProgress = createProgressCounter(reportProgress, keys.length);
  let totalBytes = 0;
  for (const key of keys) {
    const byteLength = (await openMediaFile(key))?.byteLength ?? 0;
    assertWithinSizeLimit('image', byteLength);
    totalBytes += byteLength;
    await addProgress(1);
  }
  return totalBytes;
}

/** Streams `backup` and its image files as a ZIP. Resolves to the number of files that this device lacks. */
export async function writeBackupArchive(
  backup: Backup,
  { sink, openMediaFile, freeBytes, reportProgress }: ArchiveOptions,
): Promise<number> {
  const keys = await listMediaKeys(backup.records, scaleProgress(reportProgress, 0, PREPARATION_END / 2));
  const mediaBytes = await measureMediaFiles(
    keys,
    openMediaFile,
    scaleProgress(reportProgress, PREPARATION_END / 2, PREPARATION_END),
  );
  const recordBytes = countRecords(backup.records) * ESTIMATED_RECORD_BYTES;
  const totalBytes = recordBytes + mediaBytes;
  assertWithinSizeLimit('archive', totalBytes);
  assertFreeSpace(totalBytes, freeBytes);

  const reportContentProgress = scaleProgress(reportProgress, PREPARATION_END, CONTENT_END);
  const recordShare = recordBytes / Math.max(totalBytes, 1);
  const writer = new ZipWriter(sink, new Date(backup.exportedAt));
  await writer.addEntry(RECORDS_ENTRY_NAME, (consumeChunk) =>
    writeBackupJson(backup, consumeChunk, scaleProgress(reportContentProgress, 0, recordShare)),
  );

  const addMediaProgress = createProgressCounter(
    scaleProgress(reportContentProgress, recordShare, 1),
    mediaBytes,
  );
  let missingFileCount = 0;
  for (const key of keys) {
    const file = await openMediaFile(key);
    if (!file) {
      missingFileCount += 1;
      await addMediaProgress(0);
      continue;
    }
    await writer.addEntry(MEDIA_ENTRY_PREFIX + key, (consumeChunk) =>
      readChunks(file, async (chunk) => {
        await consumeChunk(chunk);
        await addMediaProgress(chunk.length);
      }),
    );
  }
  await writer.writeCentralDirectory(scaleProgress(reportProgress, CONTENT_END, 1));
  return missingFileCount;
}

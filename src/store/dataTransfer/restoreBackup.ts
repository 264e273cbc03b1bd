import { createSequentialWriter } from '@/domain/backup/files';
import { assertFreeSpace } from '@/domain/backup/limits';
import { createProgressCounter, type ReportProgress, scaleProgress } from '@/domain/backup/progress';
import type { BackupImage, ValidatedBackup } from '@/domain/backup/readBackupFile';
import { getMediaKeys } from '@/domain/records/getMediaKeys';
import type { Services } from '@/services/Services';
import { COLLECTION_NAMES, type CollectionName } from '@/types/collections';

import { invalidateMediaUris } from '../mediaRevisionStore';
import { getRecordDatabase } from '../records/RecordDatabase';
import { type BackupRecord, planRestore, type RestorePlan, restoreRecords } from '../records/restoreRecords';

export interface RestoreSummary {
  /** Only the collections that change. */
  changes: { collection: CollectionName; addedCount: number; updatedCount: number }[];
  unchangedCount: number;
  unreadableCount: number;
  imageCount: number;
  /** Images that are neither on this device nor in the backup. */
  unavailableImageCount: number;
}

interface ImagePlan {
  images: BackupImage[];
  byteLength: number;
  unavailableCount: number;
}

const PLANNING_END = 0.05;

function listBackupRecords({ records }: ValidatedBackup): BackupRecord[] {
  return COLLECTION_NAMES.flatMap((collection) =>
    records[collection].map((record) => ({ collection, record })),
  );
}

/** Finds the files that the winning version of each record names and that this device lacks. */
async function planImages(
  services: Services,
  backup: ValidatedBackup,
  plan: RestorePlan,
  reportProgress: ReportProgress,
): Promise<ImagePlan> {
  const database = getRecordDatabase(services);
  const changedKeys = new Set(
    [...plan.added, ...plan.updated].map(({ collection, id }) => `${collection}:${id}`),
  );
  const backupRecords = listBackupRecords(backup);
  const addProgress = createProgressCounter(reportProgress, backupRecords.length);
  const imagePlan: ImagePlan = { images: [], byteLength: 0, unavailableCount: 0 };
  for (const { collection, record } of backupRecords) {
    const isChanged = changedKeys.has(`${collection}:${record.id}`);
    const winner = isChanged ? record : database.getEntry({ collection, id: record.id })?.record;
    for (const key of winner ? getMediaKeys(collection, winner) : []) {
      if ((await services.mediaStore.get(key)) !== null) continue;
      const image = backup.images.get(key);
      if (image) imagePlan.images.push(image);
      else imagePlan.unavailableCount += 1;
      imagePlan.byteLength += image?.byteLength ?? 0;
    }
    await addProgress(1);
  }
  assertFreeSpace(imagePlan.byteLength, await services.documents.getFreeBytes());
  return imagePlan;
}

async function writeImages(
  services: Services,
  { images, byteLength }: ImagePlan,
  reportProgress: ReportProgress,
) {
  const addProgress = createProgressCounter(reportProgress, byteLength);
  try {
    for (const image of images) {
      await services.documents.writeMediaFile(image.key, (sink) => {
        const writeChunk = createSequentialWriter(sink);
        return image.produceChunks(async (chunk) => {
          await writeChunk(chunk);
          await addProgress(chunk.length);
        });
      });
    }
  } finally {
    invalidateMediaUris(services);
  }
}

function createSummary(plan: RestorePlan, imagePlan: ImagePlan): RestoreSummary {
  const changes = COLLECTION_NAMES.map((collection) => ({
    collection,
    addedCount: plan.added.filter((entry) => entry.collection === collection).length,
    updatedCount: plan.updated.filter((entry) => entry.collection === collection).length,
  }));
  return {
    changes: changes.filter(({ addedCount, updatedCount }) => addedCount + updatedCount > 0),
    unchangedCount: plan.unchangedCount,
    unreadableCount: plan.unreadableCount,
    imageCount: imagePlan.images.length,
    unavailableImageCount: imagePlan.unavailableCount,
  };
}

/** Resolves to what `restoreBackup` would change, or rejects with `FreeLimitError`. Writes nothing. */
export async function previewRestore(
  services: Services,
  backup: ValidatedBackup,
  reportProgress: ReportProgress,
): Promise<RestoreSummary> {
  const plan = await planRestore(services, listBackupRecords(backup));
  return createSummary(plan, await planImages(services, backup, plan, reportProgress));
}

/**
 * Writes the records, then their missing images, so that an interruption leaves no file without a record.
 * Running it again completes an interrupted run.
 */
export async function restoreBackup(
  services: Services,
  backup: ValidatedBackup,
  reportProgress: ReportProgress,
): Promise<RestoreSummary> {
  const backupRecords = listBackupRecords(backup);
  const plan = await planRestore(services, backupRecords);
  const imagePlan = await planImages(services, backup, plan, scaleProgress(reportProgress, 0, PLANNING_END));

  const recordsEnd = imagePlan.images.length > 0 ? 0.3 : 1;
  const reportRecordProgress = scaleProgress(reportProgress, PLANNING_END, recordsEnd);
  const appliedPlan = await restoreRecords(services, backupRecords, (writtenCount, totalCount) =>
    reportRecordProgress(writtenCount / totalCount),
  );

  await writeImages(services, imagePlan, scaleProgress(reportProgress, recordsEnd, 1));
  return createSummary(appliedPlan, imagePlan);
}

import type { Backup, BackupRecords } from '@/domain/backup/backupFormat';
import { createSequentialWriter, type ExportFormat } from '@/domain/backup/files';
import type { ReportProgress } from '@/domain/backup/progress';
import { writeBackupArchive } from '@/domain/backup/writeBackupArchive';
import { writeBackupJson } from '@/domain/backup/writeBackupJson';
import { writeGearCsv } from '@/domain/backup/writeGearCsv';
import { getLocalDate } from '@/domain/time/timeZone';
import type { ExportFile } from '@/services/Documents';
import type { Services } from '@/services/Services';
import { COLLECTION_NAMES } from '@/types/collections';

import { loadRecords } from '../records/editRecords';
import { getRecordDatabase } from '../records/RecordDatabase';
import { countUnreadableRecords } from './countUnreadableRecords';

export interface ExportResult {
  file: ExportFile;
  /** Images that records name but that are not in the file. */
  missingImageCount: number;
  /** Stored records that failed validation, and so are not in the file. */
  unreadableCount: number;
}

const FILE_NAME_STEMS: Record<ExportFormat, string> = {
  zip: 'fieldstop-backup',
  json: 'fieldstop-export',
  csv: 'fieldstop-gear',
  pdf: 'fieldstop-report',
};

export function getExportFileName({ clock }: Services, format: ExportFormat): string {
  return `${FILE_NAME_STEMS[format]}-${getLocalDate(clock.now(), clock.getTimeZone())}.${format}`;
}

function getRecordState(services: Services) {
  return getRecordDatabase(services).store.getState();
}

/** Collections are immutable, so an edit during an export does not reach the snapshot. */
async function createSnapshot(services: Services): Promise<Backup> {
  await getRecordDatabase(services).load();
  const state = getRecordState(services);
  const records = Object.fromEntries(
    COLLECTION_NAMES.map((collection) => [collection, state[collection].items]),
  );
  return { exportedAt: services.clock.now(), records: records as BackupRecords };
}

export async function exportJson(services: Services, reportProgress: ReportProgress): Promise<ExportResult> {
  const backup = await createSnapshot(services);
  const file = await services.documents.writeExportFile(getExportFileName(services, 'json'), 'json', (sink) =>
    writeBackupJson(backup, createSequentialWriter(sink), reportProgress),
  );
  return { file, missingImageCount: 0, unreadableCount: countUnreadableRecords(getRecordState(services)) };
}

export async function exportArchive(
  services: Services,
  reportProgress: ReportProgress,
): Promise<ExportResult> {
  const { documents } = services;
  const backup = await createSnapshot(services);
  let missingImageCount = 0;
  const file = await documents.writeExportFile(getExportFileName(services, 'zip'), 'zip', async (sink) => {
    missingImageCount = await writeBackupArchive(backup, {
      sink,
      openMediaFile: (key) => documents.openMediaFile(key),
      // Read here, after the previous backup file was removed.
      freeBytes: await documents.getFreeBytes(),
      reportProgress,
    });
  });
  return { file, missingImageCount, unreadableCount: countUnreadableRecords(getRecordState(services)) };
}

export async function exportGearCsv(
  services: Services,
  reportProgress: ReportProgress,
): Promise<ExportResult> {
  const items = await loadRecords(services, 'gear');
  const file = await services.documents.writeExportFile(getExportFileName(services, 'csv'), 'csv', (sink) =>
    writeGearCsv(items, services.locale.decimalSeparator, createSequentialWriter(sink), reportProgress),
  );
  return { file, missingImageCount: 0, unreadableCount: getRecordState(services).gear.unreadableCount };
}

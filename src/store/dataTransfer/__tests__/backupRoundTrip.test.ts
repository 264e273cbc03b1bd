import fc from 'fast-check';

import type { BackupRecords } from '@/domain/backup/backupFormat';
import { listMediaKeys } from '@/domain/backup/listMediaKeys';
import { readBackupFile } from '@/domain/backup/readBackupFile';
import { COLLECTION_NAMES } from '@/types/collections';

import { createFakeServices, type FakeServices } from '../../../../dev/fakes/createFakeServices';
import { seedRecords } from '../../../../dev/seedRecords';
import { backupRecordsArbitrary, ignoreProgress } from '../../../../test/fixtures/backups';
import { grantPro } from '../../../../test/grantPro';
import { discardStores } from '../../defineStore';
import { deleteAllLocalData } from '../../deleteAllLocalData';
import { loadRecords } from '../../records/editRecords';
import { exportArchive, exportJson } from '../exportFiles';
import { restoreBackup } from '../restoreBackup';

const imageArbitrary = fc.uint8Array({ maxLength: 2000, size: 'max' });

async function createInstallation(records: BackupRecords, imageBytes: Uint8Array): Promise<FakeServices> {
  const services = createFakeServices();
  await grantPro(services);
  await seedRecords(services, records);
  for (const [index, key] of (await listMediaKeys(records, ignoreProgress)).entries()) {
    await services.documents.writeMediaFile(key, (sink) =>
      sink.writeRange(0, new Uint8Array([index, ...imageBytes])),
    );
  }
  return services;
}

/** Reads from storage, as after a restart. */
async function readStoredData(services: FakeServices) {
  discardStores(services);
  const collections = await Promise.all(COLLECTION_NAMES.map((name) => loadRecords(services, name)));
  return {
    records: collections.map((items) => new Map(items.map((record) => [record.id, record]))),
    images: new Map(services.mediaStore.urisByKey),
  };
}

async function exportAndValidate(services: FakeServices, exportFile: typeof exportJson) {
  const { file } = await exportFile(services, ignoreProgress);
  return readBackupFile(await services.documents.readFile(file.uri), ignoreProgress);
}

it('restores identical records and images after export and wipe', async () => {
  await fc.assert(
    fc.asyncProperty(backupRecordsArbitrary, imageArbitrary, async (records, imageBytes) => {
      const services = await createInstallation(records, imageBytes);
      const expected = await readStoredData(services);
      const backup = await exportAndValidate(services, exportArchive);
      await deleteAllLocalData(services);
      await restoreBackup(services, backup, ignoreProgress);
      expect(await readStoredData(services)).toEqual(expected);
    }),
    { numRuns: 30 },
  );
});

it('restores identical records from JSON', async () => {
  await fc.assert(
    fc.asyncProperty(backupRecordsArbitrary, async (records) => {
      const services = await createInstallation(records, new Uint8Array());
      const expected = await readStoredData(services);
      const backup = await exportAndValidate(services, exportJson);
      await deleteAllLocalData(services);
      await restoreBackup(services, backup, ignoreProgress);
      expect((await readStoredData(services)).records).toEqual(expected.records);
    }),
    { numRuns: 30 },
  );
});

it('completes on a second run after the n-th storage write fails', async () => {
  await fc.assert(
    fc.asyncProperty(backupRecordsArbitrary, fc.nat(20), async (records, successfulWriteCount) => {
      const services = await createInstallation(records, new Uint8Array([1]));
      const expected = await readStoredData(services);
      const backup = await exportAndValidate(services, exportArchive);
      await deleteAllLocalData(services);
      services.storage.remainingWriteCount = successfulWriteCount;
      await Promise.allSettled([restoreBackup(services, backup, ignoreProgress)]);
      services.storage.remainingWriteCount = Infinity;
      await restoreBackup(services, backup, ignoreProgress);
      expect(await readStoredData(services)).toEqual(expected);
    }),
    { numRuns: 30 },
  );
});

it('completes on a second run after an interruption at any progress report', async () => {
  await fc.assert(
    fc.asyncProperty(backupRecordsArbitrary, fc.nat(50), async (records, interruptedReportIndex) => {
      const services = await createInstallation(records, new Uint8Array([1]));
      const expected = await readStoredData(services);
      const backup = await exportAndValidate(services, exportArchive);
      await deleteAllLocalData(services);
      let reportCount = 0;
      const interruptProgress = async () => {
        if (reportCount++ === interruptedReportIndex) throw new Error('Simulated interruption');
      };
      await Promise.allSettled([restoreBackup(services, backup, interruptProgress)]);
      discardStores(services);
      await restoreBackup(services, backup, ignoreProgress);
      expect(await readStoredData(services)).toEqual(expected);
    }),
    { numRuns: 30 },
  );
});

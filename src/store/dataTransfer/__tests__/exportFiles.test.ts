import { TaskCancelledError } from '@/domain/backup/progress';

import { createFakeServices, type FakeServices } from '../../../../dev/fakes/createFakeServices';
import { seedRecords } from '../../../../dev/seedRecords';
import { ignoreProgress } from '../../../../test/fixtures/backups';
import { createGearFixture } from '../../../../test/fixtures/records';
import { grantPro } from '../../../../test/grantPro';
import { discardStores } from '../../defineStore';
import { deleteRecords } from '../../records/deleteRecords';
import { exportArchive, exportGearCsv, exportJson } from '../exportFiles';
import { exportInsuranceReport } from '../exportInsuranceReport';

const tripod = createGearFixture({ photos: ['tripod.jpg'], receipts: ['absent.jpg'] });

const exportReport: typeof exportJson = (services, reportProgress) =>
  exportInsuranceReport(
    services,
    { items: [tripod], ownerName: 'Inês', reference: '', paperSize: 'letter' },
    reportProgress,
  );

const EXPORTS = [
  ['fieldstop-backup-2027-08-06.zip', exportArchive],
  ['fieldstop-export-2027-08-06.json', exportJson],
  ['fieldstop-gear-2027-08-06.csv', exportGearCsv],
  ['fieldstop-report-2027-08-06.pdf', exportReport],
] as const;

let services: FakeServices;

beforeEach(async () => {
  services = createFakeServices();
  await seedRecords(services, { gear: [tripod] });
  services.mediaStore.urisByKey.set('tripod.jpg', 'data:image/jpeg;base64,AQID');
});

async function getExportedText(exportFile: typeof exportJson): Promise<string> {
  const { file } = await exportFile(services, ignoreProgress);
  return (await services.documents.readFile(file.uri)).getText();
}

it.each(EXPORTS)('creates %s', async (name, exportFile) => {
  await expect(exportFile(services, ignoreProgress)).resolves.toMatchObject({ file: { name } });
});

it.each(EXPORTS)('leaves no %s after a cancellation at the last step', async (_, exportFile) => {
  const cancelAtEnd = async (fraction: number) => {
    if (fraction === 1) throw new TaskCancelledError();
  };
  await expect(exportFile(services, cancelAtEnd)).rejects.toBeInstanceOf(TaskCancelledError);
  expect(services.documents.temporaryFiles.size).toBe(0);
});

it.each(EXPORTS.slice(0, 2))('keeps the purchase token out of %s', async (_, exportFile) => {
  await grantPro(services);
  expect(await getExportedText(exportFile)).not.toContain(services.billing.getPurchase().purchaseToken);
});

it('leaves deleted records out', async () => {
  await deleteRecords(services, [{ collection: 'gear', id: tripod.id }]);
  expect(JSON.parse(await getExportedText(exportJson)).records.gear).toEqual([]);
});

it('counts the unreadable records that it left out', async () => {
  services.storage.values.set('record:sessions:corrupt', '{');
  discardStores(services);
  await expect(exportJson(services, ignoreProgress)).resolves.toMatchObject({ unreadableCount: 1 });
});

describe('exportInsuranceReport', () => {
  it('prints the resized images inline on the chosen paper', async () => {
    await exportReport(services, ignoreProgress);
    expect(services.printer.printJobs).toEqual([
      { paperSize: 'letter', html: expect.stringContaining('data:image/jpeg;base64,AQID') },
    ]);
  });

  it('counts absent and undecodable images', async () => {
    services.imageResizer.resizeError = new Error('Unsupported image format');
    await expect(exportReport(services, ignoreProgress)).resolves.toMatchObject({ missingImageCount: 2 });
  });
});

import type { Page } from '@playwright/test';

import type { MemoryFile } from '../../dev/fakes/MemoryFile';
import { createArchiveFile, createJsonFile } from '../fixtures/backups';
import {
  createBodyFixture,
  createGearFixture,
  createLensFixture,
  createPhotoFixture,
  createSessionFixture,
} from '../fixtures/records';
import { captureScreen } from './captureScreen';

const body = createBodyFixture({ serial: '3A004512', currentValue: 1400, photos: ['front.jpg'] });
const gear = [
  body,
  createLensFixture({
    brand: 'Sigma',
    model: '100-400mm f/5-6.3 DG DN OS Contemporary édition spéciale avec collier de pied',
    currentValue: 749.5,
  }),
  createBodyFixture({
    brand: 'ニコン',
    model: 'Z 8 ボディ',
    serial: '2004417',
    currency: 'JPY',
    currentValue: 480_000,
  }),
  createGearFixture(),
];

async function pressAndWait(page: Page, buttonName: string | RegExp, expectedText: string) {
  await page.getByRole('button', { name: buttonName }).click();
  await page.getByText(expectedText).first().waitFor();
}

async function chooseFile(page: Page, file: MemoryFile, expectedText: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  const buffer = Buffer.from(file.getBytes());
  await (
    await fileChooser
  ).setFiles({ name: 'fieldstop-backup-2027-08-05.zip', mimeType: 'application/zip', buffer });
  await page.getByText(expectedText).first().waitFor();
}

async function chooseFullBackup(page: Page) {
  const records = {
    gear: [{ ...body, updatedAt: body.updatedAt + 1 }, ...gear.slice(1)],
    sessions: [createSessionFixture(), createSessionFixture()],
    photos: [createPhotoFixture({ uri: 'cliffs.jpg' }), createPhotoFixture({ uri: 'absent.jpg' })],
  };
  await chooseFile(
    page,
    await createArchiveFile(records, { 'front.jpg': 'a', 'cliffs.jpg': 'b' }),
    'What will change',
  );
}

captureScreen('export', { path: '/export' });
captureScreen('export-running', {
  path: '/export/insurance',
  records: { gear },
  preferences: { ownerName: 'Inês Araújo' },
  prepare: ({ services }) => (services.printer.beforePrint = () => new Promise(() => {})),
  act: (page) => pressAndWait(page, /Create PDF/, 'Making your report'),
});
captureScreen('export-ready', {
  path: '/export',
  records: { gear },
  act: (page) => pressAndWait(page, 'Back up everything', 'Your backup is ready'),
});
captureScreen('export-failed', {
  path: '/export',
  sampleData: 'small',
  prepare: ({ services }) => (services.documents.freeBytes = 2000),
  act: (page) => pressAndWait(page, 'Back up everything', 'Couldn’t make the file'),
});

captureScreen('insurance', {
  path: '/export/insurance',
  records: { gear },
  preferences: { ownerName: 'Inês Araújo' },
});
captureScreen('insurance-empty', { path: '/export/insurance' });
captureScreen('insurance-invalid', {
  path: '/export/insurance',
  sampleData: 'small',
  act: (page) => pressAndWait(page, /Create PDF/, 'Enter the name on your policy.'),
});

const existingData = { path: '/restore', records: { gear: gear.slice(0, 2) } };

captureScreen('restore', { path: '/restore' });
captureScreen('restore-preview', { ...existingData, act: chooseFullBackup });
captureScreen('restore-done', {
  ...existingData,
  async act(page) {
    await chooseFullBackup(page);
    await pressAndWait(page, 'Restore backup', 'Backup restored');
  },
});
captureScreen('restore-interrupted', {
  ...existingData,
  prepare: ({ services }) => (services.documents.writeError = new Error('No space left on device')),
  async act(page) {
    await chooseFullBackup(page);
    await pressAndWait(page, 'Restore backup', 'The restore didn’t finish');
  },
});
captureScreen('restore-unchanged', {
  ...existingData,
  act: async (page) =>
    chooseFile(page, await createJsonFile({ gear: gear.slice(1, 2) }), 'Nothing to restore'),
});
captureScreen('restore-refused', {
  path: '/restore',
  async act(page) {
    const file = await createArchiveFile({ gear });
    file.byteLength = 500;
    await chooseFile(page, file, 'Can’t restore this file');
  },
});
captureScreen('restore-over-limit', {
  path: '/restore',
  async act(page) {
    await chooseFile(
      page,
      await createJsonFile({ gear: [...gear, createBodyFixture()] }),
      'Room for every camera',
    );
    await pressAndWait(page, 'Close', 'This backup needs Pro');
  },
});

import { readFileSync } from 'node:fs';
import path from 'node:path';

import { readBackupFile } from '@/domain/backup/readBackupFile';
import { COLLECTION_NAMES } from '@/types/collections';

import { createFakeServices, type FakeServices } from '../../../../dev/fakes/createFakeServices';
import { MemoryFile } from '../../../../dev/fakes/MemoryFile';
import { ignoreProgress } from '../../../../test/fixtures/backups';
import { getPreferencesStore } from '../../preferencesStore';
import { loadRecords } from '../../records/editRecords';
import { getRecordDatabase } from '../../records/RecordDatabase';
import { restoreBackup } from '../restoreBackup';

// Users have data in these formats. When a test here fails, add a conversion; never edit the fixtures.

function readFixture(name: string): MemoryFile {
  return new MemoryFile(readFileSync(path.join(__dirname, '../../../../test/fixtures/formats', name)));
}

const expectedRecords: object = JSON.parse(readFixture('export-v1.json').getText()).records;

async function loadAllRecords(services: FakeServices) {
  const entries = COLLECTION_NAMES.map(async (name) => [name, await loadRecords(services, name)]);
  return Object.fromEntries(await Promise.all(entries));
}

async function restoreFixture(name: string): Promise<FakeServices> {
  const services = createFakeServices();
  await restoreBackup(services, await readBackupFile(readFixture(name), ignoreProgress), ignoreProgress);
  return services;
}

function openVersion1Storage(): FakeServices {
  const services = createFakeServices();
  const values: Record<string, string> = JSON.parse(readFixture('storage-v1.json').getText());
  for (const [key, value] of Object.entries(values)) services.storage.values.set(key, value);
  return services;
}

it.each(['export-v1.json', 'backup-v1.zip'])('restores every record of %s', async (name) => {
  expect(await loadAllRecords(await restoreFixture(name))).toMatchObject(expectedRecords);
});

it('restores every image of backup-v1.zip', async () => {
  const { mediaStore } = await restoreFixture('backup-v1.zip');
  expect([...mediaStore.urisByKey.keys()]).toEqual(['body.jpg', 'receipt.jpg', 'photo.jpg', 'thumbnail.jpg']);
});

describe('storage-v1.json', () => {
  it('loads every record', async () => {
    expect(await loadAllRecords(openVersion1Storage())).toMatchObject(expectedRecords);
  });

  it('loads the tombstone', async () => {
    const database = getRecordDatabase(openVersion1Storage());
    await database.load();
    expect(database.getEntry({ collection: 'gear', id: 'deleted' })).toMatchObject({ record: null });
  });

  it('loads the preferences', async () => {
    const store = getPreferencesStore(openVersion1Storage());
    await store.getState().load();
    expect(store.getState().value).toMatchObject({
      theme: 'night',
      currency: 'USD',
      ownerName: 'Inês Araújo',
    });
  });
});

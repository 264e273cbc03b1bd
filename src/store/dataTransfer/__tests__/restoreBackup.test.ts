import { zipSync } from 'fflate';

import type { BackupRecords } from '@/domain/backup/backupFormat';
import { readBackupFile } from '@/domain/backup/readBackupFile';
import { FreeLimitError } from '@/domain/records/freeLimits';

import { createFakeServices, type FakeServices } from '../../../../dev/fakes/createFakeServices';
import { MemoryFile } from '../../../../dev/fakes/MemoryFile';
import { seedRecords } from '../../../../dev/seedRecords';
import { createArchiveFile, createJsonFile, ignoreProgress } from '../../../../test/fixtures/backups';
import {
  createBodyFixture,
  createGearFixture,
  createSessionFixture,
} from '../../../../test/fixtures/records';
import { grantPro } from '../../../../test/grantPro';
import { discardStores } from '../../defineStore';
import { applyPurchaseUpdate } from '../../entitlementStore';
import { deleteRecords } from '../../records/deleteRecords';
import { loadRecords } from '../../records/editRecords';
import { previewRestore, restoreBackup } from '../restoreBackup';

const tripod = createGearFixture({ photos: ['tripod.jpg'] });
const threeBodies = [createBodyFixture({ photos: ['tripod.jpg'] }), createBodyFixture(), createBodyFixture()];

let services: FakeServices;

beforeEach(() => {
  services = createFakeServices();
});

async function createValidatedBackup(records: Partial<BackupRecords>) {
  return readBackupFile(await createArchiveFile(records, { 'tripod.jpg': 'image' }), ignoreProgress);
}

async function restoreArchive(records: Partial<BackupRecords>) {
  return restoreBackup(services, await createValidatedBackup(records), ignoreProgress);
}

describe('previewRestore', () => {
  it('counts what would be added, updated and left alone', async () => {
    const [outdated, current] = [createGearFixture(), createGearFixture()];
    await seedRecords(services, { gear: [outdated, current] });
    const backup = await createValidatedBackup({
      gear: [tripod, { ...outdated, updatedAt: outdated.updatedAt + 1, receipts: ['absent.jpg'] }, current],
      sessions: [createSessionFixture()],
    });
    await expect(previewRestore(services, backup, ignoreProgress)).resolves.toEqual({
      changes: [
        { collection: 'gear', addedCount: 1, updatedCount: 1 },
        { collection: 'sessions', addedCount: 1, updatedCount: 0 },
      ],
      unchangedCount: 1,
      unreadableCount: 0,
      imageCount: 1,
      unavailableImageCount: 1,
    });
  });

  it('writes nothing', async () => {
    await previewRestore(services, await createValidatedBackup({ gear: [tripod] }), ignoreProgress);
    expect([services.storage.values.size, services.mediaStore.urisByKey.size]).toEqual([0, 0]);
  });
});

describe('restoreBackup', () => {
  it('changes nothing on a second run', async () => {
    await restoreArchive({ gear: [tripod] });
    await expect(restoreArchive({ gear: [tripod] })).resolves.toMatchObject({ changes: [], imageCount: 0 });
    expect(await loadRecords(services, 'gear')).toEqual([tripod]);
  });

  it('writes no file for a media key in an unknown field', async () => {
    const session = { ...createSessionFixture(), uri: '../outside.jpg', thumbnailKey: null };
    const archive = zipSync({
      'fieldstop.json': (await createJsonFile({ sessions: [session] })).getBytes(),
      'media/../outside.jpg': new Uint8Array([1]),
    });
    const backup = await readBackupFile(new MemoryFile(archive), ignoreProgress);
    await restoreBackup(services, backup, ignoreProgress);
    expect([...services.mediaStore.urisByKey.keys()]).toEqual([]);
  });

  it('keeps a later local edit', async () => {
    const edited = { ...tripod, notes: 'Edited', updatedAt: tripod.updatedAt + 1 };
    await seedRecords(services, { gear: [edited] });
    await restoreArchive({ gear: [tripod] });
    expect(await loadRecords(services, 'gear')).toEqual([edited]);
  });

  it('skips an image that a later local edit removed', async () => {
    await seedRecords(services, { gear: [{ ...tripod, photos: [], updatedAt: tripod.updatedAt + 1 }] });
    await restoreArchive({ gear: [tripod] });
    expect(services.mediaStore.urisByKey.size).toBe(0);
  });

  it('restores the missing image of an unchanged record', async () => {
    await seedRecords(services, { gear: [tripod] });
    await restoreArchive({ gear: [tripod] });
    expect((await services.documents.openMediaFile('tripod.jpg'))?.getText()).toBe('image');
  });

  it('brings back a deleted record with an updatedAt after its deletion', async () => {
    await seedRecords(services, { gear: [tripod] });
    await deleteRecords(services, [{ collection: 'gear', id: tripod.id }]);
    await restoreArchive({ gear: [tripod] });
    expect(await loadRecords(services, 'gear')).toEqual([{ ...tripod, updatedAt: services.clock.now() + 1 }]);
  });

  it('keeps the image of a record that is restored before its deletion is finalised', async () => {
    await restoreArchive({ gear: [tripod] });
    const deletion = await deleteRecords(services, [{ collection: 'gear', id: tripod.id }]);
    await restoreArchive({ gear: [tripod] });
    await deletion.finalize();
    expect(await services.mediaStore.get('tripod.jpg')).not.toBeNull();
  });

  it('writes nothing over the free limit', async () => {
    await expect(restoreArchive({ gear: threeBodies })).rejects.toBeInstanceOf(FreeLimitError);
    expect([services.storage.values.size, services.mediaStore.urisByKey.size]).toEqual([0, 0]);
  });

  it('exceeds the free limit on a device that once had Pro', async () => {
    await grantPro(services);
    await applyPurchaseUpdate(services, { status: 'refunded' });
    await restoreArchive({ gear: threeBodies });
    expect(await loadRecords(services, 'gear')).toHaveLength(3);
  });

  it('writes nothing when the images do not fit the free space', async () => {
    services.documents.freeBytes = 1;
    await expect(restoreArchive({ gear: [tripod] })).rejects.toMatchObject({
      userMessage: { key: 'dataTransfer.error.noSpace' },
    });
    expect(services.storage.values.size).toBe(0);
  });

  it.each([0, 1, 2])('loses no existing record when write %d fails', async (successfulWriteCount) => {
    const existingItems = [createGearFixture(), createGearFixture(), createGearFixture()];
    await seedRecords(services, { gear: existingItems });
    services.storage.remainingWriteCount = successfulWriteCount;
    const laterItems = existingItems.map((item) => ({ ...item, updatedAt: item.updatedAt + 1 }));
    await expect(restoreArchive({ gear: laterItems })).rejects.toThrow('Simulated write failure');
    discardStores(services);
    expect(await loadRecords(services, 'gear')).toEqual([
      ...laterItems.slice(0, successfulWriteCount),
      ...existingItems.slice(successfulWriteCount),
    ]);
  });
});

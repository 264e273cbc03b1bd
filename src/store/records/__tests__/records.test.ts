import { FreeLimitError } from '@/domain/records/freeLimits';
import { DAY_MS } from '@/domain/time/durations';

import { createFakeServices } from '../../../../dev/fakes/createFakeServices';
import { seedRecords } from '../../../../dev/seedRecords';
import {
  createBodyFixture,
  createLensFixture,
  createRequestFixture,
  createSheetFixture,
} from '../../../../test/fixtures/records';
import { grantPro } from '../../../../test/grantPro';
import { discardStores } from '../../defineStore';
import { applyPurchaseUpdate } from '../../entitlementStore';
import { updateSyncSettings } from '../../sync/syncSettingsStore';
import { deleteRecords, removeExpiredMedia } from '../deleteRecords';
import { addRecord, addRecords, loadRecords, updateRecord } from '../editRecords';
import { getRecordDatabase } from '../RecordDatabase';

const BODY_KEY = 'record:gear:body';
const BODY_REFERENCE = { collection: 'gear', id: 'body' } as const;

async function createInstallation(bodyFields: object = {}) {
  const services = createFakeServices();
  await addRecord(services, 'gear', createBodyFixture({ id: 'body', ...bodyFields }));
  return services;
}

describe('storage', () => {
  it('writes one key for a save', async () => {
    expect((await createInstallation()).storage.writtenKeys).toEqual([BODY_KEY]);
  });

  it('publishes nothing when the write fails', async () => {
    const services = await createInstallation();
    services.storage.remainingWriteCount = 0;
    await expect(updateRecord(services, 'gear', 'body', { model: 'X-H2' })).rejects.toThrow('write failure');
    expect(await loadRecords(services, 'gear')).toMatchObject([{ model: 'X-T5' }]);
  });

  it('refuses an invalid record, naming the field', async () => {
    await expect(createInstallation({ purchasePrice: -1 })).rejects.toThrow('purchasePrice');
  });

  it('increases updatedAt when the clock was set back', async () => {
    const services = await createInstallation();
    const previousUpdatedAt = services.clock.now();
    services.clock.advance(-DAY_MS);
    expect((await updateRecord(services, 'gear', 'body', {})).updatedAt).toBe(previousUpdatedAt + 1);
  });

  it('keeps an unknown field through a restart and an edit', async () => {
    const services = await createInstallation({ shutterCount: 5120 });
    discardStores(services);
    expect(await updateRecord(services, 'gear', 'body', { notes: 'Edited' })).toMatchObject({
      shutterCount: 5120,
    });
  });

  it.each(['{"schemaVersion":1,', '{"schemaVersion":2,"updatedAt":1,"record":null,"syncScope":null}'])(
    'reports the unreadable value %s and does not overwrite it',
    async (text) => {
      const services = createFakeServices();
      services.storage.values.set(BODY_KEY, text);
      await expect(addRecord(services, 'gear', createBodyFixture({ id: 'body' }))).rejects.toThrow(
        'already has id',
      );
      expect(getRecordDatabase(services).store.getState().gear.unreadableCount).toBe(1);
      expect(services.storage.values.get(BODY_KEY)).toBe(text);
    },
  );

  it('loads a collection again after a failed read', async () => {
    const services = await createInstallation();
    discardStores(services);
    services.storage.shouldFailReads = true;
    await expect(loadRecords(services, 'gear')).rejects.toThrow('read failure');
    services.storage.shouldFailReads = false;
    expect(await loadRecords(services, 'gear')).toHaveLength(1);
  });
});

describe('free limits', () => {
  it('admits one of two concurrent adds to the last slot', async () => {
    const services = await createInstallation();
    const results = await Promise.allSettled(
      [1, 2].map(() => addRecord(services, 'gear', createBodyFixture())),
    );
    expect(results).toMatchObject([{ status: 'fulfilled' }, { reason: expect.any(FreeLimitError) }]);
  });

  it('counts each kind separately', async () => {
    const services = await createInstallation();
    await addRecord(services, 'gear', createBodyFixture());
    await expect(addRecord(services, 'gear', createLensFixture())).resolves.toMatchObject({ kind: 'lens' });
  });

  it('writes none of several records when one exceeds its limit', async () => {
    const services = createFakeServices();
    await seedRecords(services, { sheets: [createSheetFixture(), createSheetFixture()] });
    const newRecords = [
      { collection: 'requests', draft: createRequestFixture() },
      { collection: 'sheets', draft: createSheetFixture() },
    ] as const;
    await expect(addRecords(services, newRecords)).rejects.toThrow(FreeLimitError);
    expect(await loadRecords(services, 'requests')).toEqual([]);
  });

  it('frees the slot of a deleted record, and exempts its undo', async () => {
    const services = await createInstallation();
    await addRecord(services, 'gear', createBodyFixture());
    const deletion = await deleteRecords(services, [BODY_REFERENCE]);
    await addRecord(services, 'gear', createBodyFixture());
    await deletion.undo();
    expect(await loadRecords(services, 'gear')).toHaveLength(3);
  });

  it('allows edits but no adds above the limit after a refund', async () => {
    const services = await createInstallation();
    await grantPro(services);
    await Promise.all([1, 2].map(() => addRecord(services, 'gear', createBodyFixture())));
    await applyPurchaseUpdate(services, { status: 'refunded' });
    await expect(updateRecord(services, 'gear', 'body', { notes: 'Edited' })).resolves.toMatchObject({
      notes: 'Edited',
    });
    await expect(addRecord(services, 'gear', createBodyFixture())).rejects.toThrow(FreeLimitError);
  });
});

describe('image files', () => {
  async function deleteBodyWithPhoto() {
    const services = await createInstallation({ photos: ['photo.jpg'] });
    services.mediaStore.urisByKey.set('photo.jpg', 'file:///photo.jpg');
    const deletion = await deleteRecords(services, [BODY_REFERENCE]);
    return { services, deletion, hasFile: () => services.mediaStore.urisByKey.has('photo.jpg') };
  }

  it('removes a file when the deletion is finalised', async () => {
    const { deletion, hasFile } = await deleteBodyWithPhoto();
    expect(hasFile()).toBe(true);
    await deletion.finalize();
    expect(hasFile()).toBe(false);
  });

  it('keeps the file of a record that came back before finalize', async () => {
    const { deletion, hasFile } = await deleteBodyWithPhoto();
    await deletion.undo();
    await deletion.finalize();
    expect(hasFile()).toBe(true);
  });

  it.each([
    [0, true],
    [2, false],
  ])('%i days after an interrupted deletion, the file exists: %s', async (dayCount, expected) => {
    const { services, hasFile } = await deleteBodyWithPhoto();
    discardStores(services);
    services.clock.advance(dayCount * DAY_MS);
    await removeExpiredMedia(services, 'gear');
    expect(hasFile()).toBe(expected);
  });

  it('keeps the file of an old deletion until a later sync could have delivered an Undo', async () => {
    const { services, hasFile } = await deleteBodyWithPhoto();
    await updateSyncSettings(services, { mode: 'on', lastSyncedAt: services.clock.now() });
    services.clock.advance(2 * DAY_MS);
    await removeExpiredMedia(services, 'gear');
    expect(hasFile()).toBe(true);
  });
});

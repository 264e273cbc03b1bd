import { deleteAllLocalData } from '@/store/deleteAllLocalData';
import { loadRecords } from '@/store/records/editRecords';
import { resetSync } from '@/store/sync/resetSync';
import { COLLECTION_NAMES } from '@/types/collections';

import { seedRecords } from '../../dev/seedRecords';
import * as fixtures from '../fixtures/records';
import {
  countRecordDocuments,
  createPurchaseToken,
  makeRecheckDue,
  setStoreStatus,
} from './support/adminAccess';
import { closeConnections } from './support/closeConnections';
import { createSyncedDevice, syncInOrder, TestDevice } from './support/TestDevice';

let purchaseToken: string;
let device: TestDevice;

beforeEach(async () => {
  purchaseToken = createPurchaseToken();
  device = new TestDevice();
  await device.restorePurchase(purchaseToken);
  await device.addGear('tripod', 'carbon');
  await device.turnOnSync();
});

afterAll(closeConnections);

it('gives a reinstall the records of every collection', async () => {
  await seedRecords(device.services, {
    maintenance: [fixtures.createMaintenanceFixture({ gearId: 'tripod' })],
    requests: [fixtures.createRequestFixture()],
    sheets: [fixtures.createSheetFixture()],
    photos: [fixtures.createPhotoFixture()],
    sessions: [fixtures.createSessionFixture({ title: 'Þórsmörk 🌄' })],
    locations: [fixtures.createLocationFixture()],
    reminders: [fixtures.createReminderFixture()],
  });
  await device.sync();

  const reinstall = await createSyncedDevice(purchaseToken);

  for (const collection of COLLECTION_NAMES) {
    expect(await loadRecords(reinstall.services, collection)).toEqual(
      await loadRecords(device.services, collection),
    );
  }
});

it('merges the records that two devices had before sync was on', async () => {
  const other = new TestDevice();
  await other.addGear('bag', 'canvas');
  await other.restorePurchase(purchaseToken);

  await other.turnOnSync();
  await device.sync();

  const expectedNotesById = { tripod: 'carbon', bag: 'canvas' };
  expect([await device.getNotesById(), await other.getNotesById()]).toEqual([
    expectedNotesById,
    expectedNotesById,
  ]);
});

it('makes one request for an idle sync after a restart', async () => {
  await device.restart();
  device.requestNames = [];

  await device.sync();

  expect(device.requestNames).toEqual(['pull']);
});

it('signs in again when the session is gone', async () => {
  await (await device.services.syncBackend.loadClient()).signOut();
  await device.editGear('tripod', 'aluminium');

  await device.sync();

  expect(await (await createSyncedDevice(purchaseToken)).getNotesById()).toEqual({ tripod: 'aluminium' });
});

it('presents the purchase again when its recheck is due', async () => {
  await makeRecheckDue(await device.getUid());
  await device.editGear('tripod', 'aluminium');
  device.requestNames = [];

  await device.sync();

  expect(device.requestNames).toEqual(['push', 'activate', 'push', 'pull']);
});

it('queues changes but still pulls once a recheck finds a refund', async () => {
  const other = await createSyncedDevice(purchaseToken);
  await other.addGear('bag', 'canvas');
  await other.sync();
  await setStoreStatus(purchaseToken, 'revoked');
  await makeRecheckDue(await device.getUid());
  await device.editGear('tripod', 'aluminium');

  await device.sync();

  expect(device.status).toMatchObject({ pauseCause: 'purchaseRevoked', pendingCount: 1 });
  expect(await device.getNotesById()).toEqual({ tripod: 'aluminium', bag: 'canvas' });
});

it("uploads nothing to another buyer's data when the device's purchase changes", async () => {
  const otherToken = createPurchaseToken();
  await device.restorePurchase(otherToken);

  await device.sync();

  expect(await device.getSettings()).toMatchObject({ mode: 'off', stopReason: 'purchaseChanged' });
  expect(await (await createSyncedDevice(otherToken)).getNotesById()).toEqual({});
});

describe('after Delete cloud copy on another device', () => {
  let other: TestDevice;

  beforeEach(async () => {
    other = await createSyncedDevice(purchaseToken);
    await other.engine.deleteCloudCopy();
    await device.editGear('tripod', 'aluminium');
    await device.sync();
  });

  it('sync is off and the server stays empty', async () => {
    expect(await device.getSettings()).toMatchObject({ mode: 'off', stopReason: 'cloudDeleted' });
    expect(await countRecordDocuments(await device.getUid())).toBe(0);
  });

  it('both devices keep their records', async () => {
    expect([await device.getNotesById(), await other.getNotesById()]).toEqual([
      { tripod: 'aluminium' },
      { tripod: 'carbon' },
    ]);
  });

  it('turning sync on uploads even unchanged records again', async () => {
    await other.turnOnSync();

    expect(await (await createSyncedDevice(purchaseToken)).getNotesById()).toEqual({ tripod: 'carbon' });
  });
});

it('empties no other device after Delete all data, even once sync is on again', async () => {
  const other = await createSyncedDevice(purchaseToken);
  await resetSync(other.services);
  await deleteAllLocalData(other.services);

  await other.turnOnSync();
  await syncInOrder(device, other);

  expect([await device.getNotesById(), await other.getNotesById()]).toEqual([
    { tripod: 'carbon' },
    { tripod: 'carbon' },
  ]);
});

import { MAX_BATCH_COUNT, MAX_RECORD_BYTES } from '@/domain/sync/limits';

import { createFakeServices, type FakeServices } from '../../../../dev/fakes/createFakeServices';
import { seedRecords } from '../../../../dev/seedRecords';
import { createGearFixture } from '../../../../test/fixtures/records';
import { grantPro } from '../../../../test/grantPro';
import { deleteAllLocalData } from '../../deleteAllLocalData';
import { applyPurchaseUpdate } from '../../entitlementStore';
import { loadRecords } from '../../records/editRecords';
import { getRecordDatabase } from '../../records/RecordDatabase';
import { resetSync } from '../resetSync';
import { getSyncEngine } from '../SyncEngine';
import { loadSyncSettings } from '../syncSettingsStore';
import { getSyncStatusStore } from '../syncStatusStore';

let services: FakeServices;

function getStatus() {
  return getSyncStatusStore(services).getState();
}

async function turnOnAndRun(installation = services) {
  await grantPro(installation);
  await getSyncEngine(installation).turnOn();
  await getSyncEngine(installation).run();
}

async function uploadFromOtherDevice(gear = [createGearFixture()]) {
  const other = createFakeServices();
  other.syncBackend.server = services.syncBackend.server;
  await seedRecords(other, { gear });
  await turnOnAndRun(other);
}

/** Starts a run and resolves, once its first request is sent, to the function that lets the response arrive. */
function startBlockedRun(): Promise<() => void> {
  return new Promise((resolveOnRequest) => {
    services.syncBackend.onRequest = () => new Promise((release) => resolveOnRequest(release));
    void getSyncEngine(services).run();
  });
}

function createGearList(count: number) {
  return Array.from({ length: count }, () => createGearFixture());
}

beforeEach(() => {
  services = createFakeServices();
});

describe('while sync was never on', () => {
  it('a run does not load Firebase', async () => {
    await grantPro(services);

    await getSyncEngine(services).run();

    expect(services.syncBackend.isLoaded).toBe(false);
  });

  it('a reset does not load Firebase', async () => {
    await resetSync(services);

    expect(services.syncBackend.isLoaded).toBe(false);
  });
});

describe('a run', () => {
  it('reports its progress batch by batch', async () => {
    await uploadFromOtherDevice(createGearList(MAX_BATCH_COUNT + 1));
    await seedRecords(services, { gear: createGearList(MAX_BATCH_COUNT + 50) });
    const progressList: unknown[] = [];
    getSyncStatusStore(services).subscribe(({ progress }, previous) => {
      if (progress && progress !== previous.progress) progressList.push(Object.values(progress));
    });

    await turnOnAndRun();

    expect(progressList).toEqual([
      ['push', 0, 250],
      ['push', 200, 250],
      ['pull', 200, 451],
      ['pull', 400, 451],
    ]);
  });

  it('is shared by the calls made before it starts', async () => {
    await turnOnAndRun();

    await Promise.all([getSyncEngine(services).run(), getSyncEngine(services).run()]);

    expect(services.syncBackend.requestNames).toEqual(['activate', 'pull', 'pull']);
  });

  it('pushes the other records when one is too large', async () => {
    await seedRecords(services, {
      gear: [createGearFixture({ notes: 'x'.repeat(MAX_RECORD_BYTES) }), createGearFixture()],
    });

    await turnOnAndRun();

    expect(services.syncBackend.server.versions.size).toBe(1);
    expect(getStatus()).toMatchObject({ pauseCause: 'recordTooLarge', pendingCount: 1 });
  });

  it('keeps a record pending that the server rejected', async () => {
    services.syncBackend.server.counters.documentCount = Infinity;
    await seedRecords(services, { gear: [createGearFixture()] });

    await turnOnAndRun();

    expect(getStatus()).toMatchObject({ pauseCause: 'quotaExceeded', pendingCount: 1 });
  });

  it('keeps the cursor before a version from a newer build', async () => {
    const records = [{ collection: 'presets', id: 'new', updatedAt: 1, schemaVersion: 1, payload: '{}' }];
    jest
      .spyOn(services.syncBackend, 'pull')
      .mockResolvedValue({ records, tombstones: [], nextSince: 1, remainingCount: 0 });

    await turnOnAndRun();

    expect(getStatus().pauseCause).toBe('updateRequired');
    expect((await loadSyncSettings(services)).account?.since).toBe(0);
  });

  it('pulls a page again that it could not store', async () => {
    await turnOnAndRun();
    await uploadFromOtherDevice(createGearList(3));
    services.storage.remainingWriteCount = 1;
    await getSyncEngine(services).run();
    expect(getStatus().pauseCause).toBe('deviceError');

    services.storage.remainingWriteCount = Infinity;
    await getSyncEngine(services).run();

    expect(await loadRecords(services, 'gear')).toHaveLength(3);
  });

  it('keeps the files of a record that another device deleted, for its Undo', async () => {
    const item = createGearFixture({ photos: ['front.jpg'] });
    await seedRecords(services, { gear: [item] });
    await turnOnAndRun();
    const tombstone = { collection: 'gear', id: item.id, updatedAt: item.updatedAt + 1 } as const;
    services.syncBackend.server.push(
      { syncEpoch: 1, since: 0, records: [], tombstones: [tombstone] },
      services.clock.now(),
    );

    await getSyncEngine(services).run();

    expect(getRecordDatabase(services).getEntry(tombstone)).toMatchObject({
      record: null,
      retainedMediaKeys: ['front.jpg'],
    });
  });

  it('only pulls after a refund', async () => {
    await turnOnAndRun();
    await applyPurchaseUpdate(services, { status: 'refunded' });
    await seedRecords(services, { gear: [createGearFixture()] });

    await getSyncEngine(services).run();

    expect(services.syncBackend.requestNames).toEqual(['activate', 'pull', 'pull']);
    expect(getStatus()).toMatchObject({ pauseCause: 'notEntitled', pendingCount: 1 });
  });
});

describe('turning sync off', () => {
  it('stays off when the activation response arrives later', async () => {
    await grantPro(services);
    await getSyncEngine(services).turnOn();
    const release = await startBlockedRun();

    await getSyncEngine(services).turnOff();
    release();
    await getSyncEngine(services).run();

    expect(await loadSyncSettings(services)).toMatchObject({ mode: 'off', account: null });
  });

  it('and on again uploads nothing twice', async () => {
    await seedRecords(services, { gear: [createGearFixture()] });
    await turnOnAndRun();

    await getSyncEngine(services).turnOff();
    await turnOnAndRun();

    expect(services.syncBackend.requestNames).toEqual(['activate', 'push', 'pull', 'activate', 'pull']);
  });
});

describe('a reset', () => {
  it('signs out and clears the cursor', async () => {
    await turnOnAndRun();

    await resetSync(services);

    expect(services.syncBackend.signedInUid).toBeNull();
    expect(await loadSyncSettings(services)).toMatchObject({ mode: 'off', account: null });
  });

  it('keeps a pull in progress from bringing records back', async () => {
    await turnOnAndRun();
    await uploadFromOtherDevice();
    const release = await startBlockedRun();

    await resetSync(services);
    await deleteAllLocalData(services);
    release();
    await new Promise((resolve) => setImmediate(resolve));

    expect([...services.storage.values.keys()]).toEqual([]);
  });
});

describe('deleting the cloud copy', () => {
  beforeEach(async () => {
    await seedRecords(services, { gear: [createGearFixture()] });
    await turnOnAndRun();
  });

  it('signs in first when the session is gone', async () => {
    await services.syncBackend.signOut();

    await getSyncEngine(services).deleteCloudCopy();

    expect(services.syncBackend.server.versions.size).toBe(0);
  });

  it('leaves sync on when it fails', async () => {
    services.syncBackend.failure = 'unreachable';

    await expect(getSyncEngine(services).deleteCloudCopy()).rejects.toMatchObject({ code: 'unreachable' });

    expect((await loadSyncSettings(services)).mode).toBe('on');
  });
});

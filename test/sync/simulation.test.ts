import fc from 'fast-check';

import { compareVersions } from '@/domain/records/compareVersions';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time/durations';
import { getRecordDatabase } from '@/store/records/RecordDatabase';
import type { RecordVersion } from '@/types/collections';

import { createPurchaseToken } from './support/adminAccess';
import { closeConnections } from './support/closeConnections';
import {
  createSyncedDevice,
  dropRequest,
  dropResponse,
  forwardRequest,
  syncInOrder,
  type TestDevice,
} from './support/TestDevice';

const SIMULATION_TIMEOUT_MS = 600_000;
const RECORD_COUNT = 120;

/** The relative frequency of each operation. */
const OPERATION_WEIGHTS = {
  write: 28,
  delete: 8,
  sync: 5,
  dropRequest: 2,
  dropResponse: 3,
  restart: 1,
  crashInWrite: 1,
};

const operationArbitrary = fc.record({
  kind: fc.oneof(
    ...Object.entries(OPERATION_WEIGHTS).map(([kind, weight]) => ({ weight, arbitrary: fc.constant(kind) })),
  ),
  deviceIndex: fc.nat(2),
  recordIndex: fc.nat(RECORD_COUNT - 1),
  // Steps of 0 ms produce equal timestamps.
  elapsedMs: fc.nat(1),
});

afterAll(closeConnections);

/** Syncs run in the background, so they overlap with edits, restarts and the other devices' syncs. */
async function runSimulation(operationCount: number, clockOffsetsMs: number[]) {
  const purchaseToken = createPurchaseToken();
  const devices = await Promise.all(clockOffsetsMs.map(() => createSyncedDevice(purchaseToken)));
  const runningSyncs = new Map<TestDevice, Promise<void>>();
  const writes: RecordVersion[] = [];
  let time = Date.now();

  async function startSync(device: TestDevice, interceptor = forwardRequest) {
    await runningSyncs.get(device);
    runningSyncs.set(device, device.sync(interceptor));
  }

  /** Logs every version that a local change stores. */
  function logLocalWrites(device: TestDevice) {
    const database = getRecordDatabase(device.services);
    const write = database.write.bind(database);
    jest.spyOn(database, 'write').mockImplementation(async (entries) => {
      await write(entries);
      writes.push(...entries.filter(({ syncScope }) => syncScope === null));
    });
  }

  async function writeRecord(device: TestDevice, id: string, notes: string) {
    const database = getRecordDatabase(device.services);
    // Waits for a pulled page that is being stored, since it can add or delete this record.
    const entry = await database.runTransaction(['gear'], async () =>
      database.getEntry({ collection: 'gear', id }),
    );
    if (entry?.record) await device.editGear(id, notes);
    else await device.addGear(entry ? `${id}-${writes.length}` : id, notes);
  }

  devices.forEach(logLocalWrites);
  const operations = fc.sample(operationArbitrary, { numRuns: operationCount, unbiased: true });
  for (const [index, { kind, deviceIndex, recordIndex, elapsedMs }] of operations.entries()) {
    const device = devices[deviceIndex] as TestDevice;
    time += elapsedMs;
    device.clock.time = time + (clockOffsetsMs[deviceIndex] ?? 0);
    if (kind === 'write') await writeRecord(device, `gear-${recordIndex}`, `operation ${index}`);
    if (kind === 'delete') await device.deleteGear(`gear-${recordIndex}`);
    if (kind === 'sync') await startSync(device);
    if (kind === 'dropRequest') await startSync(device, dropRequest);
    if (kind === 'dropResponse') await startSync(device, dropResponse);
    if (kind === 'crashInWrite') {
      await runningSyncs.get(device);
      device.storage.remainingWriteCount = recordIndex % 8;
      await device.sync();
    }
    if (kind === 'restart' || kind === 'crashInWrite') {
      await device.restart();
      logLocalWrites(device);
    }
  }

  await Promise.all(runningSyncs.values());
  await syncInOrder(...devices, ...devices);
  return { devices, writes };
}

function getWinningRecordsById(writes: readonly RecordVersion[]) {
  const winners = new Map([...writes].sort(compareVersions).map(({ id, record }) => [id, record]));
  return Object.fromEntries([...winners].filter(([, record]) => record));
}

it(
  'leaves the winning write of every record on 3 devices after 1,000 operations with faults',
  async () => {
    const { devices, writes } = await runSimulation(1000, [0, 0, -DAY_MS]);

    const expectedRecordsById = getWinningRecordsById(writes);
    expect(Object.keys(expectedRecordsById).length).toBeGreaterThan(RECORD_COUNT / 2);
    for (const device of devices) {
      expect(await device.getGearById()).toEqual(expectedRecordsById);
      expect(device.status).toMatchObject({ pauseCause: null, pendingCount: 0 });
    }
  },
  SIMULATION_TIMEOUT_MS,
);

it(
  'leaves identical data on 3 devices whose clocks are 4 minutes, an hour and a day ahead',
  async () => {
    const { devices } = await runSimulation(300, [4 * MINUTE_MS, HOUR_MS, DAY_MS]);

    const [firstRecords, ...otherRecords] = await Promise.all(devices.map((device) => device.getGearById()));
    expect(otherRecords).toEqual([firstRecords, firstRecords]);
  },
  SIMULATION_TIMEOUT_MS,
);

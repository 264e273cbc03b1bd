import { MINUTE_MS, SECOND_MS } from '@/domain/time/durations';

import { createFakeServices, type FakeServices } from '../../../../dev/fakes/createFakeServices';
import { createGearFixture } from '../../../../test/fixtures/records';
import { grantPro } from '../../../../test/grantPro';
import { addRecord } from '../../records/editRecords';
import { startSyncScheduler } from '../startSyncScheduler';
import { getSyncEngine } from '../SyncEngine';
import { getSyncStatusStore } from '../syncStatusStore';

let services: FakeServices;
let stopScheduler: () => void;

/** Advances the timers and resolves to the requests made since the previous call. */
async function collectRequests(durationMs: number) {
  await jest.advanceTimersByTimeAsync(durationMs);
  return services.syncBackend.requestNames.splice(0);
}

async function failOneRun() {
  services.syncBackend.failure = 'unreachable';
  services.appState.enterForeground();
  await collectRequests(0);
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  services = createFakeServices();
  await grantPro(services);
  await getSyncEngine(services).turnOn();
  stopScheduler = startSyncScheduler(services);
  await collectRequests(10 * SECOND_MS);
});

afterEach(() => {
  stopScheduler();
  jest.useRealTimers();
});

it('sends a burst of edits in one push', async () => {
  await addRecord(services, 'gear', createGearFixture());
  await addRecord(services, 'gear', createGearFixture());

  expect(await collectRequests(MINUTE_MS)).toEqual(['push', 'pull']);
});

it('pulls on foreground', async () => {
  services.appState.enterForeground();

  expect(await collectRequests(0)).toEqual(['pull']);
});

it('pulls every 5 minutes', async () => {
  expect(await collectRequests(10 * MINUTE_MS)).toEqual(['pull', 'pull']);
});

it('retries after 4, 8 and 16 seconds', async () => {
  await failOneRun();

  const requestCounts = [];
  for (const durationS of [3, 1, 7, 1, 15, 1])
    requestCounts.push((await collectRequests(durationS * SECOND_MS)).length);

  expect(requestCounts).toEqual([0, 1, 0, 1, 0, 1]);
});

it('counts an edit as queued without cutting the backoff short', async () => {
  await failOneRun();

  await addRecord(services, 'gear', createGearFixture());

  expect(await collectRequests(2 * SECOND_MS)).toEqual([]);
  expect(getSyncStatusStore(services).getState().pendingCount).toBe(1);
});

it('retries at once on reconnect', async () => {
  services.connectivity.setOnline(false);
  await failOneRun();

  services.connectivity.setOnline(true);

  expect(await collectRequests(0)).toEqual(['pull']);
});

it('syncs when a purchase is restored', async () => {
  await grantPro(services);

  expect(await collectRequests(0)).toEqual(['pull']);
});

it('makes no request after it is stopped', async () => {
  stopScheduler();

  await addRecord(services, 'gear', createGearFixture());
  services.appState.enterForeground();

  expect(await collectRequests(60 * MINUTE_MS)).toEqual([]);
});

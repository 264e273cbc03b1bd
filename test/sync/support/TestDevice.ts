import { randomUUID } from 'node:crypto';

import { deleteApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';

import { SyncError } from '@/domain/sync/SyncError';
import type { Services } from '@/services/Services';
import type { SyncClient } from '@/services/SyncBackend';
import { applyPurchaseUpdate } from '@/store/entitlementStore';
import { deleteRecords } from '@/store/records/deleteRecords';
import { addRecord, loadRecords, updateRecord } from '@/store/records/editRecords';
import { getSyncEngine } from '@/store/sync/SyncEngine';
import { loadSyncSettings } from '@/store/sync/syncSettingsStore';
import { getSyncStatusStore } from '@/store/sync/syncStatusStore';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { FakeClock } from '../../../dev/fakes/FakeClock';
import { FakeStorage } from '../../../dev/fakes/FakeStorage';
import { createGearFixture } from '../../fixtures/records';
import { connectInstallation } from './connectInstallation';

/** Stands between the engine and the real client; `send` performs the request. */
export type Interceptor = <Response>(
  name: keyof SyncClient,
  send: () => Promise<Response>,
) => Promise<Response>;

export const forwardRequest: Interceptor = (_, send) => send();

export const dropRequest: Interceptor = async (name) => {
  throw new SyncError('unreachable', `Simulated loss of the ${name} request`);
};

export const dropResponse: Interceptor = async (name, send) => {
  await send();
  throw new SyncError('unreachable', `Simulated loss of the ${name} response`);
};

/** One installation: the app's stores, engine and Firebase client over in-memory storage. */
export class TestDevice {
  readonly clock = new FakeClock(null, 'UTC');
  interceptor = forwardRequest;
  requestNames: (keyof SyncClient)[] = [];
  storage = new FakeStorage();
  private readonly secureStorage = new FakeStorage();
  private readonly appName = randomUUID();
  private readonly persistence = getReactNativePersistence(new FakeStorage());
  private connection = connectInstallation(this.appName, this.persistence);
  services = this.createServices();

  get engine() {
    return getSyncEngine(this.services);
  }

  get status() {
    return getSyncStatusStore(this.services).getState();
  }

  getSettings() {
    return loadSyncSettings(this.services);
  }

  async getUid(): Promise<string> {
    return (await this.getSettings()).account?.uid ?? '';
  }

  restorePurchase(purchaseToken: string) {
    return applyPurchaseUpdate(this.services, { status: 'purchased', purchaseToken });
  }

  async turnOnSync() {
    await this.engine.turnOn();
    await this.sync();
  }

  /** Syncs once, with `interceptor` applied to this run's requests. */
  async sync(interceptor = forwardRequest) {
    this.interceptor = interceptor;
    await this.engine.run();
    this.interceptor = forwardRequest;
  }

  /** Ends the process: only stored data remains, and code that is still running can no longer write. */
  async restart() {
    this.storage.remainingWriteCount = 0;
    this.storage = new FakeStorage(new Map(this.storage.values));
    await deleteApp(this.connection.app);
    this.connection = connectInstallation(this.appName, this.persistence);
    this.interceptor = forwardRequest;
    this.services = this.createServices();
  }

  addGear(id: string, notes = '') {
    return addRecord(this.services, 'gear', createGearFixture({ id, notes }));
  }

  editGear(id: string, notes: string) {
    return updateRecord(this.services, 'gear', id, { notes });
  }

  deleteGear(id: string) {
    return deleteRecords(this.services, [{ collection: 'gear', id }]);
  }

  async getGearById() {
    return Object.fromEntries((await loadRecords(this.services, 'gear')).map((item) => [item.id, item]));
  }

  async getNotesById() {
    return Object.fromEntries((await loadRecords(this.services, 'gear')).map(({ id, notes }) => [id, notes]));
  }

  private createServices(): Services {
    const { client } = this.connection;
    const intercept: Interceptor = (name, send) => {
      this.requestNames.push(name);
      return this.interceptor(name, send);
    };
    const interceptedClient: SyncClient = {
      activate: (purchaseToken) => intercept('activate', () => client.activate(purchaseToken)),
      push: (uid, request) => intercept('push', () => client.push(uid, request)),
      pull: (uid, request) => intercept('pull', () => client.pull(uid, request)),
      deleteCloudData: (uid) => intercept('deleteCloudData', () => client.deleteCloudData(uid)),
      signOut: client.signOut,
    };
    const { clock, storage, secureStorage } = this;
    const syncBackend = { isConfigured: true, loadClient: async () => interceptedClient };
    return { ...createFakeServices(), clock, storage, secureStorage, syncBackend };
  }
}

export async function createSyncedDevice(purchaseToken: string): Promise<TestDevice> {
  const device = new TestDevice();
  await device.restorePurchase(purchaseToken);
  await device.turnOnSync();
  return device;
}

/** Syncs each device in turn. */
export async function syncInOrder(...devices: TestDevice[]): Promise<void> {
  for (const device of devices) await device.sync();
}

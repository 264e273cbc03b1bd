import { hasSyncErrorCode, SyncError } from '@/domain/sync/SyncError';
import type { PauseCause } from '@/domain/sync/syncStatus';
import type { Services } from '@/services/Services';

import { createSerialQueue } from '../createSerialQueue';
import { defineStore } from '../defineStore';
import { loadPurchaseToken } from './activateAccount';
import { createAbortableClient, SyncAbortedError } from './createAbortableClient';
import { exchangeVersions } from './exchangeVersions';
import { DEFAULT_SYNC_SETTINGS, loadSyncSettings, updateSyncSettings } from './syncSettingsStore';
import { getSyncStatusStore, refreshPendingCount } from './syncStatusStore';

/** Runs one sync operation at a time. */
class SyncEngine {
  private readonly enqueue = createSerialQueue();
  private abortController = new AbortController();
  private queuedRun: Promise<void> | null = null;

  constructor(private readonly services: Services) {}

  /** Syncs once, if sync is on. A failure becomes the status store's `pauseCause`. */
  run(): Promise<void> {
    this.queuedRun ??= this.enqueue(async () => {
      this.queuedRun = null;
      const { signal } = this.abortController;
      const { mode } = await loadSyncSettings(this.services);
      if (mode === 'off' || !this.services.syncBackend.isConfigured) return;

      const statusStore = getSyncStatusStore(this.services);
      statusStore.setState({ isRunning: true });
      const pauseCause = await this.exchange(signal).catch((error: unknown) => this.getPauseCause(error));
      statusStore.setState({ isRunning: false, progress: null, pauseCause });
    });
    return this.queuedRun;
  }

  turnOn(): Promise<void> {
    return updateSyncSettings(this.services, { mode: 'activating', stopReason: null });
  }

  /** Keeps the session and the cursor, so that turning sync on again transfers only the changes. */
  async turnOff(): Promise<void> {
    await updateSyncSettings(this.services, { mode: 'off' });
    this.abortRun();
    await this.enqueue(async () => getSyncStatusStore(this.services).setState({ pauseCause: null }));
  }

  /** Deletes the server's copy and turns sync off. It changes no record on any device. */
  deleteCloudCopy(): Promise<void> {
    this.abortRun();
    return this.enqueue(async () => {
      const { account } = await loadSyncSettings(this.services);
      if (!account) return;
      const client = await this.services.syncBackend.loadClient();
      try {
        await client.deleteCloudData(account.uid);
      } catch (error) {
        if (!hasSyncErrorCode(error, ['signedOut'])) throw error;
        await client.activate(await loadPurchaseToken(this.services));
        await client.deleteCloudData(account.uid);
      }
      await updateSyncSettings(this.services, { ...DEFAULT_SYNC_SETTINGS, stopReason: 'cloudDeleted' });
    });
  }

  /** Turns sync off, signs out and clears the cursor. Afterwards no run in progress writes to storage. */
  async reset(): Promise<void> {
    const { syncBackend } = this.services;
    const { mode, account, stopReason } = await loadSyncSettings(this.services);
    // Firebase stays unloaded for a user who never turned sync on.
    if (mode === 'off' && !account && !stopReason) return;
    await this.turnOff();
    if (syncBackend.isConfigured) await (await syncBackend.loadClient()).signOut();
    await updateSyncSettings(this.services, DEFAULT_SYNC_SETTINGS);
  }

  private abortRun(): void {
    this.abortController.abort();
    this.abortController = new AbortController();
  }

  private getPauseCause(error: unknown): PauseCause | null {
    if (error instanceof SyncAbortedError) return null;
    if (error instanceof SyncError) return error.code;
    this.services.logError(error);
    return 'deviceError';
  }

  private async exchange(signal: AbortSignal): Promise<PauseCause | null> {
    const { services } = this;
    try {
      const client = createAbortableClient(await services.syncBackend.loadClient(), signal);
      const pauseCause = await exchangeVersions(services, client);
      if (!pauseCause) await updateSyncSettings(services, { lastSyncedAt: services.clock.now() });
      return pauseCause;
    } catch (error) {
      if (!hasSyncErrorCode(error, ['epochChanged'])) throw error;
      await updateSyncSettings(services, { mode: 'off', stopReason: 'cloudDeleted' });
      return null;
    } finally {
      await refreshPendingCount(services);
    }
  }
}

export const getSyncEngine = defineStore((services) => new SyncEngine(services));

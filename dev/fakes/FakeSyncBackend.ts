import { SyncError, type SyncErrorCode } from '@/domain/sync/SyncError';
import type { Clock } from '@/services/Clock';
import type { SyncBackend, SyncClient } from '@/services/SyncBackend';
import type { PullRequest, PushRequest } from '@/types/sync';

import { FakeSyncServer } from './FakeSyncServer';

type RequestName = Exclude<keyof SyncClient, 'signOut'>;

/** One installation's connection. Share `server` between two of them to simulate a second phone. */
export class FakeSyncBackend implements SyncBackend, SyncClient {
  isConfigured = true;
  isLoaded = false;
  signedInUid: string | null = null;
  /** Every request rejects with this code. */
  failure: SyncErrorCode | null = null;
  /** Runs before a request reaches the server; it can delay or fail the request. */
  onRequest: (name: RequestName) => Promise<void> | void = () => undefined;
  readonly requestNames: RequestName[] = [];

  constructor(
    private readonly clock: Clock,
    public server = new FakeSyncServer(),
  ) {}

  async loadClient() {
    this.isLoaded = true;
    return this;
  }

  async activate(purchaseToken: string) {
    await this.send('activate');
    this.signedInUid = `owner-of-${purchaseToken}`;
    return { uid: this.signedInUid, syncEpoch: this.server.syncEpoch };
  }

  async push(uid: string, request: PushRequest) {
    await this.send('push', uid);
    return this.server.push(request, this.clock.now());
  }

  async pull(uid: string, request: PullRequest) {
    await this.send('pull', uid);
    return this.server.pull(request);
  }

  async deleteCloudData(uid: string) {
    await this.send('deleteCloudData', uid);
    this.server.deleteData();
  }

  async signOut() {
    this.signedInUid = null;
  }

  private async send(name: RequestName, uid = this.signedInUid) {
    if (uid !== this.signedInUid) throw new SyncError('signedOut', `uid "${uid}" is not signed in`);
    this.requestNames.push(name);
    await this.onRequest(name);
    if (this.failure) throw new SyncError(this.failure, `Simulated failure of ${name}`);
  }
}

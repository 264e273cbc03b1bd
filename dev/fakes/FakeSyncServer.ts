import { createPullPage } from '@/domain/sync/createPullPage';
import { MAX_BATCH_COUNT } from '@/domain/sync/limits';
import { getVersionKey, planPush, type RevisedVersion, type UserCounters } from '@/domain/sync/planPush';
import { SyncError } from '@/domain/sync/SyncError';
import { validatePush } from '@/domain/sync/validatePush';
import { encodeVersion } from '@/domain/sync/versionEncoding';
import type { PullRequest, PushRequest } from '@/types/sync';

/** One user's cloud data in memory, under the rules of the real functions. */
export class FakeSyncServer {
  readonly versions = new Map<string, RevisedVersion>();
  counters: UserCounters = { revision: 0, documentCount: 0 };
  syncEpoch = 1;

  push(request: PushRequest, now: number) {
    this.assertCurrentEpoch(request);
    const { writes, counters, response } = planPush(validatePush(request), this.versions, this.counters, now);
    for (const version of writes) {
      // Reinsertion keeps the map in revision order.
      this.versions.delete(getVersionKey(version));
      this.versions.set(getVersionKey(version), version);
    }
    this.counters = counters;
    return response;
  }

  pull(request: PullRequest) {
    this.assertCurrentEpoch(request);
    const changes = [...this.versions.values()]
      .filter(({ revision }) => revision > request.since)
      .slice(0, MAX_BATCH_COUNT)
      .map((version) => ({ revision: version.revision, version: encodeVersion(version) }));
    return createPullPage(changes, this.counters.revision);
  }

  deleteData() {
    this.syncEpoch += 1;
    this.versions.clear();
    this.counters.documentCount = 0;
  }

  private assertCurrentEpoch({ syncEpoch }: PullRequest) {
    if (syncEpoch !== this.syncEpoch) {
      throw new SyncError('epochChanged', `syncEpoch must be ${this.syncEpoch}, got ${syncEpoch}`);
    }
  }
}

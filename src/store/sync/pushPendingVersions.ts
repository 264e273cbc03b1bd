import { createPushBatches } from '@/domain/sync/createPushBatches';
import { partitionVersions } from '@/domain/sync/versionEncoding';
import type { Services } from '@/services/Services';
import type { SyncClient } from '@/services/SyncBackend';
import type { Rejection } from '@/types/sync';

import { getPendingVersions, markSynced } from '../records/syncRecords';
import { getSyncScope, saveCursor, type SyncAccount } from './syncSettingsStore';
import { getSyncStatusStore } from './syncStatusStore';

/** Pushes every pending version. A rejected one stays pending; the result is the reason of the first, or null. */
export async function pushPendingVersions(
  services: Services,
  client: SyncClient,
  initialAccount: SyncAccount,
): Promise<Rejection['reason'] | null> {
  const syncScope = getSyncScope(initialAccount);
  const pendingVersions = await getPendingVersions(services, syncScope);
  let account = initialAccount;
  let rejectionReason: Rejection['reason'] | null = null;
  let completedCount = 0;

  for (const { versions, encodedVersions, oversizedCount } of createPushBatches(pendingVersions)) {
    if (oversizedCount > 0) rejectionReason ??= 'recordTooLarge';
    if (versions.length === 0) continue;
    getSyncStatusStore(services).setState({
      progress: { direction: 'push', completedCount, totalCount: pendingVersions.length },
    });

    const { uid, syncEpoch, since } = account;
    const { rejections, nextSince } = await client.push(uid, {
      syncEpoch,
      since,
      ...partitionVersions(encodedVersions),
    });
    const rejectedIndexes = new Set(rejections.map(({ index }) => index));
    await markSynced(
      services,
      versions.filter((_, index) => !rejectedIndexes.has(index)),
      syncScope,
    );
    account = await saveCursor(services, account, nextSince);
    rejectionReason ??= rejections[0]?.reason ?? null;
    completedCount += versions.length;
  }
  return rejectionReason;
}

import { DECODE_CHUNK_SIZE } from '@/domain/sync/limits';
import { SyncError } from '@/domain/sync/SyncError';
import { decodeVersion, type DecodeResult } from '@/domain/sync/versionEncoding';
import type { Services } from '@/services/Services';
import type { SyncClient } from '@/services/SyncBackend';
import type { EncodedVersion } from '@/types/sync';

import { applyRemoteVersions } from '../records/syncRecords';
import { getSyncScope, saveCursor, type SyncAccount } from './syncSettingsStore';
import { getSyncStatusStore } from './syncStatusStore';
import { yieldToEventLoop } from '@/domain/time/yieldToEventLoop';

/** Yields to the event loop between chunks, since a whole page takes longer than a frame. */
async function decodeVersions(encodedVersions: readonly EncodedVersion[]): Promise<DecodeResult[]> {
  const results: DecodeResult[] = [];
  for (let offset = 0; offset < encodedVersions.length; offset += DECODE_CHUNK_SIZE) {
    if (offset > 0) await yieldToEventLoop();
    results.push(...encodedVersions.slice(offset, offset + DECODE_CHUNK_SIZE).map(decodeVersion));
  }
  return results;
}

/** Pulls until no version remains. The cursor moves only after a page is stored, so a restart repeats that page. */
export async function pullRemoteVersions(
  services: Services,
  client: SyncClient,
  initialAccount: SyncAccount,
): Promise<void> {
  let account = initialAccount;
  let completedCount = 0;
  let remainingCount: number;

  do {
    const { uid, syncEpoch, since } = account;
    const page = await client.pull(uid, { syncEpoch, since });
    const results = await decodeVersions([...page.records, ...page.tombstones]);
    const versions = results.flatMap((result) => ('version' in result ? result.version : []));
    await applyRemoteVersions(services, versions, getSyncScope(account));

    // The server validated every version, so one that fails here is from a newer build. Skipping it would lose it.
    const problem = results.find((result) => 'problem' in result)?.problem;
    if (problem) throw new SyncError('updateRequired', `A pulled version is unreadable: ${problem.message}`);

    account = await saveCursor(services, account, page.nextSince);
    completedCount += versions.length;
    remainingCount = page.remainingCount;
    if (remainingCount > 0) {
      getSyncStatusStore(services).setState({
        progress: { direction: 'pull', completedCount, totalCount: completedCount + remainingCount },
      });
    }
  } while (remainingCount > 0);
}

import type { RecordReference } from '@/types/collections';
import type { PushResponse } from '@/types/sync';

import { compareVersions } from '../records/compareVersions';
import { MAX_DOCUMENT_COUNT } from './limits';
import { resolveConflict, type ServerVersion } from './resolveConflict';
import type { ValidatedPush } from './validatePush';

export interface UserCounters {
  /** The revision of the user's latest write. */
  revision: number;
  documentCount: number;
}

export interface RevisedVersion extends ServerVersion {
  revision: number;
}

interface PushPlan {
  writes: RevisedVersion[];
  counters: UserCounters;
  response: PushResponse;
}

export function getVersionKey({ collection, id }: RecordReference): string {
  return `${collection}:${id}`;
}

/**
 * Decides what the server writes for `push`. When a pushed version loses, the winner gets a new revision:
 * a device ignores pulled versions of its pending records, so it needs the winner delivered again.
 */
export function planPush(
  push: ValidatedPush,
  storedVersions: ReadonlyMap<string, ServerVersion>,
  counters: UserCounters,
  now: number,
): PushPlan {
  const writes = new Map<string, RevisedVersion>();
  const rejections = [...push.rejections];
  let { revision, documentCount } = counters;
  let isDeviceCurrent = push.since === revision;

  for (const { index, version } of push.items) {
    const key = getVersionKey(version);
    const stored = writes.get(key) ?? storedVersions.get(key);
    if (stored && compareVersions(version, stored) === 0) continue;
    if (!stored && documentCount >= MAX_DOCUMENT_COUNT) {
      const message = `A user can store at most ${MAX_DOCUMENT_COUNT} records and tombstones`;
      rejections.push({ index, reason: 'quotaExceeded', message });
      continue;
    }

    const winner = resolveConflict(version, stored, now);
    if (winner === stored || winner.updatedAt !== version.updatedAt) isDeviceCurrent = false;
    if (!stored) documentCount += 1;
    revision += 1;
    writes.set(key, { ...winner, revision });
  }

  return {
    writes: [...writes.values()],
    counters: { revision, documentCount },
    response: { rejections, nextSince: isDeviceCurrent ? revision : push.since },
  };
}

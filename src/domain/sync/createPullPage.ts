import type { EncodedVersion, PullResponse } from '@/types/sync';

import { MAX_BATCH_BYTES, MAX_BATCH_COUNT } from './limits';
import { getPayloadByteCount, partitionVersions } from './versionEncoding';

/** `changes` are the first `MAX_BATCH_COUNT` versions after the request's `since`, by ascending revision. */
export function createPullPage(
  changes: readonly { revision: number; version: EncodedVersion }[],
  latestRevision: number,
): PullResponse {
  const versions: EncodedVersion[] = [];
  let byteCount = 0;
  let lastRevision = latestRevision;
  for (const { revision, version } of changes) {
    byteCount += getPayloadByteCount(version);
    if (byteCount > MAX_BATCH_BYTES) break;
    versions.push(version);
    lastRevision = revision;
  }

  const isLastPage = versions.length === changes.length && changes.length < MAX_BATCH_COUNT;
  const nextSince = isLastPage ? latestRevision : lastRevision;
  return { ...partitionVersions(versions), nextSince, remainingCount: latestRevision - nextSince };
}

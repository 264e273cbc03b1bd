import type { RecordVersion } from '@/types/collections';
import type { EncodedVersion } from '@/types/sync';

import { MAX_BATCH_BYTES, MAX_BATCH_COUNT } from './limits';
import { encodeVersion, findSizeProblem, getPayloadByteCount } from './versionEncoding';

interface PushBatch {
  /** Records first, then tombstones, so that a rejection's `index` applies to both arrays. */
  versions: RecordVersion[];
  encodedVersions: EncodedVersion[];
  /** Records that were left out because the server would reject their size. */
  oversizedCount: number;
}

/** Splits `versions` into batches within the server's limits. Each batch is encoded on demand. */
export function* createPushBatches(versions: readonly RecordVersion[]): Generator<PushBatch> {
  const orderedVersions = [
    ...versions.filter(({ record }) => record),
    ...versions.filter(({ record }) => !record),
  ];
  let batch: PushBatch = { versions: [], encodedVersions: [], oversizedCount: 0 };
  let batchByteCount = 0;

  for (const version of orderedVersions) {
    const encodedVersion = encodeVersion(version);
    const byteCount = getPayloadByteCount(encodedVersion);
    if (findSizeProblem(byteCount)) {
      batch.oversizedCount += 1;
      continue;
    }
    if (batch.versions.length === MAX_BATCH_COUNT || batchByteCount + byteCount > MAX_BATCH_BYTES) {
      yield batch;
      batch = { versions: [], encodedVersions: [], oversizedCount: 0 };
      batchByteCount = 0;
    }
    batch.versions.push(version);
    batch.encodedVersions.push(encodedVersion);
    batchByteCount += byteCount;
  }
  if (versions.length > 0) yield batch;
}

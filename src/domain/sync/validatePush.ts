import type { RecordVersion } from '@/types/collections';
import {
  encodedRecordSchema,
  tombstoneSchema,
  type EncodedVersion,
  type PushRequest,
  type Rejection,
} from '@/types/sync';

import { MAX_BATCH_BYTES, MAX_BATCH_COUNT } from './limits';
import { SyncError } from './SyncError';
import {
  createInvalidResult,
  decodeVersion,
  findSizeProblem,
  getPayloadByteCount,
  type DecodeResult,
} from './versionEncoding';

export interface ValidatedPush {
  since: number;
  items: { index: number; version: RecordVersion }[];
  rejections: Rejection[];
}

/** Throws `invalidRequest` when the batch exceeds a limit. An invalid element becomes a rejection. */
export function validatePush({ since, records, tombstones }: PushRequest): ValidatedPush {
  const versionCount = records.length + tombstones.length;
  if (versionCount > MAX_BATCH_COUNT) {
    throw new SyncError(
      'invalidRequest',
      `records and tombstones must total at most ${MAX_BATCH_COUNT}, got ${versionCount}`,
    );
  }

  let batchByteCount = 0;
  function decodeElement(encoded: EncodedVersion | undefined): DecodeResult {
    if (!encoded) return createInvalidResult('element lacks a required field or has one of the wrong type');
    const byteCount = getPayloadByteCount(encoded);
    const problem = findSizeProblem(byteCount);
    if (problem) return { problem };
    batchByteCount += byteCount;
    if (batchByteCount > MAX_BATCH_BYTES) {
      throw new SyncError('invalidRequest', `payloads must total at most ${MAX_BATCH_BYTES} bytes`);
    }
    return decodeVersion(encoded);
  }

  const results = [
    ...records.map((element) => decodeElement(encodedRecordSchema.safeParse(element).data)),
    ...tombstones.map((element) => decodeElement(tombstoneSchema.safeParse(element).data)),
  ];
  return {
    since,
    items: results.flatMap((result, index) => ('version' in result ? [{ index, ...result }] : [])),
    rejections: results.flatMap((result, index) =>
      'problem' in result ? [{ index, ...result.problem }] : [],
    ),
  };
}

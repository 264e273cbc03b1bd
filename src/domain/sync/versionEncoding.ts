import { COLLECTION_NAMES, SCHEMA_VERSION, type RecordVersion } from '@/types/collections';
import { idSchema } from '@/types/common';
import type { EncodedRecord, EncodedVersion, Rejection, Tombstone } from '@/types/sync';

import { findRecordProblem } from '../records/findRecordProblem';
import { MAX_RECORD_BYTES, MAX_UPDATED_AT } from './limits';

type VersionProblem = Omit<Rejection, 'index'>;
export type DecodeResult = { version: RecordVersion } | { problem: VersionProblem };

export function encodeVersion({ collection, id, updatedAt, record }: RecordVersion): EncodedVersion {
  if (!record) return { collection, id, updatedAt };
  return { collection, id, updatedAt, schemaVersion: SCHEMA_VERSION, payload: JSON.stringify(record) };
}

export function isEncodedRecord(version: EncodedVersion): version is EncodedRecord {
  return 'payload' in version;
}

export function partitionVersions(versions: readonly EncodedVersion[]): {
  records: EncodedRecord[];
  tombstones: Tombstone[];
} {
  return {
    records: versions.filter(isEncodedRecord),
    tombstones: versions.filter((version) => !isEncodedRecord(version)),
  };
}

export function getPayloadByteCount(version: EncodedVersion): number {
  return isEncodedRecord(version) ? new TextEncoder().encode(version.payload).length : 0;
}

export function findSizeProblem(byteCount: number): VersionProblem | null {
  if (byteCount <= MAX_RECORD_BYTES) return null;
  return {
    reason: 'recordTooLarge',
    message: `payload must be at most ${MAX_RECORD_BYTES} bytes, got ${byteCount}`,
  };
}

export function createInvalidResult(message: string): DecodeResult {
  return { problem: { reason: 'invalidRecord', message } };
}

/** Validates `encoded` against the app's schemas. Unknown fields of the record survive. */
export function decodeVersion(encoded: EncodedVersion): DecodeResult {
  const { id, updatedAt } = encoded;
  const collection = COLLECTION_NAMES.find((name) => name === encoded.collection);
  if (!collection) return createInvalidResult(`collection must be one of ${COLLECTION_NAMES.join(', ')}`);
  if (!idSchema.safeParse(id).success) {
    return createInvalidResult('id must be 1 to 64 letters, digits, hyphens or underscores');
  }
  if (!Number.isInteger(updatedAt) || Math.abs(updatedAt) > MAX_UPDATED_AT) {
    return createInvalidResult(`updatedAt must be an integer of at most ${MAX_UPDATED_AT}, got ${updatedAt}`);
  }
  if (!isEncodedRecord(encoded)) return { version: { collection, id, updatedAt, record: null } };
  if (encoded.schemaVersion !== SCHEMA_VERSION) {
    return createInvalidResult(`schemaVersion must be ${SCHEMA_VERSION}, got ${encoded.schemaVersion}`);
  }

  let record: RecordVersion['record'];
  try {
    record = JSON.parse(encoded.payload);
  } catch {
    return createInvalidResult('payload must be JSON text');
  }
  const schemaProblem = findRecordProblem(collection, record);
  if (schemaProblem) return createInvalidResult(`payload does not match its schema at ${schemaProblem}`);
  if (record?.id !== id || record.updatedAt !== updatedAt) {
    return createInvalidResult('id and updatedAt must equal those in payload');
  }
  return { version: { collection, id, updatedAt, record } };
}

import { z } from 'zod/v3';

import { findRecordProblem } from '@/domain/records/findRecordProblem';
import { SCHEMA_VERSION, type RecordReference, type RecordVersion } from '@/types/collections';

import { parseStoredJson } from '../parseStoredJson';

/** Everything that one storage key holds, so that one write is a whole transaction. */
export interface StoredRecord extends RecordVersion {
  /** The sync scope that already has this version; null after a local change. */
  syncScope: string | null;
  /** Files of a deleted record, kept until the deletion can no longer be undone. */
  retainedMediaKeys?: string[];
}

const envelopeSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  updatedAt: z.number(),
  record: z.unknown(),
  syncScope: z.string().nullable(),
  retainedMediaKeys: z.array(z.string()).optional(),
});

export function getStorageKey({ collection, id }: RecordReference): string {
  return `record:${collection}:${id}`;
}

export function encodeStoredRecord({
  updatedAt,
  record,
  syncScope,
  retainedMediaKeys,
}: StoredRecord): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, updatedAt, record, syncScope, retainedMediaKeys });
}

/** Returns null when `text` is corrupt, invalid or of another schema version. */
export function decodeStoredRecord(
  { collection, id }: RecordReference,
  text: string | null,
): StoredRecord | null {
  const envelope = envelopeSchema.safeParse(parseStoredJson(text)).data;
  if (!envelope) return null;
  if (envelope.record !== null && findRecordProblem(collection, envelope.record) !== null) return null;

  const { updatedAt, syncScope, retainedMediaKeys } = envelope;
  const record = envelope.record as StoredRecord['record'];
  return { collection, id, updatedAt, record, syncScope, retainedMediaKeys };
}

import { z } from 'zod/v3';

import { COLLECTION_NAMES, COLLECTION_SCHEMAS, type CollectionName } from '@/types/collections';
import { timestampSchema } from '@/types/common';

import { type Backup, BACKUP_FORMAT_NAME, BACKUP_FORMAT_VERSION, type BackupRecords } from './backupFormat';
import type { ProduceChunks } from './files';
import { assertWithinSizeLimit, MAX_RECORD_LENGTH } from './limits';
import { createProgressCounter, type ReportProgress, scaleProgress } from './progress';
import { TransferError } from './TransferError';

const formatSchema = z.object({ format: z.literal(BACKUP_FORMAT_NAME) });
const newerVersionSchema = z.object({ formatVersion: z.number().gt(BACKUP_FORMAT_VERSION) });

const envelopeSchema = z.object({
  formatVersion: z.literal(BACKUP_FORMAT_VERSION),
  exportedAt: z.string().datetime({ offset: true }).transform(Date.parse).pipe(timestampSchema),
  records: z.record(
    z.enum(COLLECTION_NAMES as [CollectionName, ...CollectionName[]]),
    z.custom<unknown[]>(Array.isArray),
  ),
});

const DECODE_PROGRESS_SHARE = 0.2;
const MAX_QUOTED_LENGTH = 40;

/** `TextDecoder` removes a byte-order mark. */
async function decodeText(produceChunks: ProduceChunks, addProgress: (byteCount: number) => Promise<void>) {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const parts: string[] = [];
  await produceChunks((chunk) => {
    try {
      parts.push(decoder.decode(chunk, { stream: true }));
    } catch (cause) {
      throw new TransferError({ key: 'dataTransfer.error.notUtf8' }, { cause });
    }
    return addProgress(chunk.length);
  });
  return parts.join('');
}

function getSyntaxErrorCause(text: string): 'notBackup' | 'truncatedJson' | 'invalidJson' {
  if (!text.includes(`"${BACKUP_FORMAT_NAME}"`)) return 'notBackup';
  const hasUnclosedBrace = text.split('{').length > text.split('}').length;
  return hasUnclosedBrace ? 'truncatedJson' : 'invalidJson';
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new TransferError({ key: `dataTransfer.error.${getSyntaxErrorCause(text)}` }, { cause });
  }
}

/** Returns the path of the first invalid field of `input`, and its value as JSON. */
function describeIssue({ issues: [issue] }: z.ZodError, input: unknown): { field: string; value: string } {
  const path = issue?.path ?? [];
  const value = path.reduce((parent, key) => (parent as Record<string, unknown> | null)?.[key], input);
  return { field: path.join('.') || 'id', value: JSON.stringify(value)?.slice(0, MAX_QUOTED_LENGTH) ?? '—' };
}

function parseEnvelope(document: unknown): z.infer<typeof envelopeSchema> {
  if (!formatSchema.safeParse(document).success)
    throw new TransferError({ key: 'dataTransfer.error.notBackup' });
  if (newerVersionSchema.safeParse(document).success) {
    throw new TransferError({ key: 'dataTransfer.error.newerVersion' });
  }
  const result = envelopeSchema.safeParse(document);
  if (result.success) return result.data;
  throw new TransferError({
    key: 'dataTransfer.error.invalidField',
    params: describeIssue(result.error, document),
  });
}

async function validateCollection(
  collection: CollectionName,
  values: readonly unknown[],
  addProgress: (recordCount: number) => Promise<void>,
): Promise<void> {
  const ids = new Set<string>();
  for (const [index, value] of values.entries()) {
    const result = COLLECTION_SCHEMAS[collection].safeParse(value);
    const params = { collection, position: index + 1 };
    if (!result.success) {
      throw new TransferError({
        key: 'dataTransfer.error.invalidRecord',
        params: { ...params, ...describeIssue(result.error, value) },
      });
    }
    if (JSON.stringify(value).length > MAX_RECORD_LENGTH) {
      throw new TransferError({ key: 'dataTransfer.error.recordTooLarge', params });
    }
    if (ids.has(result.data.id)) throw new TransferError({ key: 'dataTransfer.error.duplicateId', params });
    ids.add(result.data.id);
    await addProgress(1);
  }
}

/** Reads and validates a JSON export. The records are the parsed input itself, so unknown fields survive. */
export async function readBackupJson(
  byteLength: number,
  produceChunks: ProduceChunks,
  reportProgress: ReportProgress,
): Promise<Backup> {
  assertWithinSizeLimit('records', byteLength);
  const text = await decodeText(
    produceChunks,
    createProgressCounter(scaleProgress(reportProgress, 0, DECODE_PROGRESS_SHARE), byteLength),
  );
  const { exportedAt, records } = parseEnvelope(parseJson(text));
  const collections = COLLECTION_NAMES.map((name) => [name, records[name] ?? []] as const);
  const addProgress = createProgressCounter(
    scaleProgress(reportProgress, DECODE_PROGRESS_SHARE, 1),
    collections.reduce((count, [, values]) => count + values.length, 0),
  );
  for (const [name, values] of collections) await validateCollection(name, values, addProgress);
  const validatedRecords: object = Object.fromEntries(collections);
  return { exportedAt, records: validatedRecords as BackupRecords };
}

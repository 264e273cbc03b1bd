import { z } from 'zod/v3';

import { COLLECTION_NAMES, COLLECTION_SCHEMAS, type CollectionName } from '@/types/collections';

import { type Backup, BACKUP_FORMAT_NAME, BACKUP_FORMAT_VERSION, type BackupRecords } from './backupFormat';
import type { ProduceChunks } from './files';
import { assertWithinSizeLimit } from './limits';
import { createProgressCounter, type ReportProgress, scaleProgress } from './progress';
import { TransferError } from './TransferError';

const headerSchema = z.object({
  format: z.literal(BACKUP_FORMAT_NAME),
  formatVersion: z.number().int().positive(),
});

const bodySchema = z.object({
  exportedAt: z.string().datetime({ offset: true }),
  records: z.record(
    z.enum(COLLECTION_NAMES as [CollectionName, ...CollectionName[]]),
    z.custom<unknown[]>(Array.isArray),
  ),
});

const DECODE_PROGRESS_SHARE = 0.2;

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

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    const isBackup = text.includes(`"${BACKUP_FORMAT_NAME}"`);
    throw new TransferError(
      { key: `dataTransfer.error.${isBackup ? 'invalidJson' : 'notBackup'}` },
      { cause },
    );
  }
}

function getInvalidField({ issues }: z.ZodError): string {
  return issues[0]?.path.join('.') ?? '';
}

function parseEnvelope(document: unknown): z.infer<typeof bodySchema> {
  const header = headerSchema.safeParse(document);
  if (!header.success) throw new TransferError({ key: 'dataTransfer.error.notBackup' });
  if (header.data.formatVersion > BACKUP_FORMAT_VERSION) {
    throw new TransferError({ key: 'dataTransfer.error.newerVersion' });
  }
  const body = bodySchema.safeParse(document);
  if (body.success) return body.data;
  throw new TransferError({
    key: 'dataTransfer.error.invalidField',
    params: { field: getInvalidField(body.error) },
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
      const field = getInvalidField(result.error) || 'id';
      throw new TransferError({ key: 'dataTransfer.error.invalidRecord', params: { ...params, field } });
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
  return { exportedAt: Date.parse(exportedAt), records: validatedRecords as BackupRecords };
}

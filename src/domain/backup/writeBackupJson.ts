import { COLLECTION_NAMES } from '@/types/collections';

import { type Backup, BACKUP_FORMAT_NAME, BACKUP_FORMAT_VERSION, countRecords } from './backupFormat';
import type { ConsumeChunk } from './files';
import { assertWithinSizeLimit } from './limits';
import { createProgressCounter, type ReportProgress, splitIntoBatches } from './progress';

/** Streams `backup` as UTF-8 JSON with one record per line. */
export async function writeBackupJson(
  { exportedAt, records }: Backup,
  consumeChunk: ConsumeChunk,
  reportProgress: ReportProgress,
): Promise<void> {
  const encoder = new TextEncoder();
  const addProgress = createProgressCounter(reportProgress, countRecords(records));
  let byteLength = 0;

  function writeText(text: string): Promise<void> {
    const chunk = encoder.encode(text);
    byteLength += chunk.length;
    assertWithinSizeLimit('records', byteLength);
    return consumeChunk(chunk);
  }

  await writeText(
    [
      '{',
      `  "format": "${BACKUP_FORMAT_NAME}",`,
      `  "formatVersion": ${BACKUP_FORMAT_VERSION},`,
      `  "exportedAt": "${new Date(exportedAt).toISOString()}",`,
      '  "records": {',
    ].join('\n'),
  );
  for (const [collectionIndex, collection] of COLLECTION_NAMES.entries()) {
    await writeText(`${collectionIndex > 0 ? ',' : ''}\n    "${collection}": [`);
    for (const [batchIndex, batch] of splitIntoBatches<object>(records[collection]).entries()) {
      const lines = batch.map((record) => `\n      ${JSON.stringify(record)}`);
      await writeText(`${batchIndex > 0 ? ',' : ''}${lines.join(',')}`);
      await addProgress(batch.length);
    }
    await writeText('\n    ]');
  }
  await writeText('\n  }\n}\n');
}

import { readFileSync } from 'node:fs';

import Papa from 'papaparse';
import { z } from 'zod/v3';

import { MOUNTS } from '@/domain/catalog/mounts';

export const TABLE_DIRECTORY = 'scripts/catalog/tables';

const MOUNT_BY_CODE = new Map<string, string>(Object.entries(MOUNTS));

export const optionalNumberCell = z.coerce.number().positive().optional();
export const booleanCell = z.enum(['true', 'false']).transform((text) => text === 'true');

/** Values separated by `|`. */
export const listCell = z
  .string()
  .optional()
  .transform((text) => text?.split('|') ?? []);

/** Keys of `MOUNTS`, or the names of mounts that have no key. */
export const mountsCell = listCell.transform((codes) => codes.map((code) => MOUNT_BY_CODE.get(code) ?? code));

/** Reads a CSV file with a header row. An empty cell is `undefined`. */
export function readTable<Schema extends z.ZodTypeAny>(
  filePath: string,
  rowSchema: Schema,
): z.infer<Schema>[] {
  const { data, errors } = Papa.parse(readFileSync(filePath, 'utf8'), {
    header: true,
    skipEmptyLines: true,
    transform: (text) => text.trim() || undefined,
  });
  const [firstError] = errors;
  if (firstError) throw new Error(`${filePath}, row ${firstError.row}: ${firstError.message}`);
  return z.array(rowSchema).parse(data);
}

import { dsvFormat } from 'd3-dsv';

import { t } from '@/i18n';
import type { GearItem } from '@/types/gear';

import type { ConsumeChunk } from './files';
import { createProgressCounter, type ReportProgress, splitIntoBatches } from './progress';
import { sortGearForExport } from './sortGearForExport';

const COLUMNS = [
  'kind',
  'brand',
  'model',
  'serial',
  'purchaseDate',
  'seller',
  'purchasePrice',
  'currentValue',
  'currency',
  'condition',
  'mount',
  'sensorFormat',
  'megapixels',
  'focalMinMm',
  'focalMaxMm',
  'maxAperture',
  'maxApertureTele',
  'stabilised',
  'notes',
] as const;

/** Excel reads a CSV file as UTF-8 only when it starts with a byte-order mark. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';

/**
 * Text that a spreadsheet would evaluate as a formula, or corrupt as a number: a serial number with a
 * leading zero, with 12 digits or more, or in the form 12E5.
 */
const UNSAFE_TEXT_PATTERN = /^(\s*[=+\-@]|[\t\r]|(0\d+|\d{12,}|\d+E\d+)$)/i;

type Column = (typeof COLUMNS)[number];

function getColumnLabel(column: Column): string {
  if (column === 'kind') return t('dataTransfer.csv.kind');
  return t(column === 'currency' ? 'common.currency' : `gear.field.${column}`);
}

/** A leading apostrophe makes a spreadsheet keep the cell as text. */
function escapeCell(text: string): string {
  return UNSAFE_TEXT_PATTERN.test(text) ? `'${text}` : text;
}

function formatCell(item: GearItem, column: Column, decimalSeparator: string): string {
  if (column === 'kind') return t(`dataTransfer.gear.kind.${item.kind}`);
  if (column === 'condition') return item.condition ? t(`gear.condition.${item.condition}`) : '';
  const value = item[column];
  if (typeof value === 'number') return String(value).replace('.', decimalSeparator);
  if (typeof value === 'boolean') return t(value ? 'common.yes' : 'common.no');
  return value ?? '';
}

/** Streams `items` as CSV. A decimal comma selects the semicolon delimiter, as spreadsheets expect. */
export async function writeGearCsv(
  items: readonly GearItem[],
  decimalSeparator: '.' | ',',
  consumeChunk: ConsumeChunk,
  reportProgress: ReportProgress,
): Promise<void> {
  const { formatRow } = dsvFormat(decimalSeparator === ',' ? ';' : ',');
  const formatLine = (cells: string[]) => formatRow(cells.map(escapeCell)) + LINE_END;
  const encoder = new TextEncoder();
  const header = COLUMNS.map(getColumnLabel);
  await consumeChunk(encoder.encode(BYTE_ORDER_MARK + formatLine(header)));

  const addProgress = createProgressCounter(reportProgress, items.length);
  for (const batch of splitIntoBatches(sortGearForExport(items))) {
    const rows = batch.map((item) => COLUMNS.map((column) => formatCell(item, column, decimalSeparator)));
    await consumeChunk(encoder.encode(rows.map(formatLine).join('')));
    await addProgress(batch.length);
  }
}

import { parse } from 'papaparse';

import type { GearItem } from '@/types/gear';

import { MemoryFile } from '../../../../dev/fakes/MemoryFile';
import { ignoreProgress } from '../../../../test/fixtures/backups';
import { createBodyFixture, createGearFixture, createLensFixture } from '../../../../test/fixtures/records';
import { createSequentialWriter } from '../files';
import { writeGearCsv } from '../writeGearCsv';

async function createCsvFile(items: GearItem[], decimalSeparator: '.' | ',' = '.'): Promise<MemoryFile> {
  const file = new MemoryFile();
  await writeGearCsv(items, decimalSeparator, createSequentialWriter(file), ignoreProgress);
  return file;
}

async function getCsvRows(items: GearItem[]): Promise<Record<string, string>[]> {
  const text = (await createCsvFile(items)).getText();
  return parse<Record<string, string>>(text, { header: true, skipEmptyLines: true, delimiter: ',' }).data;
}

it('writes the purchase details under labelled columns', async () => {
  const body = createBodyFixture({ serial: '3A004512', purchaseDate: '2025-03-14', purchasePrice: 1899.5 });
  expect(await getCsvRows([body])).toMatchObject([
    {
      Type: 'Camera body',
      'Serial number': '3A004512',
      'Purchase date': '2025-03-14',
      'Purchase price': '1899.5',
      Seller: '',
    },
  ]);
});

it('lists bodies, then lenses, then accessories', async () => {
  const rows = await getCsvRows([createGearFixture(), createLensFixture(), createBodyFixture()]);
  expect(rows.map((row) => row.Type)).toEqual(['Camera body', 'Lens', 'Accessory']);
});

it('writes one row per item across batches', async () => {
  expect(await getCsvRows(Array.from({ length: 60 }, () => createGearFixture()))).toHaveLength(60);
});

it('starts with a UTF-8 byte-order mark', async () => {
  expect([...(await createCsvFile([])).getBytes().subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

it('keeps quotes, delimiters, line breaks and Japanese in one cell', async () => {
  const notes = 'Écran 3", rayé;\n<b>三脚</b>';
  expect(await getCsvRows([createGearFixture({ notes })])).toMatchObject([{ Notes: notes }]);
});

it.each(['=1+1', '+1', '-1', '@SUM(A1)', ' =1+1', '=1+1\nsecond line'])('marks %j as text', async (model) => {
  expect(await getCsvRows([createGearFixture({ model })])).toMatchObject([{ Model: `'${model}` }]);
});

it.each(['0045120', '123456789012345678', '12E5'])('marks the serial number %s as text', async (serial) => {
  expect(await getCsvRows([createGearFixture({ serial })])).toMatchObject([
    { 'Serial number': `'${serial}` },
  ]);
});

it('uses semicolons with a decimal comma', async () => {
  const file = await createCsvFile([createGearFixture({ purchasePrice: 0.5, currentValue: 0 })], ',');
  expect(file.getText()).toContain(';0,5;0;EUR;');
});

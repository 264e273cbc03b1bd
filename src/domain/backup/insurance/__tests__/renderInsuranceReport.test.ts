import type { GearItem } from '@/types/gear';

import { ignoreProgress } from '../../../../../test/fixtures/backups';
import { createBodyFixture, createGearFixture } from '../../../../../test/fixtures/records';
import { getDefaultPaperSize } from '../paperSizes';
import { renderInsuranceReport } from '../renderInsuranceReport';
import { planReportImages } from '../reportImages';

type Report = Parameters<typeof renderInsuranceReport>[0];

function renderReport(items: GearItem[], overrides: Partial<Report> = {}): Promise<string> {
  const report: Report = {
    items,
    ownerName: 'Inês Araújo',
    reference: '',
    paperSize: 'a4',
    date: '2027-08-06',
    languageTag: 'en-GB',
    base64ImagesByKey: new Map(),
    ...overrides,
  };
  return renderInsuranceReport(report, ignoreProgress);
}

async function getReportText(items: GearItem[], overrides?: Partial<Report>): Promise<string> {
  return (await renderReport(items, overrides)).replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' ');
}

describe('renderInsuranceReport', () => {
  it('states the owner, the reference and the date', async () => {
    expect(await getReportText([createGearFixture()], { reference: 'PSP 4471/27' })).toContain(
      'Owner Inês Araújo Claim or police reference PSP 4471/27 Date 6 Aug 2027',
    );
  });

  it('omits an empty reference', async () => {
    expect(await getReportText([createGearFixture()])).not.toContain('reference');
  });

  it('lists the purchase details of an item', async () => {
    const body = createBodyFixture({
      serial: '3A004512',
      purchaseDate: '2025-03-14',
      seller: 'Foto Lumière',
      purchasePrice: 1899.5,
      currentValue: 1400,
    });
    expect(await getReportText([body])).toContain(
      'Serial number 3A004512 Purchase date 14 Mar 2025 Seller Foto Lumière Purchase price €1,899.50 Current value €1,400',
    );
  });

  it('marks a missing serial number', async () => {
    expect(await getReportText([createGearFixture({ serial: ' ' })])).toContain('Serial number Not recorded');
  });

  it('totals each currency separately', async () => {
    const text = await getReportText([
      createGearFixture({ purchasePrice: 300, currentValue: 200 }),
      createGearFixture({ purchasePrice: 150, currentValue: 100 }),
      createGearFixture({ purchasePrice: 90, currentValue: 80, currency: 'GBP' }),
    ]);
    expect(text).toContain('EUR €450 €300 GBP £90 £80');
  });

  it('says when a total includes a purchase price as the value', async () => {
    expect(await getReportText([createGearFixture({ purchasePrice: 300 })])).toContain(
      '1 item has no current value and is counted at its purchase price.',
    );
  });

  it('keeps markup in user text as text', async () => {
    const text = '<b>"bold"</b>';
    const item = createGearFixture({
      brand: text,
      model: text,
      serial: text,
      seller: text,
      mount: text,
      receipts: ['r'],
    });
    const base64ImagesByKey = new Map([['r', 'AAAA']]);
    const markup = await renderReport([item], { ownerName: text, reference: text, base64ImagesByKey });
    expect(markup).not.toContain('"bold"');
    expect(markup).toContain('&#60;b&#62;&#34;bold&#34;&#60;/b&#62;');
  });

  it('moves receipts and photos after the fourth to the appendix', async () => {
    const item = createGearFixture({ photos: ['p1', 'p2', 'p3', 'p4', 'p5'], receipts: ['r1'] });
    const base64ImagesByKey = new Map([...item.photos, ...item.receipts].map((key) => [key, key]));
    const [, appendix] = (await renderReport([item], { base64ImagesByKey })).split('class="appendix"');
    expect(appendix?.match(/(?<=base64,)\w+/g)).toEqual(['r1', 'p5']);
  });

  it('sets the page size for Letter paper', async () => {
    expect(await renderReport([createGearFixture()], { paperSize: 'letter' })).toContain('size: 612pt 792pt');
  });

  it('refuses a document that the printer cannot load', async () => {
    const base64ImagesByKey = new Map([['r', 'A'.repeat(15e6)]]);
    await expect(
      renderReport([createGearFixture({ receipts: ['r'] })], { base64ImagesByKey }),
    ).rejects.toMatchObject({
      userMessage: { key: 'dataTransfer.error.reportTooLarge' },
    });
  });
});

describe('planReportImages', () => {
  const item = createGearFixture({ photos: ['photo'], receipts: ['receipt'] });

  it('gives a receipt more pixels than a photo', () => {
    expect(planReportImages([item])).toEqual([
      { key: 'photo', maxSizePx: 640 },
      { key: 'receipt', maxSizePx: 1600 },
    ]);
  });

  it('keeps the images of 200 items within the pixel budget', () => {
    const requests = planReportImages(Array.from({ length: 200 }, () => item));
    expect(requests.reduce((sum, { maxSizePx }) => sum + maxSizePx ** 2, 0)).toBeLessThanOrEqual(70e6);
  });
});

it.each([
  ['US', 'letter'],
  ['PT', 'a4'],
  [null, 'a4'],
])('defaults the paper in region %s to %s', (regionCode, expected) => {
  expect(getDefaultPaperSize(regionCode)).toBe(expected);
});

import { readFile } from 'node:fs/promises';

import { expect, type Page, test } from '@playwright/test';

import { openPreview } from './openPreview';

/** Presses `buttonName`, and resolves to the path of the file that it downloads. */
async function downloadFile(page: Page, buttonName: string | RegExp): Promise<string> {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName }).click();
  return (await download).path();
}

async function restoreFile(page: Page, filePath: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await (await fileChooser).setFiles(filePath);
  await page.getByRole('button', { name: 'Restore backup' }).click();
  await expect(page.getByText('Backup restored')).toBeVisible();
}

test('after a theft, the report lists the three stolen items', async ({ page }) => {
  await openPreview(page, '/more', { sampleData: 'small' });
  await page.getByRole('button', { name: 'Insurance report' }).click();
  await page.getByLabel('Owner’s name').fill('Inês Araújo');
  await page.getByRole('button', { name: 'Select none' }).click();
  for (const name of [/X-T5/, /56mm/, /Tripod/]) await page.getByRole('checkbox', { name }).click();

  const report = await readFile(await downloadFile(page, 'Create PDF · 3 items'), 'utf8');

  expect(report.match(/(?<=<h3>)[^<]+/g)).toEqual([
    'Fujifilm X-T5',
    'Fujifilm XF 56mm f/1.2 R',
    'Peak Design Travel Tripod',
  ]);
});

test('a backup brings the photos to a new installation', async ({ page, browser, baseURL }) => {
  await openPreview(page, '/export', { sampleData: 'small', isPro: true });
  const backupPath = await downloadFile(page, 'Back up everything');
  const newPage = await (await browser.newContext({ baseURL })).newPage();
  await openPreview(newPage, '/restore', { isPro: true });

  await restoreFile(newPage, backupPath);

  await newPage.getByRole('button', { name: 'Done' }).click();
  for (const name of ['Journal', 'Gallery']) await newPage.getByRole('tab', { name }).click();
  const thumbnail = newPage
    .getByRole('button', { name: /^Photo, / })
    .first()
    .locator('img');
  await expect
    .poll(() => thumbnail.evaluate((image: HTMLImageElement) => image.naturalWidth))
    .toBeGreaterThan(0);
});

test('Delete all data returns to the introduction', async ({ page }) => {
  await openPreview(page, '/settings', { sampleData: 'small' });
  await page.getByRole('button', { name: 'Delete all data' }).click();

  await page.getByRole('button', { name: 'Delete everything' }).click();

  await expect(page.getByText('All data was deleted.')).toBeVisible();
  await expect(page).toHaveURL('/welcome');
});

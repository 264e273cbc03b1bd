import { expect, test } from '@playwright/test';

import { downloadFile, restoreFile } from './actions';
import { openPreview } from './openPreview';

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

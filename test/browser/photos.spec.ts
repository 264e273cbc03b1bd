import { expect, test } from '@playwright/test';

import { pressControls, restartApp } from './actions';
import { openPreview } from './openPreview';
import { createLandscapeFile, pickPhotoFiles } from './pickPhotoFiles';

const GALLERY_PATH = '/journal?section=gallery';
const CELL_NAME = /^Photo, /;

test('an imported shoot has thumbnails after a restart', async ({ page }) => {
  await openPreview(page, GALLERY_PATH, { isPro: true });
  await page.getByRole('button', { name: 'Import photos' }).last().click();
  await pickPhotoFiles(page, await Promise.all([0, 1].map((variant) => createLandscapeFile(page, variant))));
  await page.getByRole('button', { name: 'View gallery' }).click();
  await expect(page.getByRole('button', { name: CELL_NAME })).toHaveCount(2);

  await restartApp(page, GALLERY_PATH);

  const thumbnail = page.getByRole('button', { name: CELL_NAME }).first().locator('img');
  await expect(thumbnail).toHaveJSProperty('naturalWidth', 720);
});

test('the import summary lists the session that was created from its photos', async ({ page }) => {
  await openPreview(page, '/import', { isPro: true });
  await pickPhotoFiles(page, await Promise.all([0, 1].map((variant) => createLandscapeFile(page, variant))));
  await pressControls(page, /^Add to a session/);
  await page.getByLabel('Title').fill('Cabo da Roca');

  await pressControls(page, 'Save', 'Back');

  await expect(page.getByRole('button', { name: /^Cabo da Roca/ })).toBeVisible();
});

test('the grid of 10,000 photos mounts only the cells near the viewport', async ({ page }) => {
  await openPreview(page, GALLERY_PATH, { isPro: true, sampleData: 'large' });
  const cells = page.getByRole('button', { name: CELL_NAME });
  await cells.first().hover();

  await page.mouse.wheel(0, 100_000);

  await expect(page.getByText('August 2027')).not.toBeInViewport();
  await expect.poll(() => cells.count()).toBeGreaterThan(8);
  expect(await cells.count()).toBeLessThan(80);
});

test('a swipe on the image shows the next photo', async ({ page }) => {
  await openPreview(page, '/photos/photo-1?list=gallery', { isPro: true, sampleData: 'small' });
  await page.getByText('3 of 12').waitFor();

  await page.mouse.move(320, 220);
  await page.mouse.down();
  await page.mouse.move(60, 220, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole('heading', { name: '4 of 12' })).toBeVisible();
});

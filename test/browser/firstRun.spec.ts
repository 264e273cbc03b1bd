import { expect, test } from '@playwright/test';

import { completeIntroduction, expectExposure, pressControls, restartApp } from './actions';
import { openPreview } from './openPreview';
import { createLandscapeFile, pickPhotoFiles } from './pickPhotoFiles';

const SETTING_NAMES = [
  'Shutter',
  'Aperture',
  'ISO',
  'Metering',
  'Autofocus',
  'White balance',
  'Compensation',
];

test.beforeEach(({ page }) => openPreview(page, '/', { preferences: { hasSeenIntroduction: false } }));

test('a new user gets seven settings with reasons for gear from the catalogue', async ({ page }) => {
  await completeIntroduction(page);

  await pressControls(page, 'Wildlife', 'Settings');

  await expectExposure(page, '1/1000 s', 'f/5.6', '100');
  for (const name of SETTING_NAMES) {
    await expect(page.getByLabel(new RegExp(`^${name}: .+\\. .+\\.$`))).toBeVisible();
  }
});

test('the first sheet is listed after a restart', async ({ page }) => {
  await completeIntroduction(page);
  await pressControls(page, 'Wildlife', 'Settings', 'Save as sheet');
  await expect(page.getByRole('button', { name: 'View sheet' })).toBeVisible();

  await restartApp(page, '/');
  await pressControls(page, 'Journal', 'Sheets');

  await expect(page.getByRole('button', { name: /^Wildlife · sun/ })).toContainText(
    '1/1000 · f/5.6 · ISO 100',
  );
});

test('a new user gets settings for the gear of a photo', async ({ page }) => {
  await pressControls(page, 'Get started', 'Not now', 'Read them from a photo');
  await pickPhotoFiles(page, [await createLandscapeFile(page, 0)]);
  await pressControls(page, 'Add to inventory');
  await expect(page.getByText('2 items added to your gear')).toBeVisible();

  await pressControls(page, 'Close', 'Get my settings', 'Landscape', 'Settings');

  await expect(page.getByRole('button', { name: /^Z 6II, 14–30 at 24 mm/ })).toBeVisible();
});

import type { Page } from '@playwright/test';

import { createBodyFixture, createLensFixture } from '../fixtures/records';
import { captureScreen } from './captureScreen';

const sampleData = 'small';

function selectLenses(page: Page) {
  return page.getByRole('tab', { name: /^Lenses/ }).click();
}

async function addPhoto(page: Page) {
  await page.getByRole('button', { name: 'Add a photo' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from your photos' }).click();
  await (await fileChooser).setFiles('assets/icon.png');
}

captureScreen('gear-empty', { path: '/gear' });
captureScreen('gear-list', { path: '/gear', sampleData, act: selectLenses });
captureScreen('gear-swiped', {
  path: '/gear',
  sampleData,
  async act(page) {
    const row = page.getByRole('button', { name: /X-T5/ });
    await row.hover({ position: { x: 300, y: 30 } });
    const { y = 0 } = (await row.boundingBox()) ?? {};
    await page.mouse.down();
    await page.mouse.move(60, y + 30, { steps: 12 });
    // Releasing the mouse over the row would also click it.
    await page.mouse.move(60, y - 40);
    await page.mouse.up();
  },
});
captureScreen('gear-long-names', {
  path: '/gear',
  isPro: true,
  records: {
    gear: [
      createBodyFixture({ currency: 'JPY', purchasePrice: 1_280_000 }),
      createLensFixture({
        model: 'M.Zuiko Digital ED 150-400mm f/4.5 TC 1.25x IS PRO with the white hood',
        brand: 'OM System',
        currentValue: 7499.99,
      }),
      createLensFixture({ model: 'ニッコール 50mm', currency: 'USD', purchasePrice: 120 }),
      createLensFixture({ model: 'Pinhole', focalMinMm: undefined, focalMaxMm: undefined }),
    ],
  },
  act: selectLenses,
});
captureScreen('gear-no-match', {
  path: '/gear',
  sampleData,
  act: (page) => page.getByLabel('Search your gear').fill('leica'),
});
captureScreen('gear-storage-error', {
  path: '/pro',
  async act(page) {
    await page.evaluate(() => (window.preview.services.storage.shouldFailReads = true));
    await page.getByRole('button', { name: 'Close' }).click();
    await page.getByRole('tab', { name: 'Gear' }).click();
  },
});
captureScreen('gear-catalog', {
  path: '/gear/add',
  act: (page) => page.getByLabel('Search the catalogue').fill('x100'),
});
captureScreen('gear-form-body', { path: '/gear/edit?id=x-t5', sampleData, height: 1750 });
captureScreen('gear-form-errors', {
  path: '/gear/edit?kind=lens',
  height: 1750,
  async act(page) {
    await page.getByLabel('Shortest focal length').fill('70');
    await page.getByLabel('Longest focal length').fill('24');
    await page.getByLabel('Widest aperture').fill('0');
    await page.getByLabel('Purchase price').fill('1,299');
    await page.getByLabel('Current value').fill('-5');
    await page.getByRole('button', { name: 'Save', exact: true }).click();
  },
});
captureScreen('gear-discard-prompt', {
  path: '/gear/edit',
  async act(page) {
    await page.getByLabel('Model').fill('X-T5');
    await page.getByRole('button', { name: 'Close' }).click();
  },
});
captureScreen('gear-detail', { path: '/gear/x-t5', sampleData, height: 1750, act: addPhoto });
captureScreen('gear-photo-failed', {
  path: '/gear/tripod',
  sampleData,
  prepare: ({ services }) => (services.mediaStore.shouldFailPuts = true),
  act: addPhoto,
});
captureScreen('gear-viewer', {
  path: '/gear/tripod',
  sampleData,
  async act(page) {
    await addPhoto(page);
    await page.getByRole('button', { name: 'Photo 1' }).click();
  },
});
captureScreen('gear-deleted', { path: '/gear/missing' });
captureScreen('gear-maintenance', { path: '/gear/maintenance?gearId=x-t5&id=sensor-clean', sampleData });
captureScreen('gear-finder', { path: '/gear/finder', sampleData });
captureScreen('gear-finder-no-fit', {
  path: '/gear/finder',
  sampleData,
  act: (page) => page.getByRole('radio', { name: 'Landscape' }).click(),
});
captureScreen('gear-finder-empty', { path: '/gear/finder' });

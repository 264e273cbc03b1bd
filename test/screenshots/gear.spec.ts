import type { Locator, Page } from '@playwright/test';

import { createBodyFixture, createLensFixture } from '../fixtures/records';
import { captureScreen } from './captureScreen';

const sampleData = 'small';

function selectLenses(page: Page) {
  return page.getByRole('tab', { name: /^Lenses/ }).click();
}

/** Sends touch events, because a mouse drag ends with a click on `row`. */
async function swipeLeft(row: Locator) {
  const { y = 0, height = 0 } = (await row.boundingBox()) ?? {};
  const devTools = await row.page().context().newCDPSession(row.page());
  for (const [index, x] of [320, 290, 240, 180, 120, 60].entries()) {
    await devTools.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x, y: y + height / 2 }],
    });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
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
    await swipeLeft(page.getByRole('button', { name: /X-T5/ }));
    await page.getByRole('button', { name: 'Delete' }).waitFor();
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
  path: '/gear',
  prepare: ({ services }) => {
    services.storage.getAllKeys = () => Promise.reject(new Error('Simulated read failure'));
  },
  act: (page) => page.getByRole('button', { name: 'Retry' }).waitFor(),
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

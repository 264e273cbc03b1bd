import type { Page } from '@playwright/test';

import { createLandscapeFile, type PhotoFile, pickPhotoFiles } from '../browser/pickPhotoFiles';
import { createPhotoFile } from '../fixtures/photoFiles';
import { DEFAULT_PHOTO_TAGS, type PhotoTags } from '../fixtures/photos/exif';
import { createBodyFixture, createPhotoFixture } from '../fixtures/records';
import { captureScreen } from './captureScreen';

const path = '/import';
const GALLERY_PATH = '/journal?section=gallery';
const PHOTO_PATH = '/photos/photo-1?list=gallery';
const TEXT_FILE: PhotoFile = { name: 'DSC_4030.xmp', bytes: new TextEncoder().encode('<x:xmpmeta/>') };
const RAW_FILE: PhotoFile = {
  name: '2027-08-02_wedding-ana-and-rui_ceremony_0412.CR3',
  bytes: createPhotoFile('CR3', {
    ...DEFAULT_PHOTO_TAGS,
    make: 'Canon',
    model: 'Canon EOS R5',
    lens: 'RF100-500mm F4.5-7.1 L IS USM',
    shutterS: 1 / 2000,
    aperture: 7.1,
    iso: 12_800,
    focalMm: 500,
    expComp: -2 / 3,
    flash: true,
    position: { lat: 38.7804, lon: -9.4989 },
  }),
};

const pressButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).first().click();

async function pickLandscape(page: Page, tags?: PhotoTags) {
  await pickPhotoFiles(page, [await createLandscapeFile(page, 0, tags)]);
  await page.getByRole('button', { name: 'Create sheet' }).waitFor();
}

async function pickShoot(page: Page) {
  const files = await Promise.all([0, 1, 1, 2].map((variant) => createLandscapeFile(page, variant)));
  await pickPhotoFiles(page, [...files, TEXT_FILE, RAW_FILE], 'Browse files');
}

captureScreen('import-start', { path });
captureScreen('import-start-session', {
  path: '/import?sessionId=session-0',
  isPro: true,
  sampleData: 'small',
});
captureScreen('import-photo', {
  path,
  records: { gear: [createBodyFixture({ brand: 'Nikon', model: 'Z 6II', mount: 'Nikon Z' })] },
  act: pickLandscape,
});
captureScreen('import-raw', {
  path,
  height: 1300,
  act: (page) => pickPhotoFiles(page, [RAW_FILE], 'Browse files'),
});
captureScreen('import-manual-lens', {
  path,
  act: (page) => pickLandscape(page, { lens: undefined, aperture: undefined }),
});
captureScreen('import-choose-lens', {
  path,
  async act(page) {
    await pickLandscape(page, { model: 'NIKON D750', lens: '70.0-200.0 mm f/2.8', focalMm: 135 });
    await pressButton(page, 'Choose what to add');
  },
});
captureScreen('import-image-not-saved', {
  path,
  isPro: true,
  prepare: ({ services }) => (services.mediaStore.shouldFailPuts = true),
  async act(page) {
    await pickLandscape(page);
    await pressButton(page, 'Add to gallery');
    await page.getByText('The image wasn’t saved').waitFor();
  },
});
captureScreen('import-unreadable', {
  path,
  act: (page) => pickPhotoFiles(page, [TEXT_FILE], 'Browse files'),
});
captureScreen('import-progress', {
  path,
  isPro: true,
  prepare: ({ services }) => {
    let openCount = 0;
    services.imageSource.beforeOpen = () => new Promise((resolve) => (openCount += 1) < 3 && resolve());
  },
  async act(page) {
    await pickShoot(page);
    await page.getByText('Importing 3 of 6').waitFor();
  },
});
captureScreen('import-summary', {
  path,
  isPro: true,
  async act(page) {
    await pickShoot(page);
    await page.getByText('4 photos imported').waitFor();
  },
});

captureScreen('photo-detail', { path: PHOTO_PATH, isPro: true, sampleData: 'small' });
captureScreen('photo-detail-whole', { path: PHOTO_PATH, isPro: true, sampleData: 'small', height: 1400 });
captureScreen('photo-viewer', {
  path: PHOTO_PATH,
  isPro: true,
  sampleData: 'small',
  act: (page) => pressButton(page, 'View full screen'),
});
captureScreen('photo-link-gear', {
  path: PHOTO_PATH,
  isPro: true,
  sampleData: 'small',
  act: (page) => pressButton(page, 'Change linked gear'),
});
captureScreen('photo-on-another-device', {
  path: '/photos/synced',
  isPro: true,
  records: { photos: [createPhotoFixture({ id: 'synced', uri: 'a.jpg', thumbnailKey: 'b.jpg' })] },
});

captureScreen('photo-deleted', { path: '/photos/missing', isPro: true });

captureScreen('gallery', { path: GALLERY_PATH, isPro: true, sampleData: 'typical' });
captureScreen('gallery-large', { path: GALLERY_PATH, isPro: true, sampleData: 'large' });
captureScreen('gallery-on-another-device', {
  path: GALLERY_PATH,
  isPro: true,
  sampleData: 'typical',
  prepare: ({ services }) => services.mediaStore.removeAll(),
});
captureScreen('gallery-empty', { path: GALLERY_PATH, isPro: true });
captureScreen('gallery-locked', { path: GALLERY_PATH });
captureScreen('gallery-selecting', {
  path: GALLERY_PATH,
  isPro: true,
  sampleData: 'typical',
  async act(page) {
    await pressButton(page, 'Select');
    for (const index of [0, 2]) await page.getByRole('checkbox').nth(index).click();
  },
});
captureScreen('gallery-no-match', {
  path: GALLERY_PATH,
  isPro: true,
  records: { photos: [createPhotoFixture()] },
  async act(page) {
    await pressButton(page, 'Rating');
    await page.getByText('4 stars and up').click();
  },
});

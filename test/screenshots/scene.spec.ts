import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { drawLandscape } from '../../dev/sample/drawLandscape';
import { createJpegFile } from '../fixtures/photoFiles';
import type { PhotoTags } from '../fixtures/photos/exif';
import { PUPPY_PHOTO_PATH } from '../fixtures/scenes';
import { captureScreen } from './captureScreen';

const MODEL_TIMEOUT_MS = 90_000;
const LANDSCAPE_URL = `data:image/svg+xml;base64,${btoa(drawLandscape(0))}`;
const PUPPY_URL = `data:image/jpeg;base64,${readFileSync(PUPPY_PHOTO_PATH, 'base64')}`;

/** Runs in the page. Returns the image at `url` as a base64 JPEG without metadata. */
async function renderJpeg(url: string): Promise<string> {
  const image = Object.assign(new Image(), { src: url });
  await image.decode();
  const canvas = Object.assign(document.createElement('canvas'), {
    width: image.width,
    height: image.height,
  });
  canvas.getContext('2d')?.drawImage(image, 0, 0);
  return canvas.toDataURL('image/jpeg').replace(/^.*,/, '');
}

async function pickFile(page: Page, bytes: Uint8Array) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from library' }).click();
  await (
    await fileChooser
  ).setFiles({ name: 'scene.jpg', mimeType: 'image/jpeg', buffer: Buffer.from(bytes) });
}

async function pickPhoto(page: Page, url: string, tags: PhotoTags = {}) {
  await pickFile(page, createJpegFile(tags, Buffer.from(await page.evaluate(renderJpeg, url), 'base64')));
}

async function analyzePhoto(page: Page, url: string, tags?: PhotoTags) {
  await pickPhoto(page, url, tags);
  await page.getByRole('button', { name: 'Open in assistant' }).waitFor({ timeout: MODEL_TIMEOUT_MS });
}

const options = { path: '/scene', isPro: true, sampleData: 'small' } as const;

captureScreen('scene-locked', { path: '/scene' });
captureScreen('scene-start', options);
captureScreen('scene-camera-refused', {
  ...options,
  prepare: ({ services }) => (services.imageSource.cameraPermission = 'blocked'),
});
captureScreen('scene-unreadable', {
  ...options,
  async act(page) {
    await pickFile(page, Buffer.from('not a photo'));
    await page.getByText('Couldn’t read this file').waitFor();
  },
});
captureScreen('scene-progress', {
  ...options,
  prepare: ({ services }) => (services.sceneModels.loadModel = () => new Promise(() => {})),
  async act(page) {
    await pickPhoto(page, LANDSCAPE_URL);
    await page.getByRole('progressbar', { name: 'Preparing subject detection' }).waitFor();
  },
});
captureScreen('scene-result', {
  ...options,
  height: 1350,
  async act(page) {
    await analyzePhoto(page, PUPPY_URL, { shutterS: 1 / 125 });
    await page.getByText(/^Pet · \d+%$/).waitFor();
  },
});
captureScreen('scene-in-gallery', {
  ...options,
  height: 1350,
  async act(page) {
    await analyzePhoto(page, PUPPY_URL, { shutterS: 1 / 125 });
    await page.getByRole('button', { name: 'Add to gallery' }).click();
    await page.getByRole('button', { name: 'View in gallery' }).click();
    await page.getByRole('button', { name: 'Delete photo' }).waitFor();
  },
});
captureScreen('scene-unsure', {
  ...options,
  act: (page) => analyzePhoto(page, LANDSCAPE_URL, { shutterS: 1 / 60 }),
});
captureScreen('scene-no-exposure', {
  ...options,
  act: (page) => analyzePhoto(page, PUPPY_URL, { iso: undefined }),
});
captureScreen('scene-flash', {
  ...options,
  height: 1350,
  async act(page) {
    await analyzePhoto(page, PUPPY_URL, { flash: true });
    await page.getByRole('button', { name: /^Change camera and lens/ }).click();
  },
});
captureScreen('scene-model-failed', {
  path: '/scene',
  isPro: true,
  prepare: ({ services }) =>
    (services.sceneModels.loadModel = () => Promise.reject(new Error('out of memory'))),
  act: (page) => analyzePhoto(page, LANDSCAPE_URL),
});

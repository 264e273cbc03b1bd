import type { Page } from '@playwright/test';

import { drawLandscape } from '../../dev/sample/drawLandscape';
import { createJpegFile } from '../fixtures/photoFiles';
import type { PhotoTags } from '../fixtures/photos/exif';

export interface PhotoFile {
  name: string;
  bytes: Uint8Array;
}

async function rasteriseToJpeg(svg: string): Promise<string> {
  const image = new Image();
  image.src = `data:image/svg+xml;base64,${btoa(svg)}`;
  await image.decode();
  const canvas = Object.assign(document.createElement('canvas'), {
    width: image.width,
    height: image.height,
  });
  canvas.getContext('2d')?.drawImage(image, 0, 0);
  return canvas.toDataURL('image/jpeg').replace(/^.*,/, '');
}

/** Returns a JPEG of the drawn landscape `variant`, with the default EXIF tags and `tags`. */
export async function createLandscapeFile(
  page: Page,
  variant: number,
  tags: PhotoTags = {},
): Promise<PhotoFile> {
  const jpeg = Buffer.from(await page.evaluate(rasteriseToJpeg, drawLandscape(variant)), 'base64');
  return { name: `DSC_${4021 + variant}.JPG`, bytes: createJpegFile(tags, jpeg) };
}

/** Presses the button `buttonName`, and gives `files` to the file input that it opens. */
export async function pickPhotoFiles(
  page: Page,
  files: PhotoFile[],
  buttonName = 'Choose from library',
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (
    await fileChooser
  ).setFiles(files.map(({ name, bytes }) => ({ name, mimeType: 'image/jpeg', buffer: Buffer.from(bytes) })));
}

import type { ResizeOptions } from '@/services/ImageResizer';

import { FakeImageResizer } from '../fakes/FakeImageResizer';

/** Resizes on a canvas, to a data URI. */
class BrowserImageResizer extends FakeImageResizer {
  protected override async createJpeg(uri: string, { maxSizePx, quality }: ResizeOptions) {
    const image = new Image();
    image.src = uri;
    await image.decode();

    const scale = Math.min(1, maxSizePx / Math.max(image.width, image.height));
    const canvas = document.createElement('canvas');
    canvas.width = Math.max(1, Math.round(image.width * scale));
    canvas.height = Math.max(1, Math.round(image.height * scale));
    const context = canvas.getContext('2d');
    if (!context) throw new Error('canvas.getContext("2d") returned null');
    context.imageSmoothingQuality = 'high';
    context.drawImage(image, 0, 0, canvas.width, canvas.height);
    return { uri: canvas.toDataURL('image/jpeg', quality), width: canvas.width, height: canvas.height };
  }
}

export function createBrowserImageResizer(): FakeImageResizer {
  return new BrowserImageResizer();
}

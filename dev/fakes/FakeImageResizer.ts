import type { ImageResizer, ResizedImage, ResizeOptions } from '@/services/ImageResizer';

const ASPECT_RATIO = 3 / 2;

/** Resolves to the source URI itself, so the result opens as the source's bytes. */
export class FakeImageResizer implements ImageResizer {
  readonly requests: (ResizeOptions & { uri: string })[] = [];
  /** Set to stand for a format that the device cannot decode. */
  resizeError: Error | null = null;

  async resizeToJpeg(uri: string, options: ResizeOptions): Promise<ResizedImage> {
    this.requests.push({ uri, ...options });
    if (this.resizeError) throw this.resizeError;
    return this.createJpeg(uri, options);
  }

  protected async createJpeg(uri: string, { maxSizePx }: ResizeOptions): Promise<ResizedImage> {
    return { uri, width: maxSizePx, height: Math.round(maxSizePx / ASPECT_RATIO) };
  }
}

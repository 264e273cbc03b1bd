export interface ResizeOptions {
  /** Upper bound of the width and the height. A smaller image keeps its size. */
  maxSizePx: number;
  /** JPEG quality, from 0 to 1. */
  quality: number;
}

export interface ResizedImage {
  /** A JPEG in the cache directory: upright, and without the source's metadata. */
  uri: string;
  width: number;
  height: number;
}

export interface ImageResizer {
  /** Rejects when the device cannot decode the image at `uri`. */
  resizeToJpeg(uri: string, options: ResizeOptions): Promise<ResizedImage>;
}

import type { GearItem } from '@/types/gear';

/** Further photos go to the appendix, so that an item always fits one page. */
export const INLINE_PHOTO_COUNT = 4;

const MAX_PHOTO_SIZE_PX = 640;
/** Keeps the print of a full-page receipt legible. */
const MAX_RECEIPT_SIZE_PX = 1600;

/**
 * Android's WebView refuses a document above 20 MiB, and the images are base64-encoded twice on the way
 * there. This many pixels take about 8 MB as JPEG.
 */
const PIXEL_BUDGET = 70e6;
export const MAX_REPORT_LENGTH = 15e6;

export interface ReportImageRequest {
  key: string;
  maxSizePx: number;
}

/** Returns the images of `items` with their sizes, all scaled down equally when they exceed the pixel budget. */
export function planReportImages(items: readonly GearItem[]): ReportImageRequest[] {
  const requests = items.flatMap(({ photos, receipts }) => [
    ...photos.map((key) => ({ key, maxSizePx: MAX_PHOTO_SIZE_PX })),
    ...receipts.map((key) => ({ key, maxSizePx: MAX_RECEIPT_SIZE_PX })),
  ]);
  const pixelCount = requests.reduce((sum, { maxSizePx }) => sum + maxSizePx ** 2, 0);
  const scale = Math.min(1, Math.sqrt(PIXEL_BUDGET / pixelCount));
  return requests.map(({ key, maxSizePx }) => ({ key, maxSizePx: Math.floor(maxSizePx * scale) }));
}

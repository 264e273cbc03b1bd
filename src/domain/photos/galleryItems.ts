import type { Photo } from '@/types/photo';

export interface GalleryFilter {
  /** The lowest rating to show, or `unrated` for the photos that are still to rate. */
  rating?: number | 'unrated';
  gearId?: string;
}

/** A photo, or the heading of a month as `YYYY-MM`; the heading of undated photos is `UNDATED_MONTH`. */
export type GalleryItem = Photo | string;

export const UNDATED_MONTH = '';
const MONTH_LENGTH = 'YYYY-MM'.length;

/** Without Pro the gallery keeps the photos that were added with it, so that a refund hides nothing. */
export function selectGalleryPhotos(photos: readonly Photo[], isPro: boolean): readonly Photo[] {
  return isPro ? photos : photos.filter((photo) => !photo.isSessionOnly);
}

function matchesFilter(photo: Photo, { rating, gearId }: GalleryFilter): boolean {
  if (gearId !== undefined && !photo.gearIds.includes(gearId)) return false;
  if (rating === 'unrated') return photo.rating === undefined;
  return rating === undefined || (photo.rating ?? 0) >= rating;
}

/** The photo `keptId` passes whatever the filter. */
export function filterPhotos(
  photos: readonly Photo[],
  filter: GalleryFilter,
  keptId?: string,
): readonly Photo[] {
  if (filter.rating === undefined && filter.gearId === undefined) return photos;
  return photos.filter((photo) => matchesFilter(photo, filter) || photo.id === keptId);
}

/** Puts a heading before the first photo of each month. */
export function createGalleryItems(sortedPhotos: readonly Photo[]): GalleryItem[] {
  const items: GalleryItem[] = [];
  let currentMonth: string | undefined;
  for (const photo of sortedPhotos) {
    const month = photo.takenAt?.slice(0, MONTH_LENGTH) ?? UNDATED_MONTH;
    if (month !== currentMonth) items.push(month);
    currentMonth = month;
    items.push(photo);
  }
  return items;
}

export function countPhotosByGearId(photos: readonly Photo[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { gearIds } of photos) {
    for (const gearId of gearIds) counts.set(gearId, (counts.get(gearId) ?? 0) + 1);
  }
  return counts;
}

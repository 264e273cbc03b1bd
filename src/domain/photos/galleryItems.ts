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

export function matchesFilter(photo: Photo, { rating, gearId }: GalleryFilter): boolean {
  if (gearId !== undefined && !photo.gearIds.includes(gearId)) return false;
  if (rating === 'unrated') return photo.rating === undefined;
  return rating === undefined || (photo.rating ?? 0) >= rating;
}

/** Newest first and undated photos last. The frames of a burst share a second, and follow their import order. */
function comparePhotos(left: Photo, right: Photo): number {
  if (left.takenAt !== right.takenAt) return (left.takenAt ?? '') < (right.takenAt ?? '') ? 1 : -1;
  return right.createdAt - left.createdAt || (left.id < right.id ? 1 : -1);
}

/**
 * Returns a function that sorts photos for the gallery. An edit keeps every photo's index in its collection, so
 * the function reuses the previous order unless a photo was added, removed or redated.
 */
export function createPhotoSorter(): (photos: readonly Photo[]) => readonly Photo[] {
  let previousPhotos: readonly Photo[] = [];
  let sortedIndexes: number[] = [];

  function hasSameOrder(photo: Photo, index: number): boolean {
    const previous = previousPhotos[index];
    return photo === previous || (photo.id === previous?.id && photo.takenAt === previous.takenAt);
  }

  return (photos) => {
    if (photos.length !== previousPhotos.length || !photos.every(hasSameOrder)) {
      sortedIndexes = photos
        .map((_, index) => index)
        .sort((left, right) => comparePhotos(photos[left] as Photo, photos[right] as Photo));
    }
    previousPhotos = photos;
    return sortedIndexes.map((index) => photos[index] as Photo);
  };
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

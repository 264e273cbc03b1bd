import type { Photo } from '@/types/photo';

/** Ages count back from the year 2514 to 1425. Times a photo count of up to 260,000, they stay exact integers. */
const NEWEST_SECONDS = 2 ** 34;
const MAX_AGE_SECONDS = 2 ** 35;

/** Larger for an older photo, and largest for an undated one. */
function getAgeSeconds({ takenAt }: Photo): number {
  const ageSeconds = NEWEST_SECONDS - Date.parse(`${takenAt}Z`) / 1000;
  if (ageSeconds < 0) return 0;
  return ageSeconds < MAX_AGE_SECONDS ? ageSeconds : MAX_AGE_SECONDS;
}

/** Newest first and undated photos last. The frames of a burst share a second, and follow their import order. */
function sortIndexes(photos: readonly Photo[]): number[] {
  const count = photos.length;
  // Packing age and index into one number allows the native numeric sort. A comparator takes several frames here.
  const sortKeys = new Float64Array(count);
  photos.forEach((photo, index) => (sortKeys[index] = getAgeSeconds(photo) * count + index));
  sortKeys.sort();

  const compareImportOrder = (left: number, right: number) =>
    (photos[right]?.createdAt ?? 0) - (photos[left]?.createdAt ?? 0);
  const indexes: number[] = [];
  let tieStart = 0;
  let tieAge = -1;
  function sortTie() {
    if (indexes.length - tieStart < 2) return;
    for (const index of indexes.splice(tieStart).sort(compareImportOrder)) indexes.push(index);
  }
  sortKeys.forEach((sortKey) => {
    const index = sortKey % count;
    if (sortKey - index !== tieAge) {
      sortTie();
      tieStart = indexes.length;
      tieAge = sortKey - index;
    }
    indexes.push(index);
  });
  sortTie();
  return indexes;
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
    if (photos.length !== previousPhotos.length || !photos.every(hasSameOrder))
      sortedIndexes = sortIndexes(photos);
    previousPhotos = photos;
    return sortedIndexes.map((index) => photos[index] as Photo);
  };
}

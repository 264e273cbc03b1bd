import type { Coordinates } from '@/types/common';
import type { Photo } from '@/types/photo';
import type { Session, SessionLinks } from '@/types/session';

/** Returns the records that `ids` name, without the deleted ones. */
export function resolveIds<Item>(ids: readonly string[], byId: ReadonlyMap<string, Item>): Item[] {
  return ids.map((id) => byId.get(id)).filter((item) => item !== undefined);
}

export function toggleId(ids: readonly string[], id: string): string[] {
  return ids.includes(id) ? ids.filter((otherId) => otherId !== id) : [...ids, id];
}

export function mergeIds(...idLists: (readonly string[])[]): string[] {
  return [...new Set(idLists.flat())];
}

export function hasLinks(session: Session, { photoIds, sheetIds }: SessionLinks): boolean {
  return (
    photoIds.every((id) => session.photoIds.includes(id)) &&
    sheetIds.every((id) => session.sheetIds.includes(id))
  );
}

/** Returns the changes that link `photos` and `sheetIds`. The gear that took the photos joins the session's. */
export function addLinks(session: Session, photos: readonly Photo[], sheetIds: readonly string[]) {
  return {
    photoIds: mergeIds(
      session.photoIds,
      photos.map(({ id }) => id),
    ),
    sheetIds: mergeIds(session.sheetIds, sheetIds),
    gearIds: mergeIds(session.gearIds, ...photos.map(({ gearIds }) => gearIds)),
  };
}

/** Returns the best-rated photo that has a thumbnail; the first of equals. */
export function selectCoverPhoto(photos: readonly Photo[]): Photo | undefined {
  let cover: Photo | undefined;
  for (const photo of photos) {
    if (photo.thumbnailKey !== null && (!cover || (photo.rating ?? 0) > (cover.rating ?? 0))) cover = photo;
  }
  return cover;
}

/** Returns null unless a place or a photo has both coordinates. */
export function getCoordinates({
  lat,
  lon,
}: {
  lat?: number | null;
  lon?: number | null;
}): Coordinates | null {
  return typeof lat === 'number' && typeof lon === 'number' ? { lat, lon } : null;
}

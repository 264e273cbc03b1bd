import type { CatalogEntry, GearDraft } from '@/types/catalog';
import type { GearItem } from '@/types/gear';
import type { PhotoDraft } from '@/types/photo';

import type { GearMatch, GearMatchContext } from '../catalog/gearMatch';
import { matchPhotoGear, type PhotoGearMatch } from '../catalog/matchPhotoGear';

export type PhotoGearKind = 'body' | 'lens';
export type PhotoGearMatcher = (photo: PhotoDraft) => PhotoGearMatch;

const PHOTO_GEAR_KINDS = ['body', 'lens'] as const;

/** An item that `photo` was taken with and that the inventory lacks. */
export interface GearSuggestion {
  kind: PhotoGearKind;
  photo: PhotoDraft;
  /** Null when the photo names no lens, so that the user has to choose one of `candidates`. */
  draft: GearDraft | null;
  candidates: CatalogEntry[];
}

/** Returns a key that is equal for photos that name the same item, or null when `photo` names none. */
export function getGearKey(photo: PhotoDraft, kind: PhotoGearKind): string | null {
  const { exifMake, exifModel, exifLens, lensInfo, bodySerial, lensSerial } = photo;
  if (kind === 'body') return exifModel && [exifMake, exifModel, bodySerial].join('|');
  const optics = lensInfo && [lensInfo.focalMinMm, lensInfo.focalMaxMm, lensInfo.maxAperture].join('/');
  const name = exifLens ?? optics;
  return name ? [exifMake, name, lensSerial].join('|') : null;
}

/** Matching scans the catalogue, so the photos of one shoot share one result for each body and lens. */
export function createPhotoGearMatcher(context: GearMatchContext): PhotoGearMatcher {
  const matchesByKey = new Map<string, PhotoGearMatch>();
  return (photo) => {
    // Candidates for an unnamed lens depend on the focal length and aperture of the shot.
    const key = `${getGearKey(photo, 'body')}\n${getGearKey(photo, 'lens') ?? [photo.focalMm, photo.aperture]}`;
    const match =
      matchesByKey.get(key) ??
      matchPhotoGear(
        { ...photo, make: photo.exifMake, model: photo.exifModel, lens: photo.exifLens },
        context,
      );
    matchesByKey.set(key, match);
    return match;
  };
}

export function getOwnedGearIds({ body, lens }: PhotoGearMatch): string[] {
  return [body, lens].flatMap((match) => (match?.status === 'owned' ? [match.item.id] : []));
}

/** Returns the inventory item or the catalogue-backed draft of `match`, whose name reads better than EXIF's. */
export function getIdentifiedGear(match: GearMatch | null | undefined): GearDraft | undefined {
  if (match?.status === 'owned') return match.item;
  return match?.status === 'new' && match.draft.catalogId ? match.draft : undefined;
}

export function findLinkedGear(
  photo: PhotoDraft,
  kind: PhotoGearKind,
  gearById: ReadonlyMap<string, GearItem>,
): GearItem | undefined {
  return photo.gearIds.map((gearId) => gearById.get(gearId)).find((item) => item?.kind === kind);
}

/** Lists each missing item once. A photo that already links a body or a lens suggests no second one. */
export function findGearSuggestions(
  photos: readonly PhotoDraft[],
  matchGear: PhotoGearMatcher,
  gearById: ReadonlyMap<string, GearItem>,
): GearSuggestion[] {
  const suggestionsByName = new Map<string, GearSuggestion>();
  for (const kind of PHOTO_GEAR_KINDS) {
    for (const photo of photos) {
      const match = matchGear(photo)[kind];
      if (!match || match.status === 'owned' || findLinkedGear(photo, kind, gearById)) continue;
      const draft = match.status === 'new' ? match.draft : null;
      // One answer to "which lens?" cannot stand for several photos.
      if (!draft && photos.length > 1) continue;
      const name = [kind, draft?.brand, draft?.model, draft?.serial].join('|');
      if (!suggestionsByName.has(name)) {
        suggestionsByName.set(name, { kind, photo, draft, candidates: match.candidates });
      }
    }
  }
  return [...suggestionsByName.values()];
}

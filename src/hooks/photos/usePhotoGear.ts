import { useMemo } from 'react';

import { formatGearName } from '@/domain/gear/gearNames';
import { formatExifCamera, formatExifLens } from '@/domain/photos/formatPhoto';
import {
  createPhotoGearMatcher,
  findGearSuggestions,
  findLinkedGear,
  type GearSuggestion,
  getIdentifiedGear,
  type PhotoGearKind,
  type PhotoGearMatcher,
} from '@/domain/photos/photoGear';
import type { PhotoDraft } from '@/types/photo';

import { useCatalog } from '../useBundledData';
import { usePreference } from '../usePreferences';
import { useCollection } from '../useRecords';

export type PhotoGearNames = Record<PhotoGearKind, string | null>;

interface PhotoGear {
  /** The items that `photos` were taken with and that the inventory lacks. */
  suggestions: GearSuggestion[];
  /** Prefers a linked item's name, then the inventory's or the catalogue's, then the EXIF spelling. */
  getGearNames(photo: PhotoDraft): PhotoGearNames;
}

/** Undefined while the catalogue or the inventory loads. */
function usePhotoGearMatcher(): PhotoGearMatcher | undefined {
  const catalog = useCatalog();
  const { status, items: inventory } = useCollection('gear');
  const currency = usePreference('currency');
  return useMemo(
    () =>
      catalog && status === 'ready' ? createPhotoGearMatcher({ catalog, inventory, currency }) : undefined,
    [catalog, currency, inventory, status],
  );
}

export function usePhotoGear(photos: readonly PhotoDraft[]): PhotoGear {
  const matchGear = usePhotoGearMatcher();
  const { byId } = useCollection('gear');

  function findName(photo: PhotoDraft, kind: PhotoGearKind): string | undefined {
    const gear = findLinkedGear(photo, kind, byId) ?? getIdentifiedGear(matchGear?.(photo)[kind]);
    return gear && formatGearName(gear);
  }

  return {
    suggestions: matchGear ? findGearSuggestions(photos, matchGear, byId) : [],
    getGearNames: (photo) => ({
      body: findName(photo, 'body') ?? formatExifCamera(photo),
      lens: findName(photo, 'lens') ?? formatExifLens(photo),
    }),
  };
}

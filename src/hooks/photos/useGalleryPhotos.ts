import { useMemo } from 'react';

import { type GalleryFilter, selectGalleryPhotos } from '@/domain/photos/galleryItems';
import { getGalleryStore, getPhotoSorter } from '@/store/photos/galleryStore';
import type { Photo } from '@/types/photo';

import { useIsPro } from '../usePro';
import { useCollection, useRecord } from '../useRecords';
import { useAppStore, useServices } from '../useServices';

/** Returns the gallery's photos in display order, before filtering. */
export function useGalleryPhotos(): readonly Photo[] {
  const sortPhotos = getPhotoSorter(useServices());
  const { items } = useCollection('photos');
  const isPro = useIsPro();
  return useMemo(() => selectGalleryPhotos(sortPhotos(items), isPro), [isPro, items, sortPhotos]);
}

/** The gear filter lapses when its item is deleted. */
export function useGalleryFilter(): [GalleryFilter, (filter: GalleryFilter) => void] {
  const { filter, setFilter } = useAppStore(getGalleryStore, (state) => state);
  const gearId = useRecord('gear', filter.gearId)?.id;
  return [useMemo(() => ({ rating: filter.rating, gearId }), [filter.rating, gearId]), setFilter];
}

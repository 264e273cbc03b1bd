import { useMemo } from 'react';

import { filterPhotos } from '@/domain/photos/galleryItems';

import { useCollection, useRecord } from '../useRecords';
import { useGalleryFilter, useGalleryPhotos } from './useGalleryPhotos';

/** The list that the photo screen was opened from. With neither field, the screen shows one photo. */
export interface PhotoListParams {
  sessionId?: string;
  list?: 'gallery';
}

interface PhotoPaging {
  index: number;
  count: number;
  previousId: string | undefined;
  nextId: string | undefined;
}

export function usePhotoPaging(photoId: string, { sessionId, list }: PhotoListParams): PhotoPaging {
  const galleryPhotos = useGalleryPhotos();
  const [filter] = useGalleryFilter();
  const { byId } = useCollection('photos');
  const sessionPhotoIds = useRecord('sessions', sessionId)?.photoIds;

  return useMemo(() => {
    // The open photo stays in the list when a new rating takes it out of the filter.
    const ids =
      list === 'gallery'
        ? filterPhotos(galleryPhotos, filter, photoId).map(({ id }) => id)
        : (sessionPhotoIds ?? []).filter((id) => byId.has(id));
    const index = ids.indexOf(photoId);
    if (index < 0) return { index: 0, count: 1, previousId: undefined, nextId: undefined };
    return { index, count: ids.length, previousId: ids[index - 1], nextId: ids[index + 1] };
  }, [byId, filter, galleryPhotos, list, photoId, sessionPhotoIds]);
}

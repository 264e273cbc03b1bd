import { useState } from 'react';

import { getOwnedGearIds } from '@/domain/photos/photoGear';
import type { AnalysedPhoto } from '@/store/photos/analysePhoto';
import { loadPhotoGearMatcher } from '@/store/photos/loadPhotoGearMatcher';
import { findDuplicatePhoto, storePhoto } from '@/store/photos/storePhoto';
import type { Photo } from '@/types/photo';

import { useRecordState } from '../useRecords';
import { useServices } from '../useServices';

/** Follows a photo from its analysis to its record. `photo` is the record once one exists for the same file. */
export function useReviewedPhoto({ image, draft }: AnalysedPhoto) {
  const services = useServices();
  const [chosenGearIds, setChosenGearIds] = useState<string[]>([]);
  const storedPhoto = useRecordState('photos', ({ photos }) => findDuplicatePhoto(photos.items, draft));

  async function store(): Promise<Photo> {
    const matchGear = await loadPhotoGearMatcher(services);
    const gearIds = [...new Set([...getOwnedGearIds(matchGear(draft)), ...chosenGearIds])];
    return (await storePhoto(services, { ...draft, gearIds }, image.uri)).photo;
  }

  return {
    photo: storedPhoto ?? { ...draft, gearIds: chosenGearIds },
    storedPhoto,
    store,
    linkGear: (gearId: string) => setChosenGearIds((gearIds) => [...gearIds, gearId]),
  };
}

import { findLinkedGear, getGearKey, type GearSuggestion } from '@/domain/photos/photoGear';
import { getNextUpdatedAt } from '@/domain/records/compareVersions';
import type { Services } from '@/services/Services';

import { createLocalEntry, updateRecord } from '../records/editRecords';
import { getRecordDatabase } from '../records/RecordDatabase';

export async function appendPhotoToSession(
  services: Services,
  sessionId: string,
  photoId: string,
): Promise<void> {
  await updateRecord(services, 'sessions', sessionId, ({ photoIds }) => ({
    photoIds: [...new Set([...photoIds, photoId])],
  }));
}

/** Links `gearId` to the suggestion's photo and to each stored photo that names the same item and links none. */
export function linkGearToPhotos(
  services: Services,
  gearId: string,
  { kind, photo: sourcePhoto }: GearSuggestion,
): Promise<void> {
  const database = getRecordDatabase(services);
  const gearKey = getGearKey(sourcePhoto, kind);
  return database.runTransaction(['photos', 'gear'], () => {
    const { photos, gear } = database.store.getState();
    const entries = photos.items
      .filter(
        (photo) => photo.id === sourcePhoto.id || (gearKey !== null && getGearKey(photo, kind) === gearKey),
      )
      .filter((photo) => !findLinkedGear(photo, kind, gear.byId))
      .map((photo) => {
        const updatedAt = getNextUpdatedAt(services.clock.now(), photo.updatedAt);
        const linkedPhoto = { ...photo, gearIds: [...photo.gearIds, gearId], updatedAt };
        return createLocalEntry('photos', linkedPhoto);
      });
    return database.write(entries);
  });
}

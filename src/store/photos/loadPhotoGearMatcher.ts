import { createPhotoGearMatcher, type PhotoGearMatcher } from '@/domain/photos/photoGear';
import type { Services } from '@/services/Services';

import { loadCatalog } from '../bundledData';
import { getPreferencesStore } from '../preferencesStore';
import { loadRecords } from '../records/editRecords';

/** Resolves to a matcher for the inventory as it is now. */
export async function loadPhotoGearMatcher(services: Services): Promise<PhotoGearMatcher> {
  return createPhotoGearMatcher({
    catalog: await loadCatalog(services),
    inventory: await loadRecords(services, 'gear'),
    currency: getPreferencesStore(services).getState().value.currency,
  });
}

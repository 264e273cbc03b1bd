import type { GearItem } from '@/types/gear';

import { catalog } from '../../../../test/fixtures/catalog';
import { createGearFixture } from '../../../../test/fixtures/records';
import { formatGearName } from '../../gear/gearNames';
import { createGearDraft } from '../createGearDraft';
import type { PhotoGearFields } from '../gearMatch';
import { matchPhotoGear } from '../matchPhotoGear';

export const SONY_BODY = { make: 'SONY', model: 'ILCE-7M4' };
export const CANON_BODY = { make: 'Canon', model: 'Canon EOS R5' };
export const NIKON_DSLR = { make: 'NIKON CORPORATION', model: 'NIKON D750' };

export function matchPhoto(photo: PhotoGearFields, inventory: GearItem[] = []) {
  return matchPhotoGear(photo, { catalog, inventory, currency: 'EUR' });
}

/** Returns an inventory item created from the catalogue entry called `name`. */
export function createCatalogItem(name: string, overrides: Partial<GearItem> = {}): GearItem {
  const entry = catalog.find((candidate) => formatGearName(candidate) === name);
  if (!entry) throw new Error(`The catalogue has no entry with name "${name}".`);
  return createGearFixture({ ...createGearDraft(entry, 'EUR'), ...overrides });
}

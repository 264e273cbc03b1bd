import type { CatalogEntry } from '@/types/catalog';
import type { GearItem } from '@/types/gear';

import { getBodyKey, getBrandFamily, normalizeBrand, removeBrandPrefix } from './bodyNames';
import { createGearDraft } from './createGearDraft';
import { describeUnknownBody } from './describeUnknownBody';
import type { GearMatchContext, NewGearMatch, OwnedGearMatch, PhotoGearFields } from './gearMatch';
import { findItemBySerial, normalizeSerial, toDraftSerial } from './serialNumbers';

/** An unknown brand is compatible with any. */
function isSameBrand(left: string, right: string): boolean {
  return !left || !right || getBrandFamily(left) === getBrandFamily(right);
}

function getEntryKeys({ brand, model, exifNames }: CatalogEntry): string[] {
  return [model, ...exifNames].map((name) => getBodyKey(name, brand));
}

/** Returns the catalogue body of an EXIF Make and Model, unless several brands have that model name. */
export function findCatalogBody(
  { make, model }: PhotoGearFields,
  catalog: readonly CatalogEntry[],
): CatalogEntry | undefined {
  if (!model) return undefined;
  const brand = normalizeBrand(make ?? '', model);
  const key = getBodyKey(model, brand);
  const entries = catalog.filter(
    (entry) => entry.kind === 'body' && isSameBrand(entry.brand, brand) && getEntryKeys(entry).includes(key),
  );
  return entries.length === 1 ? entries[0] : undefined;
}

/** An item with another serial number is a second body of the same model. */
function selectBySerial(items: readonly GearItem[], serial: string | null | undefined): GearItem | undefined {
  if (!normalizeSerial(serial)) return items[0];
  return findItemBySerial(items, serial) ?? items.find((item) => !normalizeSerial(item.serial));
}

export function matchBody(
  photo: PhotoGearFields,
  entry: CatalogEntry | undefined,
  { inventory, currency }: GearMatchContext,
): OwnedGearMatch | NewGearMatch | null {
  const exifModel = photo.model?.trim();
  if (!exifModel) return null;
  const brand = entry?.brand ?? normalizeBrand(photo.make ?? '', exifModel);
  const keys = entry ? getEntryKeys(entry) : [getBodyKey(exifModel, brand)];

  const brandItems = inventory.filter(
    (item) => item.kind === 'body' && isSameBrand(normalizeBrand(item.brand), brand),
  );
  const modelItems = brandItems.filter(
    (item) => (entry && item.catalogId === entry.id) || keys.includes(getBodyKey(item.model, brand)),
  );
  // The serial number also identifies an item that the user entered under a name of their own.
  const typedItems = brandItems.filter((item) => !item.catalogId);
  const item = findItemBySerial(typedItems, photo.bodySerial) ?? selectBySerial(modelItems, photo.bodySerial);
  if (item) return { status: 'owned', item };

  const model = removeBrandPrefix(exifModel, brand);
  const draft = createGearDraft(
    entry ?? { kind: 'body', brand, model, ...describeUnknownBody(photo) },
    currency,
  );
  return { status: 'new', draft: { ...draft, serial: toDraftSerial(photo.bodySerial) }, candidates: [] };
}

import type { CatalogEntry } from '@/types/catalog';
import type { GearItem } from '@/types/gear';

import { getBrandFamily } from './bodyNames';
import { createGearDraft } from './createGearDraft';
import { findItemsByOptics, findNamedItems } from './findOwnedLenses';
import { fitsBody } from './fitsBody';
import type { BodyDescription, GearMatch, GearMatchContext, PhotoGearFields } from './gearMatch';
import { identifyLens, type LensIdentity } from './identifyLens';
import { canTakePhoto, rankLensCandidates } from './lensCandidates';
import { isSonyFallbackName } from './lensSignature';
import { findItemBySerial, toDraftSerial } from './serialNumbers';

function matchUnnamedLens(
  photo: PhotoGearFields,
  body: BodyDescription,
  lenses: readonly CatalogEntry[],
  items: readonly GearItem[],
): GearMatch | null {
  const ownedIds = new Set(items.map((item) => item.catalogId));
  const candidates = lenses.filter(
    (lens) => lens.mount === body.mount && canTakePhoto(lens, photo) && !ownedIds.has(lens.id),
  );
  return candidates.length > 0
    ? { status: 'candidates', candidates: rankLensCandidates(candidates, body) }
    : null;
}

/** Returns the catalogue lenses that an unidentified lens may be. */
function findCandidates({ name, entry, description, similarLenses }: LensIdentity): CatalogEntry[] {
  if (entry || !name) return [];
  if (isSonyFallbackName(name)) return similarLenses.filter(({ brand }) => brand !== 'Sony');
  const family = getBrandFamily(description.brand);
  return similarLenses.filter(({ brand }) => !family || getBrandFamily(brand) === family);
}

export function matchLens(
  photo: PhotoGearFields,
  body: BodyDescription,
  { catalog, inventory, currency }: GearMatchContext,
): GearMatch | null {
  const lenses = catalog.filter(({ kind }) => kind === 'lens');
  const items = inventory.filter(({ kind }) => kind === 'lens');
  const identity = identifyLens(photo, body, lenses);
  if (!identity) return matchUnnamedLens(photo, body, lenses, items);

  // A lens's EXIF serial number often differs from the engraved one, so it only chooses among matches.
  const namedItems = findNamedItems(items, identity, body);
  const similarItems = findItemsByOptics(items, identity, body);
  const item =
    findItemBySerial([...namedItems, ...similarItems], photo.lensSerial) ??
    namedItems.find((namedItem) => fitsBody(namedItem, body)) ??
    namedItems[0] ??
    (similarItems.length === 1 ? similarItems[0] : undefined);
  if (item) return { status: 'owned', item };
  // Several owned lenses fit: none can be linked, and none needs adding.
  if (similarItems.length > 1) return null;

  return {
    status: 'new',
    draft: { ...createGearDraft(identity.description, currency), serial: toDraftSerial(photo.lensSerial) },
    candidates: rankLensCandidates(findCandidates(identity), body),
  };
}

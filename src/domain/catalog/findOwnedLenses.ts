import type { CatalogEntry } from '@/types/catalog';
import type { GearItem } from '@/types/gear';

import { formatGearName } from '../gear/gearNames';
import { getBrandFamily, normalizeBrand } from './bodyNames';
import { hasSameOptics, isLensNamed } from './compareLenses';
import { fitsBody } from './fitsBody';
import type { BodyDescription } from './gearMatch';
import type { LensIdentity } from './identifyLens';
import { isGenericLensName, isSonyFallbackName } from './lensSignature';
import { parseLensName, type ParsedLensName } from './parseLensName';

const VERSION_PATTERN = /\b(II+|G2|mark|mk)\b/i;

/** Returns true if `item` was created from one of `versions`, or entered under the same name. */
function isOwnedAs(item: GearItem, name: ParsedLensName, versions: readonly CatalogEntry[]): boolean {
  if (item.focalMinMm !== undefined && !hasSameOptics(item, name.optics)) return false;
  if (versions.some((entry) => entry.id === item.catalogId)) return true;
  const itemName = parseLensName(`${item.brand} ${item.model}`);
  if (itemName && versions.some((entry) => isLensNamed(entry, itemName))) return true;
  return isLensNamed({ brand: normalizeBrand(item.brand), model: item.model }, name);
}

/** Returns true for a typed name such as `100-500`, where the brand has only one lens with those optics. */
function isAbbreviatedAs(
  item: GearItem,
  entry: CatalogEntry,
  similarLenses: readonly CatalogEntry[],
): boolean {
  return (
    !item.catalogId &&
    item.maxAperture !== undefined &&
    !VERSION_PATTERN.test(item.model) &&
    getBrandFamily(normalizeBrand(item.brand)) === getBrandFamily(entry.brand) &&
    similarLenses.every(
      (lens) =>
        lens.brand !== entry.brand || lens.mount !== (item.mount ?? lens.mount) || lens.model === entry.model,
    ) &&
    (item.mount ?? entry.mount) === entry.mount
  );
}

/** Returns the items that are the identified lens, leaving out its versions for other camera systems. */
export function findNamedItems(
  items: readonly GearItem[],
  { name, versions, description }: LensIdentity,
  body: BodyDescription,
): GearItem[] {
  const isOtherVersion = (item: GearItem) =>
    versions.some((version) => version.id === item.catalogId) &&
    !fitsBody(item, body) &&
    versions.some((version) => version.mount === body.mount);
  const expectedName = formatGearName(description).toLowerCase();
  const isNamed = (item: GearItem) =>
    formatGearName(item).toLowerCase() === expectedName || (name && isOwnedAs(item, name, versions));
  return items.filter((item) => isNamed(item) && !isOtherVersion(item));
}

/** Returns the items that only their optics can identify, because their name or the photo's is incomplete. */
export function findItemsByOptics(
  items: readonly GearItem[],
  { name, entry, similarLenses }: LensIdentity,
  body: BodyDescription,
): GearItem[] {
  if (!name) return [];
  const similarItems = items.filter((item) => hasSameOptics(item, name.optics) && fitsBody(item, body));
  if (entry) return similarItems.filter((item) => isAbbreviatedAs(item, entry, similarLenses));
  if (isSonyFallbackName(name)) return similarItems.filter((item) => item.brand !== 'Sony');
  return isGenericLensName(name) ? similarItems : [];
}

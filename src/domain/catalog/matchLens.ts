import type { CatalogEntry } from '@/types/catalog';
import type { GearItem } from '@/types/gear';

import { isMountCompatible } from '../gear/optics';
import { normalizeBrand } from './bodyNames';
import { hasSameOptics, isLensNamed } from './compareLenses';
import { createGearDraft, type GearDescription } from './createGearDraft';
import { describeUnknownLens } from './describeUnknownLens';
import type { BodyDescription, GearMatch, GearMatchContext, PhotoGearFields } from './gearMatch';
import { canTakePhoto, rankLensCandidates } from './lensCandidates';
import { isGenericLensName, isSonyFallbackName } from './lensSignature';
import { getAdaptedMount } from './mounts';
import { parseLensName, type ParsedLensName } from './parseLensName';
import { readLensOptics } from './readLensOptics';
import { findItemBySerial, toDraftSerial } from './serialNumbers';

/** What cameras append for a teleconverter: ` + 1.4x`, ` Z TC-2.0x`. */
const TELECONVERTER_SUFFIX = /\s*(\+| Z TC-).*/;

/** Parses the lens name; without one, builds a generic name from LensInfo. */
function readLensName(photo: PhotoGearFields): ParsedLensName | null {
  const optics = readLensOptics(photo);
  const name = photo.lens?.trim()
    ? parseLensName(photo.lens.replace(TELECONVERTER_SUFFIX, ''))
    : { prefix: '', suffix: '' };
  return name && optics ? { ...name, optics } : null;
}

function fitsBody(lens: Pick<GearItem, 'mount'>, { mount }: BodyDescription): boolean {
  const adaptedMount = getAdaptedMount(mount);
  return isMountCompatible({ mount }, lens) || (adaptedMount !== undefined && lens.mount === adaptedMount);
}

/** Of one lens's mount versions, returns the native one, else the adapted one, else the first. */
function selectVersion(entries: readonly CatalogEntry[], body: BodyDescription): CatalogEntry | undefined {
  const fittingEntries = entries.filter((entry) => fitsBody(entry, body));
  const [first, ...others] = fittingEntries.length > 0 ? fittingEntries : entries;
  if (others.some((entry) => entry.brand !== first?.brand || entry.model !== first.model)) return undefined;
  return others.find((entry) => entry.mount === body.mount) ?? first;
}

/** The serial number in EXIF often differs from the engraved one, so it only chooses among `items`. */
function selectItem(
  items: readonly GearItem[],
  photo: PhotoGearFields,
  body: BodyDescription,
): GearItem | undefined {
  return findItemBySerial(items, photo.lensSerial) ?? items.find((item) => fitsBody(item, body)) ?? items[0];
}

/** Returns true if `item` is one of `entries`, or was entered under the same name. */
function isOwnedAs(item: GearItem, name: ParsedLensName, entries: readonly CatalogEntry[]): boolean {
  if (item.focalMinMm !== undefined && !hasSameOptics(item, name.optics)) return false;
  if (entries.some((entry) => entry.id === item.catalogId)) return true;
  const itemName = parseLensName(`${item.brand} ${item.model}`);
  if (itemName && entries.some((entry) => isLensNamed(entry, itemName))) return true;
  return isLensNamed({ brand: normalizeBrand(item.brand), model: item.model }, name);
}

/** Returns the items that a name without a maker or series may denote. */
function findItemsByOptics(
  items: readonly GearItem[],
  name: ParsedLensName,
  body: BodyDescription,
): GearItem[] {
  const matchingItems = items.filter((item) => hasSameOptics(item, name.optics) && fitsBody(item, body));
  if (isGenericLensName(name)) return matchingItems;
  return isSonyFallbackName(name) ? matchingItems.filter((item) => item.brand !== 'Sony') : [];
}

function matchUnnamedLens(
  photo: PhotoGearFields,
  body: BodyDescription,
  lenses: readonly CatalogEntry[],
  items: readonly GearItem[],
): GearMatch | null {
  const fittingLenses = lenses.filter(
    (lens) =>
      lens.mount === body.mount &&
      canTakePhoto(lens, photo) &&
      !items.some((item) => item.catalogId === lens.id),
  );
  return fittingLenses.length > 0
    ? { status: 'candidates', candidates: rankLensCandidates(fittingLenses, body) }
    : null;
}

export function matchLens(
  photo: PhotoGearFields,
  body: BodyDescription,
  { catalog, inventory, currency }: GearMatchContext,
): GearMatch | null {
  const lenses = catalog.filter(({ kind }) => kind === 'lens');
  const items = inventory.filter(({ kind }) => kind === 'lens');
  const name = readLensName(photo);
  if (!name && !photo.lens?.trim()) return matchUnnamedLens(photo, body, lenses, items);

  const similarLenses = name ? lenses.filter((lens) => hasSameOptics(lens, name.optics)) : [];
  const entries = name ? similarLenses.filter((lens) => isLensNamed(lens, name)) : [];
  const entry = selectVersion(entries, body);
  const description: GearDescription = entry ?? describeUnknownLens(photo, name, body, lenses);

  const namedItems = items.filter((item) =>
    name ? isOwnedAs(item, name, entries) : item.model.toLowerCase() === description.model.toLowerCase(),
  );
  const namedItem = selectItem(namedItems, photo, body);
  if (namedItem) return { status: 'owned', item: namedItem };

  const possibleItems = name && !entry ? findItemsByOptics(items, name, body) : [];
  if (possibleItems.length > 0) {
    const item =
      possibleItems.length === 1 ? possibleItems[0] : findItemBySerial(possibleItems, photo.lensSerial);
    // Several owned lenses fit: none can be linked, and none needs adding.
    return item ? { status: 'owned', item } : null;
  }

  const candidates = entry ? [] : similarLenses.filter((lens) => body.mount && fitsBody(lens, body));
  return {
    status: 'new',
    draft: { ...createGearDraft(description, currency), serial: toDraftSerial(photo.lensSerial) },
    candidates: rankLensCandidates(candidates, body),
  };
}

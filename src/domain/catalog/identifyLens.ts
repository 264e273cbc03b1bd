import type { CatalogEntry } from '@/types/catalog';

import { hasSameOptics, isLensNamed } from './compareLenses';
import type { GearDescription } from './createGearDraft';
import { describeUnknownLens } from './describeUnknownLens';
import { fitsBody } from './fitsBody';
import type { BodyDescription, PhotoGearFields } from './gearMatch';
import { parseLensName, type ParsedLensName } from './parseLensName';
import { readLensOptics } from './readLensOptics';

export interface LensIdentity {
  /** Null if the lens name states no focal length. */
  name: ParsedLensName | null;
  /** The catalogue entries with that name, one per mount. */
  versions: CatalogEntry[];
  /** The version for the photo's body. */
  entry: CatalogEntry | undefined;
  /** `entry`, or else what the metadata states. */
  description: GearDescription;
  /** The catalogue lenses with the same optics that fit the body. */
  similarLenses: CatalogEntry[];
}

/** What cameras append for a teleconverter: ` + 1.4x`, ` Z TC-2.0x`. */
const TELECONVERTER_SUFFIX = /(\+| Z TC-).*/;

/** Parses the lens name; without one, builds a generic name from LensInfo. */
function readLensName(photo: PhotoGearFields): ParsedLensName | null {
  const optics = readLensOptics(photo);
  const name = photo.lens?.trim()
    ? parseLensName(photo.lens.replace(TELECONVERTER_SUFFIX, ''))
    : { prefix: '', suffix: '' };
  return name && optics ? { ...name, optics } : null;
}

/** Returns the native version, else the adapted one, else the first; none if `entries` are different lenses. */
function selectVersion(entries: readonly CatalogEntry[], body: BodyDescription): CatalogEntry | undefined {
  const fittingEntries = entries.filter((entry) => fitsBody(entry, body));
  const [first, ...others] = fittingEntries.length > 0 ? fittingEntries : entries;
  if (others.some((entry) => entry.brand !== first?.brand || entry.model !== first.model)) return undefined;
  return others.find((entry) => entry.mount === body.mount) ?? first;
}

/** Looks the photo's lens up in `lenses`. Returns null if the photo has neither a lens name nor LensInfo. */
export function identifyLens(
  photo: PhotoGearFields,
  body: BodyDescription,
  lenses: readonly CatalogEntry[],
): LensIdentity | null {
  const name = readLensName(photo);
  if (!name && !photo.lens?.trim()) return null;
  const sameOpticsLenses = name ? lenses.filter((lens) => hasSameOptics(lens, name.optics)) : [];
  const versions = name ? sameOpticsLenses.filter((lens) => isLensNamed(lens, name)) : [];
  const entry = selectVersion(versions, body);
  return {
    name,
    versions,
    entry,
    description: entry ?? describeUnknownLens(photo, name, body, lenses),
    similarLenses: body.mount ? sameOpticsLenses.filter((lens) => fitsBody(lens, body)) : [],
  };
}

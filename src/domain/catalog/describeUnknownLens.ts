import type { CatalogEntry } from '@/types/catalog';

import { getBrandFamily, normalizeBrand, removeBrandPrefix } from './bodyNames';
import type { GearDescription } from './createGearDraft';
import type { BodyDescription, PhotoGearFields } from './gearMatch';
import { isGenericLensName, isSonyFallbackName, mentionsBrand } from './lensSignature';
import { formatLensName, hasStabiliserMarking, type ParsedLensName } from './parseLensName';
import { readLensOptics } from './readLensOptics';

/** Returns a lens of the body's maker with the same series prefix, such as `RF-S` or `NIKKOR Z DX`. */
function findSeriesLens(
  name: ParsedLensName,
  body: BodyDescription,
  lenses: readonly CatalogEntry[],
): CatalogEntry | undefined {
  if (!name.prefix || isGenericLensName(name) || isSonyFallbackName(name)) return undefined;
  const bodyFamily = getBrandFamily(body.brand ?? '');
  const seriesPrefix = `${name.prefix.toLowerCase()} `;
  return lenses.find(
    ({ brand, model }) =>
      model.toLowerCase().startsWith(seriesPrefix) &&
      getBrandFamily(brand) === bodyFamily &&
      /\d/.test(model.charAt(seriesPrefix.length)),
  );
}

function findMentionedBrand(name: ParsedLensName, lenses: readonly CatalogEntry[]): string | undefined {
  return [...new Set(lenses.map(({ brand }) => brand))].find((brand) => mentionsBrand(name, brand));
}

/** Returns what the metadata reveals about a lens that the catalogue lacks or cannot identify. */
export function describeUnknownLens(
  photo: PhotoGearFields,
  name: ParsedLensName | null,
  body: BodyDescription,
  lenses: readonly CatalogEntry[],
): GearDescription {
  const seriesLens = name && findSeriesLens(name, body, lenses);
  const brand =
    (name && findMentionedBrand(name, lenses)) ?? seriesLens?.brand ?? normalizeBrand(photo.lensMake ?? '');
  const fullName = name ? formatLensName(name) : (photo.lens ?? '').trim();
  return {
    kind: 'lens',
    brand,
    model: removeBrandPrefix(fullName, brand),
    ...(name?.optics ?? readLensOptics(photo)),
    mount: seriesLens?.mount ?? body.mount,
    sensorFormat: seriesLens?.sensorFormat,
    cropFactor: seriesLens?.cropFactor,
    stabilised: hasStabiliserMarking(fullName) || undefined,
  };
}

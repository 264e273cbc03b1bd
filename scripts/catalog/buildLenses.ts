import { z } from 'zod/v3';

import { getBrandFamily } from '@/domain/catalog/bodyNames';
import { getSensorFormat } from '@/domain/catalog/getSensorFormat';
import { findTamronCode, getLensSignature, mentionsBrand } from '@/domain/catalog/lensSignature';
import { getMountRank } from '@/domain/catalog/mounts';
import { hasStabiliserMarking, parseLensName, type ParsedLensName } from '@/domain/catalog/parseLensName';
import type { BundledCatalogEntry } from '@/types/catalog';

import { formatSourceLensName, getLensBrand } from './formatSourceLensName';
import { getLensCropFactor } from './getLensCropFactor';
import type { LensfunItem } from './readLensfun';
import {
  booleanCell,
  listCell,
  mountsCell,
  optionalNumberCell,
  readTable,
  TABLE_DIRECTORY,
} from './readTable';

interface Lens {
  brand: string;
  model: string;
  mounts: string[];
  exifNames: string[];
  calibrationCropFactor?: number;
  cropFactor?: number;
  stabilised?: boolean;
}

/** Lensfun's profiles of a lens with a converter attached. */
const CONVERTER_PATTERN = /\+|converter/;

const LABEL_PATTERN = /^(Canon|Carl|Minolta|Nikon|Sigma|Sony|Tamron|Tokina|Vivitar|Zeiss)\b|^200-500mm/i;

const renameRowSchema = z.object({
  brand: z.string(),
  sourceModel: z.string(),
  model: z.string().optional(),
});
const lensRowSchema = z.object({
  brand: z.string(),
  mounts: mountsCell,
  model: z.string(),
  cropFactor: optionalNumberCell,
  stabilised: booleanCell.optional(),
  exifNames: listCell,
});

function parseModel(model: string): ParsedLensName {
  const parsedName = parseLensName(model);
  if (!parsedName?.optics.maxAperture) throw new Error(`model has no focal length or aperture: "${model}"`);
  return parsedName;
}

function getLensKey(brand: string, name: ParsedLensName): string {
  const signature = getLensSignature(name, brand);
  return [getBrandFamily(brand), ...Object.values(name.optics), signature, findTamronCode(name)].join('/');
}

/** Most Lensfun names are labels decoded from maker notes; only the others are EXIF values. */
function getExifNames(item: LensfunItem): string[] {
  const isLabel = item.exifName === item.englishName || LABEL_PATTERN.test(item.exifName);
  return isLabel ? [] : [item.exifName];
}

/** Applies `lensRenames.csv`, in which an empty `model` removes the lens. */
function readSourceLenses(items: readonly LensfunItem[]): Lens[] {
  const renames = readTable(`${TABLE_DIRECTORY}/lensRenames.csv`, renameRowSchema);
  const unusedRenames = new Set(renames);
  const lenses = items.flatMap((item) => {
    const brand = getLensBrand(item);
    const sourceModel = formatSourceLensName(item);
    if (!sourceModel || item.mounts.length === 0 || CONVERTER_PATTERN.test(item.englishName)) return [];
    const rename = renames.find((row) => row.brand === brand && row.sourceModel === sourceModel);
    if (rename) unusedRenames.delete(rename);
    const model = rename ? rename.model : sourceModel;
    if (!model) return [];
    return {
      brand,
      model,
      mounts: item.mounts,
      exifNames: getExifNames(item),
      calibrationCropFactor: item.cropFactor,
    };
  });
  if (unusedRenames.size > 0) throw new Error(`renames match no lens: ${JSON.stringify([...unusedRenames])}`);
  return lenses;
}

/**
 * Keeps an EXIF name only if matching needs it and it is specific to the lens. Sony bodies report many
 * third-party lenses as `E 85mm F1.8`, and other bodies as `35mm f/2`.
 */
function selectExifNames({ brand, model, exifNames }: Lens): string[] {
  const seenKeys = new Set([getLensKey(brand, parseModel(model))]);
  return exifNames.filter((exifName) => {
    const name = parseLensName(exifName);
    if (!name || seenKeys.has(getLensKey(brand, name))) return false;
    seenKeys.add(getLensKey(brand, name));
    return mentionsBrand(name, brand) || !/^(E|AF)?\s*\d*$/.test(name.prefix + name.suffix);
  });
}

function toEntry(lens: Lens): Omit<BundledCatalogEntry, 'id' | 'kind'> {
  const mounts = [...new Set(lens.mounts)].sort((left, right) => getMountRank(left) - getMountRank(right));
  const cropFactor = lens.cropFactor ?? getLensCropFactor({ ...lens, mounts });
  return {
    brand: lens.brand,
    model: lens.model,
    ...parseModel(lens.model).optics,
    ...(mounts.length === 1 ? { mount: mounts[0] } : { mounts }),
    sensorFormat: getSensorFormat(cropFactor),
    cropFactor,
    stabilised: lens.stabilised ?? hasStabiliserMarking(lens.model),
    exifNames: selectExifNames(lens),
  };
}

/** Merges Lensfun's profiles of one lens, then applies `lenses.csv`, whose names and mounts win. */
export function buildLenses(items: readonly LensfunItem[]): Omit<BundledCatalogEntry, 'id' | 'kind'>[] {
  const lensesByKey = new Map<string, Lens>();
  for (const lens of readSourceLenses(items)) {
    const key = getLensKey(lens.brand, parseModel(lens.model));
    const known = lensesByKey.get(key) ?? lens;
    lensesByKey.set(key, {
      ...known,
      mounts: [...known.mounts, ...lens.mounts],
      exifNames: [...known.exifNames, ...lens.exifNames],
      calibrationCropFactor: Math.min(known.calibrationCropFactor ?? 1, lens.calibrationCropFactor ?? 1),
    });
  }
  for (const row of readTable(`${TABLE_DIRECTORY}/lenses.csv`, lensRowSchema)) {
    const key = getLensKey(row.brand, parseModel(row.model));
    lensesByKey.set(key, {
      ...row,
      exifNames: [...row.exifNames, ...(lensesByKey.get(key)?.exifNames ?? [])],
    });
  }
  return [...lensesByKey.values()].map(toEntry);
}

import { z } from 'zod/v3';

import { getBodyKey, getBrandFamily, normalizeBrand, removeBrandPrefix } from '@/domain/catalog/bodyNames';
import { parseLensName } from '@/domain/catalog/parseLensName';
import { getSensorFormat } from '@/domain/catalog/getSensorFormat';

import { formatBodyName } from './formatBodyName';
import type { Body } from './readBodyFacts';
import type { LensfunItem } from './readLensfun';
import {
  booleanCell,
  listCell,
  mountsCell,
  optionalNumberCell,
  readTable,
  TABLE_DIRECTORY,
} from './readTable';

const MAJOR_BRANDS = /^(Canon|Fujifilm|Leica|Nikon|Olympus|OM System|Panasonic|Pentax|Ricoh|Sony)$/;
/** Small-sensor compacts before this year are included only if Lensfun lists them. */
const FIRST_COMPACT_YEAR = 2014;
const FIRST_PREMIUM_COMPACT_YEAR = 2012;
const MAX_PREMIUM_CROP_FACTOR = 5.2;
/** Film cameras, digital backs, lens modules, and the Nikon DL series, which was never sold. */
const EXCLUDED_MODELS = /^(35mm film|500 mech|H3D|Zenit|2\.8E|645$|ZD$|IQ1|P 25|GXR|DL\d\d-|M9 Titanium)/;

const bodyRowSchema = z.object({
  brand: z.string(),
  model: z.string(),
  year: optionalNumberCell,
  megapixels: optionalNumberCell,
  mount: mountsCell,
  cropFactor: optionalNumberCell,
  lens: z.string().optional(),
  exifNames: listCell,
});
const stabilisationRowSchema = z.object({
  brand: z.string(),
  stabilised: booleanCell,
  modelPattern: z.string(),
});

function getLookupKey(brand: string, name: string): string {
  return `${getBrandFamily(brand)}/${getBodyKey(name, brand)}`;
}

/** Bodies by each of their names. A model name takes precedence over another body's regional name. */
class BodyIndex {
  private readonly bodiesByKey = new Map<string, Body>();

  add(body: Body): Body {
    this.bodiesByKey.set(getLookupKey(body.brand, body.model), body);
    this.addNames(body, body.exifNames.splice(0));
    return body;
  }

  addNames(body: Body, names: readonly string[]): void {
    for (const name of names) {
      const key = getLookupKey(body.brand, name);
      if (this.bodiesByKey.has(key)) continue;
      this.bodiesByKey.set(key, body);
      body.exifNames.push(removeBrandPrefix(name, body.brand));
    }
  }

  find(brand: string, name: string): Body | undefined {
    return this.bodiesByKey.get(getLookupKey(brand, name));
  }

  getBodies(): Body[] {
    return [...new Set(this.bodiesByKey.values())];
  }
}

/** Adds the rows of `bodies.csv`, and overrides source values with their non-empty cells. */
function applyBodyTable(index: BodyIndex): Body[] {
  return readTable(`${TABLE_DIRECTORY}/bodies.csv`, bodyRowSchema).map((row) => {
    const { brand, model } = row;
    const body = index.find(brand, model) ?? index.add({ brand, model, exifNames: [] });
    body.year = row.year ?? body.year;
    body.megapixels = row.megapixels ?? body.megapixels;
    body.mount = row.mount[0];
    body.cropFactor = row.cropFactor ?? body.cropFactor;
    if (row.lens) Object.assign(body, parseLensName(row.lens)?.optics);
    index.addNames(body, row.exifNames);
    return body;
  });
}

/** Adds mounts and EXIF names, and the interchangeable-lens bodies that only Lensfun has. */
function applyLensfun(index: BodyIndex, cameras: readonly LensfunItem[]): Body[] {
  return cameras.flatMap(({ maker, exifName, englishName, mounts: [mount], cropFactor }) => {
    const brand = normalizeBrand(maker, exifName);
    const model = formatBodyName(englishName, brand);
    const knownBody = index.find(brand, exifName) ?? index.find(brand, model);
    const body = knownBody ?? (mount ? index.add({ brand, model, exifNames: [] }) : undefined);
    if (!body) return [];
    body.mount ??= mount;
    body.cropFactor ??= cropFactor;
    // Lensfun lists some compacts once per aspect ratio.
    if (!/\d:\d/.test(exifName)) index.addNames(body, [exifName]);
    return [body];
  });
}

function isRecentCompact({ brand, year = 0, cropFactor = Infinity }: Body): boolean {
  if (cropFactor < 3) return true;
  if (cropFactor <= MAX_PREMIUM_CROP_FACTOR && year >= FIRST_PREMIUM_COMPACT_YEAR) return true;
  return MAJOR_BRANDS.test(brand) && year >= FIRST_COMPACT_YEAR;
}

function isComplete(body: Body): boolean {
  if (body.mount) return true;
  const { focalMinMm, focalMaxMm, maxAperture, maxApertureTele } = body;
  return Boolean(focalMinMm && maxAperture && (focalMinMm === focalMaxMm || maxApertureTele));
}

/** Interchangeable-lens bodies get the nominal crop factor that photographers calculate with. */
function roundCropFactor({ brand, cropFactor, mount }: Body): number | undefined {
  if (cropFactor === undefined) return undefined;
  if (getSensorFormat(cropFactor) === 'FF') return 1;
  if (!mount || cropFactor < 1) return Math.round(cropFactor * 100) / 100;
  // The source has 1.55 or 1.56 for some sensors that their makers rate as 1.5.
  if (brand !== 'Canon' && cropFactor > 1.5 && cropFactor < 1.6) return 1.5;
  return Math.round(cropFactor * 10) / 10;
}

/** The first row of `stabilisation.csv` whose pattern matches decides; `*` matches any text. */
function createStabilisationLookup(): (body: Body) => boolean | undefined {
  const rules = readTable(`${TABLE_DIRECTORY}/stabilisation.csv`, stabilisationRowSchema).map((row) => ({
    ...row,
    pattern: new RegExp(`^${row.modelPattern.replace(/[().]/g, '\\$&').replace(/\*/g, '.*')}$`),
  }));
  return ({ brand, model }) =>
    rules.find((rule) => rule.brand === brand && rule.pattern.test(model))?.stabilised;
}

export function buildBodies(factBodies: readonly Body[], cameras: readonly LensfunItem[]): Body[] {
  const index = new BodyIndex();
  // Ascending years let the newer of two bodies with one display name replace the older.
  [...factBodies]
    .sort((left, right) => (left.year ?? 0) - (right.year ?? 0))
    .forEach((body) => index.add(body));
  const listedBodies = new Set([...applyBodyTable(index), ...applyLensfun(index, cameras)]);
  const findStabilisation = createStabilisationLookup();
  return index
    .getBodies()
    .filter((body) => listedBodies.has(body) || isRecentCompact(body))
    .filter((body) => isComplete(body) && !EXCLUDED_MODELS.test(body.model))
    .map((body) => ({
      ...body,
      cropFactor: roundCropFactor(body),
      sensorFormat: body.cropFactor ? getSensorFormat(body.cropFactor) : undefined,
      stabilised: findStabilisation(body),
    }));
}

// Usage: npm run generate:catalog -- SOURCE_DIRECTORY
import { createHash } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod/v3';

import { getBodyKey, getBrandFamily } from '@/domain/catalog/bodyNames';
import { getMountRank } from '@/domain/catalog/mounts';
import type { BundledCatalogEntry } from '@/types/catalog';
import type { GearKind } from '@/types/gear';

import { buildBodies } from './buildBodies';
import { buildLenses } from './buildLenses';
import { readBodyFacts } from './readBodyFacts';
import { readLensfun } from './readLensfun';
import { optionalNumberCell, readTable, TABLE_DIRECTORY } from './readTable';

type EntryFields = Omit<BundledCatalogEntry, 'id' | 'kind'>;

const OUTPUT_PATH = 'src/data/catalog.json';
const ID_LENGTH = 8;
const CAMERA_MAKERS = /^(Canon|Fujifilm|Hasselblad|Leica|Nikon|Olympus|OM System|Panasonic|Pentax|Sony)$/;

const accessoryRowSchema = z.object({ brand: z.string(), model: z.string(), ndStops: optionalNumberCell });

/** Inventory items store the ID, so it depends only on the entry's own kind and normalised name. */
function createEntry(kind: GearKind, fields: EntryFields): BundledCatalogEntry {
  const { brand, model } = fields;
  const name = kind === 'body' ? getBodyKey(model, brand) : model.toLowerCase();
  const digest = createHash('sha256')
    .update(`${kind}/${getBrandFamily(brand)}/${name}`)
    .digest('hex');
  const { exifNames, ...specification } = fields;
  return { id: digest.slice(0, ID_LENGTH), kind, ...specification, exifNames };
}

/** A body without a year is one that only Lensfun lists. */
function compareBodies(left: EntryFields, right: EntryFields): number {
  const isPhone = ({ brand }: EntryFields) => Number(brand === 'Apple');
  return (
    isPhone(left) - isPhone(right) ||
    (right.year ?? 0) - (left.year ?? 0) ||
    left.model.localeCompare(right.model, 'en')
  );
}

/** The sources date no lens, so current mounts and later versions stand in for recency. */
function compareLenses(left: EntryFields, right: EntryFields): number {
  const isThirdParty = ({ brand }: EntryFields) => Number(!CAMERA_MAKERS.test(brand));
  const getRank = ({ mount, mounts }: EntryFields) => getMountRank(mount ?? mounts?.[0]);
  const getVersion = ({ model }: EntryFields) => /(?<!Di) (II+|G2)\b/.exec(model)?.[1]?.length ?? 1;
  return (
    isThirdParty(left) - isThirdParty(right) ||
    getRank(left) - getRank(right) ||
    (left.focalMinMm ?? 0) - (right.focalMinMm ?? 0) ||
    (left.focalMaxMm ?? 0) - (right.focalMaxMm ?? 0) ||
    (left.maxAperture ?? 0) - (right.maxAperture ?? 0) ||
    getVersion(right) - getVersion(left) ||
    left.model.localeCompare(right.model, 'en')
  );
}

function generateCatalog(sourceDirectory: string): void {
  const lensfun = readLensfun(path.join(sourceDirectory, 'lensfun'));
  const bodies = buildBodies(readBodyFacts(path.join(sourceDirectory, 'body-facts.csv')), lensfun.cameras);
  const lenses = buildLenses(lensfun.lenses);
  const accessories = readTable(`${TABLE_DIRECTORY}/accessories.csv`, accessoryRowSchema);
  const entries = [
    ...bodies.sort(compareBodies).map((body) => createEntry('body', body)),
    ...lenses.sort(compareLenses).map((lens) => createEntry('lens', lens)),
    ...accessories.map((accessory) => createEntry('accessory', { ...accessory, exifNames: [] })),
  ];
  // One entry per line keeps diffs readable.
  writeFileSync(OUTPUT_PATH, `[\n${entries.map((entry) => JSON.stringify(entry)).join(',\n')}\n]\n`);
  console.log(
    `${OUTPUT_PATH}: ${bodies.length} bodies, ${lenses.length} lenses, ${accessories.length} accessories`,
  );
}

const sourceDirectory = process.argv[2];
if (!sourceDirectory) throw new Error('Pass the directory that contains lensfun/ and body-facts.csv.');
generateCatalog(sourceDirectory);

// Usage: npm run evaluate -- DATA_DIRECTORY gearMatching
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod/v3';

import type { GearMatch } from '@/domain/catalog/gearMatch';
import { matchPhotoGear } from '@/domain/catalog/matchPhotoGear';
import { formatGearName } from '@/domain/gear/gearNames';

import { catalog } from '../../test/fixtures/catalog';
import { readTable } from '../catalog/readTable';

/** Model-labelled catalogue name for each EXIF value; an empty cell means that no entry may match. */
const LABELS_PATH = 'scripts/evaluations/gearMatchingLabels.csv';

const labelSchema = z.object({ exifName: z.string(), catalogName: z.string().optional() });
const photoSchema = z.object({
  make: z.string().nullable(),
  model: z.string().nullable(),
  lens: z.string().nullable(),
  focalMm: z.number().nullable(),
  focal35Mm: z.number().nullable(),
  aperture: z.number().nullable(),
});

/** Catalogue names by distinct EXIF value; undefined where no entry matched. */
type Results = Map<string, string | undefined>;

function getCatalogName(match: GearMatch): string | undefined {
  return match.status === 'new' && match.draft.catalogId ? formatGearName(match.draft) : undefined;
}

function reportResults(title: string, results: Results, labels: Results): void {
  const matchCount = [...results.values()].filter(Boolean).length;
  const errors = [...results].filter(
    ([exifName, name]) => !labels.has(exifName) || labels.get(exifName) !== name,
  );
  const wrongCount = errors.filter(([, name]) => name).length;
  const share = ((100 * matchCount) / results.size).toFixed(0);
  console.log(
    `  ${title}: ${matchCount} of ${results.size} match the catalogue (${share} %), ${wrongCount} wrongly`,
  );
  for (const [exifName, name] of errors) {
    console.log(
      `    "${exifName}": expected ${labels.get(exifName) ?? 'no match'}, got ${name ?? 'no match'}`,
    );
    process.exitCode = 1;
  }
}

function evaluateGearMatching(dataDirectory: string): void {
  const expectedJson = readFileSync(path.join(dataDirectory, 'photo-metadata/expected.json'), 'utf8');
  const context = { catalog, inventory: [], currency: 'EUR' };
  const bodies: Results = new Map();
  const lenses: Results = new Map();
  for (const photo of z.array(photoSchema).parse(JSON.parse(expectedJson))) {
    const { body, lens } = matchPhotoGear(photo, context);
    if (photo.model && body) bodies.set(photo.model, getCatalogName(body));
    if (photo.lens && lens) lenses.set(photo.lens, getCatalogName(lens));
  }
  const labels = new Map(readTable(LABELS_PATH, labelSchema).map((row) => [row.exifName, row.catalogName]));
  reportResults('Distinct bodies', bodies, labels);
  reportResults('Distinct interchangeable lenses', lenses, labels);
}

const dataDirectory = process.argv[2];
if (!dataDirectory) throw new Error('Pass the directory that contains photo-metadata/.');
evaluateGearMatching(dataDirectory);

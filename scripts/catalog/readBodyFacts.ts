import { z } from 'zod/v3';

import { normalizeBrand } from '@/domain/catalog/bodyNames';
import type { BundledCatalogEntry } from '@/types/catalog';

import { formatBodyName } from './formatBodyName';
import { optionalNumberCell, readTable } from './readTable';

export type Body = Omit<BundledCatalogEntry, 'id' | 'kind'>;

const OM_SYSTEM_MODELS = /^OM( |-\d)/;

const factsRowSchema = z.object({
  brand: z.string(),
  model: z.string(),
  year: optionalNumberCell,
  megapixels: optionalNumberCell,
  crop_factor: optionalNumberCell,
  fixed_lens_focal_min_35mm: optionalNumberCell,
  fixed_lens_focal_max_35mm: optionalNumberCell,
  fixed_lens_aperture_wide: optionalNumberCell,
  fixed_lens_aperture_tele: optionalNumberCell,
  aliases: z.string().optional(),
});
type FactsRow = z.infer<typeof factsRowSchema>;

function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

/** The source states 35 mm equivalents; the catalogue stores physical focal lengths. */
function getFixedLens(row: FactsRow): Partial<Body> {
  const { fixed_lens_focal_min_35mm: minimumMm, crop_factor: cropFactor } = row;
  if (!minimumMm || !cropFactor) return {};
  const maximumMm = row.fixed_lens_focal_max_35mm ?? minimumMm;
  const toPhysicalMm = (equivalentMm: number) =>
    cropFactor < 1.05 ? equivalentMm : roundToTenth(equivalentMm / cropFactor);
  return {
    focalMinMm: toPhysicalMm(minimumMm),
    focalMaxMm: toPhysicalMm(maximumMm),
    maxAperture: row.fixed_lens_aperture_wide,
    maxApertureTele: maximumMm > minimumMm ? row.fixed_lens_aperture_tele : undefined,
  };
}

/** Canon sells one DSLR under a number and a Rebel name; the display name has both. */
function combineRebelNames(names: readonly string[]): string | undefined {
  const numberName = names.find((name) => /^EOS \d+D$/.test(name));
  const rebelName = names.find((name) => name.includes('Rebel'));
  return numberName && rebelName && `${numberName} (${rebelName.replace(/^EOS (Digital (?=Rebel ))?/, '')})`;
}

function toBody(row: FactsRow): Body {
  const brand = OM_SYSTEM_MODELS.test(row.model) ? 'OM System' : normalizeBrand(row.brand);
  const aliases = row.aliases?.split(',').map((alias) => alias.replace(/\(\w+\)$/, '')) ?? [];
  const names = [row.model, ...aliases];
  const rebelName = combineRebelNames(names);
  // Panasonic's EXIF names keep the DMC or DC prefix, and write a version as M2 instead of II.
  const panasonicNames = names
    .map((name) => name.replace('Lumix ', ''))
    .filter((name) => !name.includes('II'));
  return {
    brand,
    model: rebelName ?? formatBodyName(row.model, brand),
    year: row.year,
    megapixels: row.megapixels && roundToTenth(row.megapixels),
    cropFactor: row.crop_factor,
    ...getFixedLens(row),
    exifNames: brand === 'Panasonic' ? panasonicNames : rebelName ? names : aliases,
  };
}

export function readBodyFacts(filePath: string): Body[] {
  return readTable(filePath, factsRowSchema).map(toBody);
}

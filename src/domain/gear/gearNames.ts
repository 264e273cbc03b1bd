import type { GearItem, GearSpecification } from '@/types/gear';

import { getFocalRange } from './optics';

type NamedGear = Pick<GearItem, 'kind' | 'brand' | 'model'> & GearSpecification;

/** Returns brand and model, without repeating a brand that the model already starts with. */
export function formatGearName({ brand, model }: Pick<GearItem, 'brand' | 'model'>): string {
  return model.toLowerCase().startsWith(brand.toLowerCase()) ? model : `${brand} ${model}`;
}

function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

/** Returns `24–70` or `50`, without a unit. */
export function formatFocalRange(gear: GearSpecification): string | undefined {
  const range = getFocalRange(gear);
  if (!range) return undefined;
  const { minMm, maxMm } = range;
  return minMm === maxMm ? `${roundToTenth(minMm)}` : `${roundToTenth(minMm)}–${roundToTenth(maxMm)}`;
}

/** Returns `f/2.8` or `f/4.5–5.6`. */
export function formatApertureRange({ maxAperture, maxApertureTele }: GearSpecification): string | undefined {
  if (maxAperture === undefined) return undefined;
  const isVariable = maxApertureTele !== undefined && maxApertureTele !== maxAperture;
  return isVariable ? `f/${maxAperture}–${maxApertureTele}` : `f/${maxAperture}`;
}

/** Returns the name that photographers use in speech: `X-T5`, `100–400`, `56mm`. */
export function formatGearShortName(gear: NamedGear): string {
  const focalRange = gear.kind === 'lens' ? formatFocalRange(gear) : undefined;
  if (focalRange === undefined) return gear.model;
  return focalRange.includes('–') ? focalRange : `${focalRange}mm`;
}

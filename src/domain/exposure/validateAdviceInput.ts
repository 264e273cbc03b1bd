import {
  INTENTS,
  LIGHTS,
  MAX_REFLECTANCE_PCT,
  MIN_REFLECTANCE_PCT,
  MOTIONS,
  STYLES,
  SUBJECTS,
  SUPPORTS,
} from '@/types/assistant';

import { EXPOSURE_SETTINGS, type AdviceInput } from './types';

const CHOICES = {
  subject: SUBJECTS,
  light: LIGHTS,
  motion: MOTIONS,
  intent: INTENTS,
  style: STYLES,
  support: SUPPORTS,
};
const POSITIVE_GEAR_FIELDS = [
  'cropFactor',
  'megapixels',
  'focalMinMm',
  'focalMaxMm',
  'maxAperture',
  'maxApertureTele',
  'maxFNumber',
  'minShutterS',
  'maxIso',
] as const;

function assertPositive(name: string, value: number | undefined): void {
  if (value !== undefined && !(value > 0 && Number.isFinite(value))) {
    throw new RangeError(`${name} must be a finite number > 0, got ${value}`);
  }
}

function assertInRange(name: string, value: number | undefined, min: number, max: number): void {
  if (value !== undefined && !(value >= min && value <= max && Number.isFinite(value))) {
    throw new RangeError(`${name} must be a finite number from ${min} to ${max}, got ${value}`);
  }
}

/** Throws a `RangeError` that names the first invalid field. */
export function validateAdviceInput(input: AdviceInput): void {
  for (const [name, choices] of Object.entries<readonly string[]>(CHOICES)) {
    const value = input[name as keyof typeof CHOICES];
    if (!choices.includes(value))
      throw new RangeError(`${name} must be one of ${choices.join(', ')}, got ${value}`);
  }
  for (const field of POSITIVE_GEAR_FIELDS) {
    assertPositive(`body.${field}`, input.body?.[field]);
    assertPositive(`lens.${field}`, input.lens?.[field]);
  }
  for (const setting of EXPOSURE_SETTINGS) assertPositive(`overrides.${setting}`, input.overrides?.[setting]);
  assertPositive('focalMm', input.focalMm);
  assertInRange(
    'expert.reflectancePct',
    input.expert?.reflectancePct,
    MIN_REFLECTANCE_PCT,
    MAX_REFLECTANCE_PCT,
  );
  assertInRange('expert.subjectKmh', input.expert?.subjectKmh, 0, Infinity);
  assertInRange('sunElevationDeg', input.sunElevationDeg, -90, 90);
  assertInRange('weather.cloudCoverPct', input.weather?.cloudCoverPct ?? undefined, 0, 100);
  assertInRange('moonIllumination', input.moonIllumination, 0, 1);
  assertInRange('measuredEv100', input.measuredEv100, -Infinity, Infinity);
  assertInRange('measuredExpComp', input.measuredExpComp, -Infinity, Infinity);
  assertInRange('highlightShiftEv', input.highlightShiftEv, -3, 0);
  assertInRange('ndStops', input.ndStops, 0, Infinity);
}

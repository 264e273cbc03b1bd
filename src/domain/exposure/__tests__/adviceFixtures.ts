import type { Subject } from '@/types/assistant';
import type { GearSpecification } from '@/types/gear';
import type { WeatherSnapshot } from '@/types/weather';

import { computeAdvice } from '../computeAdvice';
import { createDefaultInputs } from '../subjectDefaults';
import type { Advice, AdviceInput } from '../types';

export const FULL_FRAME: GearSpecification = { sensorFormat: 'FF', cropFactor: 1, megapixels: 24 };
export const APS_C: GearSpecification = { sensorFormat: 'APS-C', cropFactor: 1.5, megapixels: 40 };
export const STANDARD_ZOOM: GearSpecification = { focalMinMm: 24, focalMaxMm: 70, maxAperture: 2.8 };
export const TELE_ZOOM: GearSpecification = {
  focalMinMm: 100,
  focalMaxMm: 400,
  maxAperture: 4.5,
  maxApertureTele: 5.6,
  stabilised: true,
};

export function createPrime(focalMm: number, maxAperture: number, stabilised = false): GearSpecification {
  return { focalMinMm: focalMm, focalMaxMm: focalMm, maxAperture, stabilised };
}

export function createWeather(overrides: Partial<WeatherSnapshot>): WeatherSnapshot {
  return {
    time: 0,
    tempC: 15,
    cloudCoverPct: 0,
    precipProbPct: 0,
    windKmh: 5,
    visibilityKm: 30,
    code: 0,
    ...overrides,
  };
}

/** Defaults to a full-frame body with a 24-70 mm f/2.8. */
export function computeSubjectAdvice(subject: Subject, overrides: Partial<AdviceInput> = {}): Advice {
  return computeAdvice({
    ...createDefaultInputs(subject),
    body: FULL_FRAME,
    lens: STANDARD_ZOOM,
    ...overrides,
  });
}

export function getWarningTypes({ warnings }: Advice): string[] {
  return warnings.map(({ type }) => type);
}

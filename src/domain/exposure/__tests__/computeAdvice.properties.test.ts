import fc from 'fast-check';

import { translateMessage } from '@/i18n';
import {
  INTENTS,
  LIGHT_DETAILS,
  LIGHT_DIRECTIONS,
  LIGHTS,
  MOTIONS,
  STYLES,
  SUBJECTS,
  SUPPORTS,
} from '@/types/assistant';
import { SENSOR_FORMATS } from '@/types/gear';
import { cameraSettingsSchema } from '@/types/sheet';

import { getWidestAperture } from '../../gear/optics';
import { computeAdvice } from '../computeAdvice';
import { computeEv100 } from '../computeEv100';
import { THIRD_STOP_SCALES } from '../scales';
import { createWeather } from './adviceFixtures';

const RUN_OPTIONS = { numRuns: 400 };

function createOptional<Value>(arbitrary: fc.Arbitrary<Value>): fc.Arbitrary<Value | undefined> {
  return fc.option(arbitrary, { nil: undefined, freq: 2 });
}

function createRange(min: number, max: number): fc.Arbitrary<number> {
  return fc.integer({ min: min * 100, max: max * 100 }).map((hundredths) => hundredths / 100);
}

const bodyArbitrary = fc.record({
  sensorFormat: fc.constantFrom(...SENSOR_FORMATS),
  cropFactor: fc.constantFrom(0.79, 1, 1.5, 1.6, 2, 2.7, 5.6),
  minShutterS: fc.constantFrom(1 / 2000, 1 / 4000, 1 / 8000, 1 / 32000),
  maxIso: fc.constantFrom(800, 3200, 12800),
  stabilised: fc.boolean(),
});

const lensArbitrary = fc
  .record({
    focalMinMm: fc.integer({ min: 8, max: 600 }),
    zoomRatio: fc.constantFrom(1, 2, 4),
    maxAperture: fc.constantFrom(0.95, 1.2, 1.4, 1.7, 2, 2.8, 3.5, 4.5, 6.7, 11),
    teleRatio: fc.constantFrom(1, 1.25, 1.4),
    maxFNumber: fc.constantFrom(16, 22, 32),
    stabilised: fc.boolean(),
  })
  .map(({ zoomRatio, teleRatio, ...lens }) => ({
    ...lens,
    focalMaxMm: lens.focalMinMm * zoomRatio,
    maxApertureTele: lens.maxAperture * teleRatio,
  }));

const basicFields = {
  subject: fc.constantFrom(...SUBJECTS),
  light: fc.constantFrom(...LIGHTS),
  lightDetail: createOptional(fc.constantFrom(...LIGHT_DETAILS)),
  motion: fc.constantFrom(...MOTIONS),
  intent: fc.constantFrom(...INTENTS),
  style: fc.constant('neutral' as const),
  support: fc.constantFrom(...SUPPORTS),
  body: bodyArbitrary,
  lens: lensArbitrary,
  focalMm: createOptional(fc.integer({ min: 5, max: 1200 })),
};
const basicInputArbitrary = fc.record(basicFields);

const inputArbitrary = fc.record({
  ...basicFields,
  style: fc.constantFrom(...STYLES),
  expert: fc.record({
    reflectancePct: createOptional(createRange(3, 95)),
    lightDir: createOptional(fc.constantFrom(...LIGHT_DIRECTIONS)),
    subjectKmh: createOptional(createRange(0, 900)),
  }),
  isOutsideNow: fc.boolean(),
  sunElevationDeg: createOptional(createRange(-30, 90)),
  weather: createOptional(
    fc.record({ cloudCoverPct: createRange(0, 100), windKmh: createRange(0, 80) }).map(createWeather),
  ),
  moonIllumination: createOptional(createRange(0, 1)),
  measuredEv100: createOptional(createRange(-10, 20)),
  ndStops: createOptional(fc.integer({ min: 0, max: 10 })),
  overrides: createOptional(
    fc.record({
      shutterS: createOptional(fc.constantFrom(1 / 16000, 1 / 300, 2)),
      aperture: createOptional(createRange(1, 45)),
    }),
  ),
});

test('never returns a value that the gear lacks', () => {
  fc.assert(
    fc.property(inputArbitrary, (input) => {
      const { settings, focalMm } = computeAdvice(input);
      expect(settings.aperture).toBeGreaterThanOrEqual(getWidestAperture(input.lens, focalMm) ?? Infinity);
      expect(settings.aperture).toBeLessThanOrEqual(input.lens.maxFNumber);
      expect(settings.shutterS).toBeGreaterThanOrEqual(input.body.minShutterS);
      expect(settings.iso).toBeLessThanOrEqual(input.body.maxIso);
    }),
    RUN_OPTIONS,
  );
});

test('returns values that a camera displays', () => {
  fc.assert(
    fc.property(inputArbitrary, (input) => {
      const { shutterS, aperture, iso } = computeAdvice(input).settings;
      expect(THIRD_STOP_SCALES.shutterS).toContain(shutterS);
      expect([...THIRD_STOP_SCALES.aperture, input.lens.maxAperture, input.lens.maxApertureTele]).toContain(
        aperture,
      );
      expect(THIRD_STOP_SCALES.iso).toContain(iso);
    }),
    RUN_OPTIONS,
  );
});

test('matches the light within 1/3 EV, or a warning gives the difference', () => {
  fc.assert(
    fc.property(basicInputArbitrary, createRange(-10, 20), (input, measuredEv100) => {
      const { settings, warnings } = computeAdvice({ ...input, measuredEv100 });
      const errorEv = measuredEv100 - computeEv100(settings);
      const expectedWarning = {
        type: errorEv < 0 ? 'underexposed' : 'overexposed',
        evDifference: Math.abs(errorEv),
      };
      expect(warnings.filter(({ evDifference }) => evDifference !== undefined)).toMatchObject(
        Math.abs(errorEv) > 1 / 3 ? [expectedWarning] : [],
      );
    }),
    RUN_OPTIONS,
  );
});

test('less light never gives less exposure', () => {
  fc.assert(
    fc.property(inputArbitrary, createRange(-10, 20), createRange(0, 4), (input, measuredEv100, dropEv) => {
      const brighter = computeAdvice({ ...input, measuredEv100 }).settings;
      const darker = computeAdvice({ ...input, measuredEv100: measuredEv100 - dropEv }).settings;
      expect(computeEv100(darker)).toBeLessThanOrEqual(computeEv100(brighter));
    }),
    RUN_OPTIONS,
  );
});

test('keeps the handheld limit, or asks for a tripod', () => {
  fc.assert(
    fc.property(inputArbitrary, (input) => {
      const { settings, warnings, focalMm } = computeAdvice({ ...input, support: 'handheld' });
      const limitS = (input.lens.stabilised ? 8 : 1) / (focalMm * input.body.cropFactor);
      expect(settings.shutterS <= limitS * 1.001 || warnings.some(({ type }) => type === 'tripod')).toBe(
        true,
      );
    }),
    RUN_OPTIONS,
  );
});

test('every remedy for an exposure warning of a basic request reduces the error', () => {
  fc.assert(
    fc.property(basicInputArbitrary, (input) => {
      const { warnings, exposureErrorEv } = computeAdvice(input);
      const remedies = warnings
        .filter(({ evDifference }) => evDifference)
        .flatMap((warning) => warning.remedies);
      for (const { changes } of remedies) {
        expect(Math.abs(computeAdvice({ ...input, ...changes }).exposureErrorEv)).toBeLessThan(
          Math.abs(exposureErrorEv),
        );
      }
    }),
    RUN_OPTIONS,
  );
});

test('returns valid settings, without NaN', () => {
  fc.assert(
    fc.property(inputArbitrary, (input) => {
      expect(cameraSettingsSchema.safeParse(computeAdvice(input).settings).error).toBeUndefined();
    }),
    RUN_OPTIONS,
  );
});

test('every message translates completely', () => {
  fc.assert(
    fc.property(inputArbitrary, (input) => {
      const { reasons, lightReason, warnings, tips } = computeAdvice(input);
      const messages = [
        lightReason,
        ...Object.values(reasons),
        ...tips.map(({ message }) => message),
        ...warnings.flatMap(({ title, message, remedies }) => [
          title,
          message,
          ...remedies.map(({ label }) => label),
        ]),
      ];
      expect(messages.map(translateMessage).join('\n')).not.toMatch(/missing|NaN|Infinity|undefined/);
    }),
    RUN_OPTIONS,
  );
});

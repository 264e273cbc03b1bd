import { translateMessage } from '@/i18n';
import type { GearSpecification } from '@/types/gear';

import type { AdviceInput } from '../types';
import {
  APS_C,
  computeSubjectAdvice,
  createPrime,
  createWeather,
  FULL_FRAME,
  getWarningTypes,
  TELE_ZOOM,
} from './adviceFixtures';

const DIM_ROOM = { light: 'indoor', lightDetail: 'dimRoom' } as const;

describe('shutter limits', () => {
  function computeShutterS(overrides: Partial<AdviceInput>): number {
    return computeSubjectAdvice('architecture', { ...DIM_ROOM, body: APS_C, ...overrides }).settings.shutterS;
  }

  test('the handheld limit of 1/300 s rounds to 1/320 s', () => {
    expect(computeShutterS({ lens: createPrime(200, 2.8) })).toBe(1 / 320);
  });

  test('a stabilised lens allows 3 stops longer', () => {
    expect(computeShutterS({ lens: createPrime(200, 2.8, true) })).toBe(1 / 40);
  });

  test('in-body stabilisation does not relax the limit', () => {
    expect(computeShutterS({ body: { ...APS_C, stabilised: true }, lens: createPrime(200, 2.8) })).toBe(
      1 / 320,
    );
  });

  test('a fixed-lens body uses its own focal length and stabiliser', () => {
    expect(computeShutterS({ body: { ...APS_C, ...createPrime(23, 2, true) }, lens: TELE_ZOOM })).toBe(1 / 5);
  });

  test.each([
    [200, 1 / 1600],
    [900, 1 / 4000],
  ])('an Expert speed of %d km/h gives %d s', (subjectKmh, expectedShutterS) => {
    const body = { ...FULL_FRAME, minShutterS: 1 / 8000 };
    expect(
      computeSubjectAdvice('sport', { ...DIM_ROOM, body, expert: { subjectKmh } }).settings.shutterS,
    ).toBe(expectedShutterS);
  });

  test('wind shortens the shutter of a landscape on a tripod', () => {
    const advice = computeSubjectAdvice('landscape', {
      light: 'shade',
      support: 'tripod',
      weather: createWeather({ windKmh: 40 }),
    });
    expect(advice.settings.shutterS).toBe(1 / 125);
    expect(translateMessage(advice.reasons.shutterS)).toBe('Holds plants still in a wind of 40 km/h.');
  });
});

describe('gear limits', () => {
  test.each<[GearSpecification, number]>([
    [{ sensorFormat: 'FF' }, 6400],
    [{ sensorFormat: 'APS-C' }, 3200],
    [{ sensorFormat: 'M43' }, 1600],
    [{ sensorFormat: '1in' }, 1600],
    [{ sensorFormat: 'other', cropFactor: 0.79 }, 6400],
    [{ sensorFormat: 'other', cropFactor: 1.3 }, 3200],
    [{ sensorFormat: 'other', cropFactor: 5.6 }, 1600],
    [{ sensorFormat: 'APS-C', maxIso: 12800 }, 12800],
  ])('body %j stops at ISO %d and warns', (body, expectedIso) => {
    const advice = computeSubjectAdvice('sport', { ...DIM_ROOM, body });
    expect(advice.settings.iso).toBe(expectedIso);
    expect(getWarningTypes(advice)).toEqual(['underexposed']);
  });

  test('the widest aperture of the lens is used although it is not a third stop', () => {
    expect(computeSubjectAdvice('event', { lens: createPrime(28, 1.7) }).settings.aperture).toBe(1.7);
  });

  test.each([
    [100, 4.5],
    [130, 5],
    [400, 5.6],
  ])('a variable-aperture zoom at %d mm opens to f/%d', (focalMm, expectedAperture) => {
    expect(computeSubjectAdvice('sport', { ...DIM_ROOM, lens: TELE_ZOOM, focalMm }).settings.aperture).toBe(
      expectedAperture,
    );
  });

  test.each<[Partial<AdviceInput>, string]>([
    [{ lens: createPrime(50, 0) }, 'lens.maxAperture must be a finite number > 0, got 0'],
    [{ focalMm: NaN }, 'focalMm must be a finite number > 0, got NaN'],
    [
      { expert: { reflectancePct: 120 } },
      'expert.reflectancePct must be a finite number from 3 to 95, got 120',
    ],
  ])('rejects %j', (overrides, expectedMessage) => {
    expect(() => computeSubjectAdvice('portrait', overrides)).toThrow(new RangeError(expectedMessage));
  });
});

describe('overrides', () => {
  test('a shorter shutter raises the ISO to match', () => {
    const { settings } = computeSubjectAdvice('event', { overrides: { shutterS: 1 / 500 } });
    expect(settings).toMatchObject({ shutterS: 1 / 500, aperture: 2.8, iso: 3200 });
  });

  test('a low ISO lengthens the shutter and warns of both kinds of blur', () => {
    const advice = computeSubjectAdvice('event', { overrides: { iso: 100 } });
    expect(advice.settings.shutterS).toBe(1 / 15);
    expect(getWarningTypes(advice)).toEqual(['motionBlur', 'tripod']);
  });

  test('a value that the gear lacks is replaced by the nearest one', () => {
    expect(computeSubjectAdvice('event', { overrides: { aperture: 1.4 } }).settings.aperture).toBe(2.8);
  });
});

describe('remedies', () => {
  test('the ND remedy prefers a filter that the user owns', () => {
    const { warnings } = computeSubjectAdvice('water', { light: 'sun', ownedNdStops: [3, 10] });
    expect(warnings[0]?.remedies[0]?.changes).toEqual({ ndStops: 10 });
  });

  test('a tripod is the first remedy for a dark, static scene', () => {
    const { warnings } = computeSubjectAdvice('landscape', { light: 'night', lightDetail: 'moonlitLand' });
    expect(warnings[0]?.remedies[0]?.changes).toEqual({ support: 'tripod' });
  });

  test('a tripod is not offered when the subject limits the shutter', () => {
    const { warnings } = computeSubjectAdvice('sport', DIM_ROOM);
    expect(warnings[0]?.remedies.map(({ label }) => translateMessage(label))).toEqual(['Use 1/125 s']);
  });
});

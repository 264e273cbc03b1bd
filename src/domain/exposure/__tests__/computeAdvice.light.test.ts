import { translateMessage } from '@/i18n';
import type { Subject } from '@/types/assistant';

import { computeEv100 } from '../computeEv100';
import type { AdviceInput, AdviceTip } from '../types';
import { APS_C, computeSubjectAdvice, createPrime, createWeather, getWarningTypes } from './adviceFixtures';

describe('light', () => {
  test.each<[Subject, number, number]>([
    ['portrait', -0.833, 8],
    ['portrait', 15, 13],
    ['landscape', 45, 15],
    ['landscape', 6, 13],
    ['landscape', -0.833, 12],
    ['landscape', -4, 8],
    ['landscape', -6, 5],
  ])('outside now, a %s with the sun at %d° is at EV %d', (subject, sunElevationDeg, expectedEv100) => {
    expect(computeSubjectAdvice(subject, { isOutsideNow: true, sunElevationDeg }).sceneEv100).toBeCloseTo(
      expectedEv100,
      1,
    );
  });

  test('full cloud takes 2 EV and raises the white balance', () => {
    const advice = computeSubjectAdvice('landscape', {
      isOutsideNow: true,
      sunElevationDeg: 45,
      weather: createWeather({ cloudCoverPct: 100 }),
    });
    expect(advice.sceneEv100).toBe(13);
    expect(advice.settings.whiteBalanceK).toBe(6500);
  });

  test('without a forecast the reason states the assumption', () => {
    const { lightReason } = computeSubjectAdvice('landscape', { isOutsideNow: true, sunElevationDeg: 45 });
    expect(translateMessage(lightReason)).toBe('sun at 45°, assuming no cloud');
  });

  test('below -6° the night choices apply', () => {
    expect(
      computeSubjectAdvice('landscape', { isOutsideNow: true, sunElevationDeg: -7, lightDetail: 'skyline' })
        .sceneEv100,
    ).toBe(2);
  });

  test.each<[string, Partial<AdviceInput>, number]>([
    ['a low sun reduces a hand-picked light', { light: 'overcast', sunElevationDeg: 6 }, 11],
    ['solarPhase stands in for the elevation', { light: 'sun', solarPhase: 'golden' }, 12.56],
    ['a sun below the horizon leaves a hand-picked light alone', { light: 'sun', sunElevationDeg: -20 }, 15],
    ['a low sun leaves a lightDetail alone', { light: 'sun', lightDetail: 'hazy', sunElevationDeg: 6 }, 14],
    ['a lightDetail of another light is ignored', { light: 'shade', lightDetail: 'office' }, 12],
    ['a measured EV wins', { isOutsideNow: true, sunElevationDeg: 45, measuredEv100: 9.5 }, 9.5],
  ])('%s', (_name, overrides, expectedEv100) => {
    expect(computeSubjectAdvice('landscape', overrides).sceneEv100).toBeCloseTo(expectedEv100, 1);
  });
});

describe('compensation', () => {
  function computeSettingsEv100(overrides: Partial<AdviceInput>): number {
    return computeEv100(computeSubjectAdvice('street', overrides).settings);
  }

  test('snow in Expert mode sets the dial and spot metering', () => {
    const { settings } = computeSubjectAdvice('landscape', {
      lightDetail: 'snowOrSand',
      expert: { reflectancePct: 90 },
    });
    expect(settings).toMatchObject({ expComp: 7 / 3, metering: 'spot' });
  });

  test('reflectance leaves an exposure from the light table alone', () => {
    expect(computeSettingsEv100({ expert: { reflectancePct: 90 } })).toBe(computeSettingsEv100({}));
  });

  test('reflectance corrects a measured exposure', () => {
    expect(computeSettingsEv100({ measuredEv100: 16, expert: { reflectancePct: 72 } })).toBeCloseTo(14, 1);
  });

  test.each<[Partial<AdviceInput>, number]>([
    [{ expert: { lightDir: 'back' } }, 1],
    [{ scene: { isBacklit: true, hasClippedHighlights: false } }, 1],
    [{ style: 'bright' }, 2 / 3],
    [{ style: 'moody' }, -2 / 3],
    [{ highlightShiftEv: -1 }, -1],
    [{ style: 'moody', expert: { lightDir: 'back' } }, 1 / 3],
  ])('%j moves the dial and the exposure by %d EV', (overrides, expectedShiftEv) => {
    expect(computeSubjectAdvice('street', overrides).settings.expComp).toBe(expectedShiftEv);
    expect(computeSettingsEv100({}) - computeSettingsEv100(overrides)).toBeCloseTo(expectedShiftEv, 1);
  });

  test('a photo keeps its exposure and carries its bias', () => {
    const { settings } = computeSubjectAdvice('street', { measuredEv100: 14, measuredExpComp: -0.67 });
    expect(settings.expComp).toBe(-2 / 3);
    expect(computeEv100(settings)).toBeCloseTo(14, 1);
  });

  test('clipped highlights get a warning', () => {
    expect(
      getWarningTypes(
        computeSubjectAdvice('street', { scene: { isBacklit: false, hasClippedHighlights: true } }),
      ),
    ).toEqual(['clippedHighlights']);
  });
});

describe('tips', () => {
  test.each<[AdviceTip['type'], Subject, Partial<AdviceInput>, string]>([
    ['hyperfocal', 'landscape', {}, 'Focus at 1.8 m'],
    ['hyperfocal', 'landscape', { distanceUnit: 'imperial' }, 'Focus at 5.8 ft'],
    ['pinpointStars', 'nightSky', { lens: createPrime(20, 2.8) }, 'within 13 s'],
    ['portraitFocalLength', 'portrait', { body: APS_C }, '57 mm gives the classic portrait view'],
    ['depthOfField', 'portrait', { lens: createPrime(85, 1.8) }, 'from 2 m: about 5.6 cm'],
    ['flicker', 'event', {}, 'anti-flicker'],
    ['inBodyStabilisation', 'food', { body: { ...APS_C, stabilised: true } }, 'not counted here'],
    ['tripod', 'moon', {}, 'A tripod'],
    ['bracketing', 'landscape', { scene: { isBacklit: true, hasClippedHighlights: false } }, 'Bracket'],
    ['weather', 'street', { weather: createWeather({ precipProbPct: 80 }) }, '80% chance'],
    ['weather', 'nightSky', { weather: createWeather({ cloudCoverPct: 70 }) }, '70% cloud'],
  ])('gives the %s tip for %s with %j', (tipType, subject, overrides, expectedText) => {
    const tips = computeSubjectAdvice(subject, overrides).tips.filter(({ type }) => type === tipType);
    expect(tips.map(({ message }) => translateMessage(message))).toEqual([
      expect.stringContaining(expectedText),
    ]);
  });
});

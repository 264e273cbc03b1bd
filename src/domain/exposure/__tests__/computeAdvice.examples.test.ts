import { translateMessage } from '@/i18n';

import { computeAdvice } from '../computeAdvice';
import { createDefaultInputs } from '../subjectDefaults';
import { APS_C, computeSubjectAdvice, createPrime, getWarningTypes, TELE_ZOOM } from './adviceFixtures';

describe('typical shoots', () => {
  test('a sunlit landscape at f/16 follows Sunny 16', () => {
    const { settings } = computeSubjectAdvice('landscape', { overrides: { aperture: 16 } });
    expect(settings).toMatchObject({ shutterS: 1 / 125, aperture: 16, iso: 100 });
  });

  test('a bird in flight gets 1/2000 s and the widest aperture at 400 mm', () => {
    const { settings, reasons } = computeSubjectAdvice('wildlife', {
      motion: 'veryFast',
      light: 'overcast',
      body: APS_C,
      lens: TELE_ZOOM,
    });
    expect(settings).toMatchObject({ shutterS: 1 / 2000, aperture: 5.6, iso: 800, afMode: 'continuous' });
    expect(translateMessage(reasons.aperture)).toBe('The widest your lens opens at 400 mm.');
  });

  test('an indoor wedding keeps 1/250 s on a stabilised 35 mm', () => {
    const { settings } = computeSubjectAdvice('event', { lens: createPrime(35, 1.8, true) });
    expect(settings).toMatchObject({ shutterS: 1 / 250, aperture: 1.8, iso: 640 });
  });

  test('a waterfall at noon needs a 7-stop ND filter', () => {
    const { settings, warnings } = computeSubjectAdvice('water', { light: 'sun', support: 'tripod' });
    expect(settings).toMatchObject({ shutterS: 1, aperture: 16, iso: 100 });
    expect(warnings).toMatchObject([{ type: 'overexposed', evDifference: 7, ndStops: 7 }]);
  });

  test('a moonlit landscape on a tripod takes 30 s at a moderate ISO', () => {
    const advice = computeSubjectAdvice('landscape', {
      light: 'night',
      lightDetail: 'moonlitLand',
      support: 'tripod',
    });
    expect(advice.settings).toMatchObject({ shutterS: 30, aperture: 8, iso: 1600, afMode: 'manual' });
    expect(advice.warnings).toEqual([]);
  });

  test('a building under a dark sky takes a bulb exposure', () => {
    const { settings, reasons } = computeSubjectAdvice('architecture', {
      light: 'night',
      lightDetail: 'darkSky',
      support: 'tripod',
    });
    expect(settings.shutterS).toBe(180);
    expect(reasons.shutterS.key).toBe('exposure.reason.shutter.bulb');
  });

  test('panning uses 1/60 s', () => {
    expect(computeSubjectAdvice('sport', { intent: 'blur', light: 'overcast' }).settings.shutterS).toBe(
      1 / 60,
    );
  });

  test('a subject alone gives a result for generic gear and says so', () => {
    const { settings, tips } = computeAdvice(createDefaultInputs('sport'));
    expect(settings).toMatchObject({ shutterS: 1 / 2000, aperture: 4, iso: 100 });
    expect(tips[0]?.type).toBe('genericGear');
  });
});

describe('portrait rule', () => {
  test.each([
    [1.2, 1.8],
    [1.8, 1.8],
    [2.8, 2.8],
  ])('an f/%d lens is set to f/%d', (maxAperture, expectedAperture) => {
    expect(computeSubjectAdvice('portrait', { lens: createPrime(85, maxAperture) }).settings.aperture).toBe(
      expectedAperture,
    );
  });

  test.each([
    [{ focalMinMm: 16, focalMaxMm: 80 }, 57],
    [{ focalMinMm: 16, focalMaxMm: 50 }, 50],
    [{ focalMinMm: 70, focalMaxMm: 300 }, 70],
  ])('85 mm equivalent on APS-C snaps into %j at %d mm', (focalRange, expectedFocalMm) => {
    expect(
      computeSubjectAdvice('portrait', { body: APS_C, lens: { ...focalRange, maxAperture: 4 } }).focalMm,
    ).toBe(expectedFocalMm);
  });

  test('the aperture holds in full sun, with a warning', () => {
    const advice = computeSubjectAdvice('portrait', { light: 'sun', lens: createPrime(85, 1.4) });
    expect(advice.settings).toMatchObject({ aperture: 1.8, shutterS: 1 / 4000 });
    expect(getWarningTypes(advice)).toEqual(['overexposed']);
  });

  test('a group stops down to f/5.6', () => {
    expect(
      computeSubjectAdvice('portrait', { intent: 'deepDoF', lens: createPrime(50, 1.4) }).settings.aperture,
    ).toBe(5.6);
  });
});

describe('night-sky rule', () => {
  test('the Milky Way at 20 mm takes 25 s, wide open, at ISO 3200', () => {
    const advice = computeSubjectAdvice('nightSky', { lens: createPrime(20, 2.8), support: 'tripod' });
    expect(advice.settings).toMatchObject({ shutterS: 25, aperture: 2.8, iso: 3200, afMode: 'manual' });
    expect(advice.warnings).toEqual([]);
  });

  test('it holds handheld, and asks for a tripod', () => {
    const advice = computeSubjectAdvice('nightSky');
    expect(advice.settings.shutterS).toBe(20);
    expect(getWarningTypes(advice)).toEqual(['tripod']);
  });

  test('a brighter sky lowers the ISO to 1600, then shortens the shutter', () => {
    expect(computeSubjectAdvice('nightSky', { lightDetail: 'aurora' }).settings).toMatchObject({
      shutterS: 8,
      iso: 1600,
    });
  });

  test('it suggests no ND filter for an overexposure', () => {
    const [warning] = computeSubjectAdvice('nightSky', { measuredEv100: 15 }).warnings;
    expect(warning).toMatchObject({ type: 'overexposed', ndStops: undefined });
  });

  test('it applies to a dark-sky landscape', () => {
    expect(
      computeSubjectAdvice('landscape', { light: 'night', lightDetail: 'darkSky' }).settings,
    ).toMatchObject({ shutterS: 20, aperture: 2.8 });
  });

  test('it does not apply to a lit street', () => {
    expect(
      computeSubjectAdvice('street', { light: 'night', lightDetail: 'litStreet' }).settings.shutterS,
    ).toBe(1 / 250);
  });
});

describe('Moon rule', () => {
  test.each([
    [0.1, { shutterS: 1 / 125, aperture: 8, iso: 200 }],
    [0.5, { shutterS: 1 / 250, aperture: 8, iso: 200 }],
    [1, { shutterS: 1 / 250, aperture: 11, iso: 100 }],
  ])('an illumination of %d gives %j', (moonIllumination, expectedExposure) => {
    const advice = computeSubjectAdvice('moon', { moonIllumination, lens: TELE_ZOOM, support: 'tripod' });
    expect(advice.settings).toMatchObject({ ...expectedExposure, metering: 'spot' });
    expect(advice.warnings).toEqual([]);
  });

  test('it holds against the handheld limit, and asks for a tripod', () => {
    const advice = computeSubjectAdvice('wildlife', { light: 'moon', lens: createPrime(400, 5.6) });
    expect(advice.settings.shutterS).toBe(1 / 250);
    expect(getWarningTypes(advice)).toEqual(['tripod']);
  });

  test('a camera without an iris shortens the shutter instead of stopping down', () => {
    const advice = computeSubjectAdvice('moon', { body: { ...createPrime(6.9, 2.8), cropFactor: 3.5 } });
    expect(advice.settings).toMatchObject({ shutterS: 1 / 2000, aperture: 2.8, iso: 100 });
  });
});

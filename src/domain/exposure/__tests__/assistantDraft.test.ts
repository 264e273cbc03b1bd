import {
  changeDraft,
  createDraft,
  createLightChanges,
  resolveInputs,
  selectSubject,
  setOverride,
  type DraftDefaults,
} from '../assistantDraft';
import { createWeather } from './adviceFixtures';

const PRO_DEFAULTS: DraftDefaults = {
  isPro: true,
  support: 'handheld',
  moonIllumination: 0.4,
  liveConditions: { sunElevationDeg: 3, weather: createWeather({ cloudCoverPct: 90 }) },
  suggestedStyle: 'moody',
};

describe('resolveInputs', () => {
  test('defaults to the live conditions for Pro', () => {
    expect(resolveInputs({ subject: 'landscape' }, PRO_DEFAULTS)).toMatchObject({
      isOutsideNow: true,
      solarPhase: 'golden',
      light: 'overcast',
    });
  });

  test("defaults to the subject's light without a location", () => {
    expect(resolveInputs({ subject: 'event' }, { ...PRO_DEFAULTS, liveConditions: {} })).toMatchObject({
      isOutsideNow: false,
      light: 'indoor',
    });
  });

  test('prefers the chosen style to the suggested one', () => {
    expect(resolveInputs({ subject: 'street', style: 'neutral' }, PRO_DEFAULTS).style).toBe('neutral');
  });

  test('drops the Pro dimensions on the free tier', () => {
    const draft = createDraft({
      subject: 'street',
      light: 'sun',
      style: 'bright',
      expert: { lightDir: 'back' },
      isOutsideNow: true,
      sunElevationDeg: 3,
    });
    expect(resolveInputs(draft, { ...PRO_DEFAULTS, isPro: false })).toEqual({
      subject: 'street',
      light: 'sun',
      motion: 'slow',
      intent: 'freeze',
      style: 'neutral',
      support: 'handheld',
    });
  });

  test('reproduces stored inputs under different live conditions', () => {
    const storedInputs = resolveInputs({ subject: 'landscape' }, PRO_DEFAULTS);
    const laterDefaults: DraftDefaults = {
      ...PRO_DEFAULTS,
      liveConditions: { sunElevationDeg: 60 },
      suggestedStyle: 'bright',
    };
    expect(resolveInputs(createDraft(storedInputs), laterDefaults)).toEqual(storedInputs);
  });
});

describe('editing a draft', () => {
  test('a new subject keeps the light and resets the motion', () => {
    expect(selectSubject({ subject: 'sport', light: 'shade', motion: 'veryFast' }, 'portrait')).toEqual({
      subject: 'portrait',
      light: 'shade',
    });
  });

  test('a new subject drops the light of a reopened request', () => {
    expect(
      selectSubject(createDraft({ subject: 'landscape', light: 'sun', lightDetail: 'sunset' }), 'food'),
    ).toEqual({ subject: 'food' });
  });

  test('a new subject keeps a measured light', () => {
    expect(selectSubject(createDraft({ subject: 'landscape', measuredEv100: 9 }), 'food').measuredEv100).toBe(
      9,
    );
  });

  test('leaving the night sky drops its light', () => {
    expect(selectSubject({ subject: 'nightSky', light: 'night', lightDetail: 'aurora' }, 'food')).toEqual({
      subject: 'food',
    });
  });

  test('a change releases the overrides', () => {
    expect(
      changeDraft({ subject: 'sport', overrides: { iso: 800 } }, { motion: 'slow' }).overrides,
    ).toBeUndefined();
  });

  test('a chosen light replaces a measured one', () => {
    expect(
      changeDraft({ subject: 'sport', measuredEv100: 9 }, createLightChanges('sun')).measuredEv100,
    ).toBeUndefined();
  });
});

describe('setOverride', () => {
  test('releases the oldest override when all three would be fixed', () => {
    expect(setOverride({ iso: 1600, shutterS: 1 / 250 }, 'aperture', 4)).toEqual({
      shutterS: 1 / 250,
      aperture: 4,
    });
  });

  test('releases a setting for undefined', () => {
    expect(setOverride({ iso: 1600 }, 'iso', undefined)).toBeUndefined();
  });
});

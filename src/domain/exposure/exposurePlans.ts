import { clamp } from '../math/clamp';
import type { Adjustment, AdjustmentOrder } from './balanceExposure';
import { chooseAperture, usesPortraitRule } from './chooseAperture';
import { includesSky } from './daylight';
import type { LightEstimate } from './estimateLight';
import type { Optics } from './resolveOptics';
import {
  BASE_ISO,
  getScaleValue,
  MAX_TIMED_SHUTTER_S,
  roundDownToScale,
  roundToScale,
  roundUpToScale,
} from './scales';
import { getHandheldLimits, getMotionLimits, getStarTrailLimit, type ShutterLimit } from './shutterLimits';
import type { Advice, AdviceInput, Explained, ExposureSetting } from './types';

/** Adjustment bounds that leave the gear's range as the only limit. */
export const SCALE_MIN = 0;
export const SCALE_MAX = Infinity;

const PANNING_SHUTTER_S = 1 / 60;
const FLOW_SHUTTER_S = 1;
/** Long exposures stop down no further, because diffraction would soften the static parts. */
const FLOW_MAX_APERTURE = 16;
/** Beyond this bulb time, raising the ISO is preferred to waiting. */
const PREFERRED_MAX_BULB_S = 480;

export interface ExposurePlan extends AdjustmentOrder {
  rule: Advice['rule'];
  preferred: Record<ExposureSetting, Explained<number>>;
  /** A result that exceeds one of these gets a warning. */
  shutterLimits: ShutterLimit[];
}

const LOWEST_ISO: Explained<number> = { value: BASE_ISO, reason: { key: 'exposure.reason.iso.base' } };

function createMoonPlan(input: AdviceInput, optics: Optics): ExposurePlan {
  const { scales } = optics;
  const aperture = roundUpToScale(scales.aperture, 8);
  // A lens that cannot stop down to f/11 needs a shorter shutter than the rule's.
  const shutterFallback: Adjustment[] = scales.aperture.some((value) => value >= 11)
    ? []
    : [['shutterS', SCALE_MIN]];
  return {
    rule: 'moon',
    preferred: {
      shutterS: {
        value: roundDownToScale(scales.shutterS, 1 / 250),
        reason: { key: 'exposure.reason.shutter.moon' },
      },
      aperture: { value: aperture, reason: { key: 'exposure.reason.aperture.moon' } },
      iso: { value: BASE_ISO, reason: { key: 'exposure.reason.iso.moon' } },
    },
    brighten: [
      ['iso', 200],
      ['shutterS', 1 / 125],
    ],
    darken: [['aperture', 11], ...shutterFallback],
    shutterLimits: getHandheldLimits(input, optics),
  };
}

function createNightSkyPlan(input: AdviceInput, optics: Optics): ExposurePlan {
  const { scales } = optics;
  const starLimit = getStarTrailLimit(optics);
  return {
    rule: 'nightSky',
    preferred: {
      shutterS: { value: roundDownToScale(scales.shutterS, starLimit.value), reason: starLimit.reason },
      aperture: {
        value: getScaleValue(scales.aperture, 0),
        reason: { key: 'exposure.reason.aperture.stars' },
      },
      iso: { value: roundDownToScale(scales.iso, 3200), reason: { key: 'exposure.reason.iso.stars' } },
    },
    brighten: [],
    darken: [
      ['iso', 1600],
      ['shutterS', SCALE_MIN],
    ],
    shutterLimits: [...getHandheldLimits(input, optics), starLimit],
  };
}

function createPanningPlan(input: AdviceInput, optics: Optics): ExposurePlan {
  const speedKmh = input.expert?.subjectKmh;
  // With a known speed, the rule of thumb is 1 / speed in km/h.
  const shutterS = speedKmh ? clamp(1 / speedKmh, 1 / 250, 1 / 15) : PANNING_SHUTTER_S;
  return {
    rule: 'blur',
    preferred: {
      shutterS: {
        value: roundToScale(optics.scales.shutterS, shutterS),
        reason: { key: 'exposure.reason.shutter.panning' },
      },
      aperture: chooseAperture(input, optics),
      iso: LOWEST_ISO,
    },
    brighten: [
      ['aperture', SCALE_MIN],
      ['iso', SCALE_MAX],
    ],
    darken: [['aperture', SCALE_MAX]],
    shutterLimits: getHandheldLimits(input, optics),
  };
}

function createFlowPlan(input: AdviceInput, optics: Optics): ExposurePlan {
  return {
    rule: 'blur',
    preferred: {
      shutterS: {
        value: roundToScale(optics.scales.shutterS, FLOW_SHUTTER_S),
        reason: { key: `exposure.reason.shutter.${input.subject === 'water' ? 'flowingWater' : 'streaks'}` },
      },
      aperture: {
        value: chooseAperture(input, optics).value,
        reason: { key: 'exposure.reason.aperture.deep' },
      },
      iso: LOWEST_ISO,
    },
    brighten: [
      ['shutterS', MAX_TIMED_SHUTTER_S],
      ['aperture', 5.6],
      ['iso', SCALE_MAX],
      ['aperture', SCALE_MIN],
      ['shutterS', SCALE_MAX],
    ],
    darken: [['aperture', FLOW_MAX_APERTURE]],
    shutterLimits: getHandheldLimits(input, optics),
  };
}

/** Gives up depth of field and image quality in alternation, so that neither is spent first. */
function getDeepFocusAdjustments({ scales }: Optics, maxShutterS: number): Adjustment[] {
  const moderateIso = getScaleValue(scales.iso, scales.iso.length - 1) / 4;
  return [
    ['aperture', 8],
    ['iso', moderateIso],
    ['aperture', 5.6],
    ['shutterS', Math.min(maxShutterS, PREFERRED_MAX_BULB_S)],
    ['iso', SCALE_MAX],
    ['aperture', SCALE_MIN],
  ];
}

function createSharpPlan(input: AdviceInput, optics: Optics, light: LightEstimate): ExposurePlan {
  const shutterLimits = [
    ...getMotionLimits(input, light.light === 'night'),
    ...getHandheldLimits(input, optics),
  ];
  const maxShutterS = Math.min(...shutterLimits.map(({ value }) => value));
  const bindingLimit = shutterLimits.find(({ value }) => value === maxShutterS);
  const adjustments: Adjustment[] =
    input.intent === 'deepDoF'
      ? getDeepFocusAdjustments(optics, maxShutterS)
      : [
          ['aperture', SCALE_MIN],
          ['iso', SCALE_MAX],
        ];
  return {
    rule: 'sharp',
    preferred: {
      shutterS: {
        value: roundDownToScale(optics.scales.shutterS, Math.min(maxShutterS, MAX_TIMED_SHUTTER_S)),
        reason: bindingLimit?.reason ?? { key: 'exposure.reason.shutter.tripod' },
      },
      aperture: chooseAperture(input, optics),
      iso: LOWEST_ISO,
    },
    brighten: [...adjustments, ['shutterS', maxShutterS]],
    darken: [
      ['shutterS', SCALE_MIN],
      ['aperture', SCALE_MAX],
    ],
    shutterLimits,
  };
}

/** Returns `plan` without the adjustments that change one of `settings`. */
export function holdSettings(plan: ExposurePlan, settings: readonly ExposureSetting[]): ExposurePlan {
  const isFree = ([setting]: Adjustment) => !settings.includes(setting);
  return { ...plan, brighten: plan.brighten.filter(isFree), darken: plan.darken.filter(isFree) };
}

function usesNightSkyRule({ subject }: AdviceInput, { detail }: LightEstimate): boolean {
  return subject === 'nightSky' || (subject === 'landscape' && (detail === 'darkSky' || detail === 'aurora'));
}

function createIntentPlan(input: AdviceInput, optics: Optics, light: LightEstimate): ExposurePlan {
  if (input.intent !== 'blur') return createSharpPlan(input, optics, light);
  return includesSky(input.subject) ? createFlowPlan(input, optics) : createPanningPlan(input, optics);
}

/** Selects the preferred exposure, and the order in which its values yield to the light. */
export function createExposurePlan(input: AdviceInput, optics: Optics, light: LightEstimate): ExposurePlan {
  if (light.light === 'moon') return createMoonPlan(input, optics);
  if (usesNightSkyRule(input, light)) return createNightSkyPlan(input, optics);
  const plan = createIntentPlan(input, optics, light);
  return usesPortraitRule(input) ? holdSettings(plan, ['aperture']) : plan;
}

import type { Message } from '@/i18n/types';

import { clamp } from '../math/clamp';
import { formatLength, formatSpeed } from '../units/formatUnits';
import { includesSky } from './daylight';
import type { LightEstimate } from './estimateLight';
import {
  computeDepthOfFieldM,
  computeFramingDistanceM,
  computeHyperfocalDistanceM,
  computeNpfShutterS,
} from './focusGeometry';
import { formatShutterDuration } from './formatExposure';
import { getActiveLens } from './resolveOptics';
import { roundDownToScale } from './scales';
import type { ExposureProblem } from './solveExposure';
import { SUBJECT_DEFAULTS } from './subjectDefaults';
import type { AdviceTip, Exposure } from './types';

const DEFAULT_MEGAPIXELS = 24;
const HEAD_AND_SHOULDERS_FIELD_M = 0.8;
const GROUP_FIELD_M = 3;
/** Lamps on 50 Hz mains pulse 100 times a second. */
const FLICKER_PERIOD_S = 1 / 100;
const MIN_RAIN_PROBABILITY_PCT = 50;
const MAX_FOG_VISIBILITY_KM = 1;
const MIN_TRIPOD_SHAKING_WIND_KMH = 30;
const MIN_STAR_HIDING_CLOUD_PCT = 50;

interface TipContext extends ExposureProblem {
  light: LightEstimate;
  exposure: Exposure;
}

type TipRule = (context: TipContext) => Message | undefined;

function findGenericGearTip({ input, optics }: TipContext): Message | undefined {
  const hasLens = getActiveLens(input.body, input.lens) !== undefined;
  if (input.body && hasLens && optics.hasKnownAperture && optics.focalRange) return undefined;
  if (!input.body) return { key: `exposure.tip.genericGear.${hasLens ? 'body' : 'bodyAndLens'}` };
  return { key: `exposure.tip.genericGear.${hasLens ? 'incompleteLens' : 'lens'}` };
}

function findHyperfocalTip({ input, optics, plan, exposure }: TipContext): Message | undefined {
  if (
    !includesSky(input.subject) ||
    input.intent === 'shallowDoF' ||
    plan.rule === 'nightSky' ||
    plan.rule === 'moon'
  )
    return undefined;
  const { distanceUnit = 'metric' } = input;
  const distanceM = computeHyperfocalDistanceM(optics, exposure.aperture);
  return {
    key: 'exposure.tip.hyperfocal',
    params: {
      distance: formatLength(distanceM, distanceUnit),
      nearLimit: formatLength(distanceM / 2, distanceUnit),
    },
  };
}

function findPinpointStarsTip({ input, optics, plan, exposure }: TipContext): Message | undefined {
  if (plan.rule !== 'nightSky') return undefined;
  const npfShutterS = computeNpfShutterS(
    optics,
    exposure.aperture,
    input.body?.megapixels ?? DEFAULT_MEGAPIXELS,
  );
  const shutter = formatShutterDuration(roundDownToScale(optics.scales.shutterS, npfShutterS));
  return { key: 'exposure.tip.pinpointStars', params: { shutter } };
}

function findPortraitFocalLengthTip({ input, optics }: TipContext): Message | undefined {
  if (input.subject !== 'portrait') return undefined;
  const idealMm = Math.round(SUBJECT_DEFAULTS.portrait.focalMm / optics.cropFactor);
  const focalMm = clamp(idealMm, optics.focalRange?.minMm ?? idealMm, optics.focalRange?.maxMm ?? idealMm);
  return {
    key: `exposure.tip.portraitFocalLength.${focalMm === idealMm ? 'ideal' : 'nearest'}`,
    params: { focalMm, idealMm },
  };
}

function findDepthOfFieldTip({ input, optics, exposure }: TipContext): Message | undefined {
  if (input.subject !== 'portrait') return undefined;
  const { distanceUnit = 'metric' } = input;
  const isGroup = input.intent === 'deepDoF';
  const distanceM = computeFramingDistanceM(optics, isGroup ? GROUP_FIELD_M : HEAD_AND_SHOULDERS_FIELD_M);
  const depthM = computeDepthOfFieldM(optics, exposure.aperture, distanceM);
  if (!Number.isFinite(depthM)) return undefined;
  return {
    key: `exposure.tip.depthOfField.${isGroup ? 'group' : 'single'}`,
    params: { distance: formatLength(distanceM, distanceUnit), depth: formatLength(depthM, distanceUnit) },
  };
}

function findFlickerTip({ light, exposure }: TipContext): Message | undefined {
  const isLampLit = light.light === 'indoor' || (light.light === 'night' && light.ev100.value > 3);
  return isLampLit && exposure.shutterS < FLICKER_PERIOD_S ? { key: 'exposure.tip.flicker' } : undefined;
}

function findTripodTip({ input, plan, exposure }: TipContext): Message | undefined {
  if (input.support === 'tripod')
    return exposure.shutterS > 1 / 30 ? { key: 'exposure.tip.tripod.selfTimer' } : undefined;
  if (plan.rule === 'moon') return { key: 'exposure.tip.tripod.moon' };
  const isStaticScene = plan.rule === 'sharp' && plan.shutterLimits.every(({ risk }) => risk === 'tripod');
  return isStaticScene && exposure.iso >= 800 ? { key: 'exposure.tip.tripod.lowerIso' } : undefined;
}

function findInBodyStabilisationTip({ input, optics, plan }: TipContext): Message | undefined {
  return optics.hasInBodyStabilisation && input.support === 'handheld' && plan.rule === 'sharp'
    ? {
        key: `exposure.tip.inBodyStabilisation.${plan.shutterLimits.some(({ risk }) => risk === 'motionBlur') ? 'moving' : 'still'}`,
      }
    : undefined;
}

function findLightDirectionTip({ input }: TipContext): Message | undefined {
  const direction = input.expert?.lightDir;
  return direction && { key: `exposure.tip.lightDirection.${direction}` };
}

function findBracketingTip({ input }: TipContext): Message | undefined {
  return input.scene?.isBacklit && includesSky(input.subject)
    ? { key: 'exposure.tip.bracketing' }
    : undefined;
}

function findWeatherTip({ input, plan, light }: TipContext): Message | undefined {
  const { weather, distanceUnit = 'metric' } = input;
  if (!weather || light.light === 'indoor') return undefined;
  const { precipProbPct, cloudCoverPct, visibilityKm, windKmh, tempC } = weather;
  if (precipProbPct !== null && precipProbPct >= MIN_RAIN_PROBABILITY_PCT) {
    return { key: 'exposure.tip.weather.rain', params: { percent: Math.round(precipProbPct) } };
  }
  const needsClearSky = plan.rule === 'nightSky' || plan.rule === 'moon';
  if (needsClearSky && cloudCoverPct !== null && cloudCoverPct >= MIN_STAR_HIDING_CLOUD_PCT) {
    return { key: 'exposure.tip.weather.cloud', params: { percent: Math.round(cloudCoverPct) } };
  }
  if (visibilityKm !== null && visibilityKm <= MAX_FOG_VISIBILITY_KM)
    return { key: 'exposure.tip.weather.fog' };
  if (input.support === 'tripod' && windKmh !== null && windKmh >= MIN_TRIPOD_SHAKING_WIND_KMH) {
    return { key: 'exposure.tip.weather.wind', params: { speed: formatSpeed(windKmh, distanceUnit) } };
  }
  return tempC !== null && tempC <= 0 ? { key: 'exposure.tip.weather.frost' } : undefined;
}

/** In display order. */
const TIP_RULES: [AdviceTip['type'], TipRule][] = [
  ['genericGear', findGenericGearTip],
  ['weather', findWeatherTip],
  ['hyperfocal', findHyperfocalTip],
  ['pinpointStars', findPinpointStarsTip],
  ['portraitFocalLength', findPortraitFocalLengthTip],
  ['depthOfField', findDepthOfFieldTip],
  ['bracketing', findBracketingTip],
  ['lightDirection', findLightDirectionTip],
  ['flicker', findFlickerTip],
  ['tripod', findTripodTip],
  ['inBodyStabilisation', findInBodyStabilisationTip],
];

export function findTips(context: TipContext): AdviceTip[] {
  return TIP_RULES.flatMap(([type, findMessage]) => {
    const message = findMessage(context);
    return message ? [{ type, message }] : [];
  });
}

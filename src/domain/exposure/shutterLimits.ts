import type { Motion, Subject } from '@/types/assistant';

import { formatSpeed } from '../units/formatUnits';
import type { Optics } from './resolveOptics';
import type { AdviceInput, Explained } from './types';

const STABILISATION_FACTOR = 2 ** 3;
/** Magnification multiplies camera shake, and lens stabilisation corrects little of it. */
const HANDHELD_MACRO_LIMIT_S = 1 / 200;
const MIN_FREEZE_SHUTTER_S = 1 / 4000;
const STAR_RULE_CONSTANT = 500;
const MIN_FOLIAGE_WIND_KMH = 25;

/** Speeds that `motion` supplies without an Expert speed. */
const MOTION_SPEEDS_KMH: Record<Motion, number> = { static: 0, slow: 15, fast: 60, veryFast: 125 };

/** Shutter denominators that a subject needs in practice, since limbs, wings and drops outrun the body. */
const SUBJECT_DENOMINATORS = {
  person: { static: 125, slow: 250, fast: 500, veryFast: 1000 },
  wildlife: { static: 250, slow: 500, fast: 1000, veryFast: 2000 },
  sport: { static: 250, slow: 500, fast: 1000, veryFast: 2000 },
  water: { static: 60, slow: 250, fast: 1000, veryFast: 2000 },
} satisfies Record<string, Record<Motion, number>>;

export const MOTION_CLASSES: Partial<Record<Subject, keyof typeof SUBJECT_DENOMINATORS>> = {
  portrait: 'person',
  street: 'person',
  event: 'person',
  wildlife: 'wildlife',
  sport: 'sport',
  water: 'water',
};

/** An upper bound of the shutter duration. `risk` is the warning type for exceeding it. */
export interface ShutterLimit extends Explained<number> {
  risk: 'tripod' | 'motionBlur' | 'starTrails';
}

export function getHandheldLimits(input: AdviceInput, optics: Optics): ShutterLimit[] {
  if (input.support !== 'handheld') return [];
  const { focalMm, cropFactor, isLensStabilised } = optics;
  const limit: ShutterLimit = {
    risk: 'tripod',
    value: (isLensStabilised ? STABILISATION_FACTOR : 1) / (focalMm * cropFactor),
    reason: {
      key: `exposure.reason.shutter.${isLensStabilised ? 'handheldStabilised' : 'handheld'}`,
      params: { focalMm },
    },
  };
  if (input.subject !== 'macro') return [limit];
  return [
    limit,
    {
      risk: 'tripod',
      value: HANDHELD_MACRO_LIMIT_S,
      reason: { key: 'exposure.reason.shutter.handheldMacro' },
    },
  ];
}

function getSubjectLimits({ subject, motion, intent }: AdviceInput): ShutterLimit[] {
  const motionClass = MOTION_CLASSES[subject];
  // Water that is not meant to be frozen can blur without spoiling the picture.
  if (!motionClass || (subject === 'water' && intent !== 'freeze')) return [];
  return [
    {
      risk: 'motionBlur',
      value: 1 / SUBJECT_DENOMINATORS[motionClass][motion],
      reason: { key: `exposure.reason.shutter.${motionClass}.${motion}` },
    },
  ];
}

function getSpeedLimits({
  expert,
  motion,
  subject,
  intent,
  distanceUnit = 'metric',
}: AdviceInput): ShutterLimit[] {
  const isSpeedImplied = expert?.subjectKmh === undefined;
  if (isSpeedImplied && subject === 'water' && intent !== 'freeze') return [];
  const speedKmh = expert?.subjectKmh ?? MOTION_SPEEDS_KMH[motion];
  if (speedKmh === 0) return [];
  return [
    {
      risk: 'motionBlur',
      value: Math.max(1 / (speedKmh * 8), MIN_FREEZE_SHUTTER_S),
      reason: {
        key: 'exposure.reason.shutter.speed',
        params: { speed: formatSpeed(speedKmh, distanceUnit) },
      },
    },
  ];
}

function getWindLimits(
  { subject, light, weather, distanceUnit = 'metric' }: AdviceInput,
  isDark: boolean,
): ShutterLimit[] {
  const windKmh = weather?.windKmh ?? 0;
  const showsFoliage = subject === 'landscape' || subject === 'macro';
  if (!showsFoliage || isDark || light === 'indoor' || windKmh < MIN_FOLIAGE_WIND_KMH) return [];
  return [
    {
      risk: 'motionBlur',
      value: subject === 'macro' ? 1 / 400 : 1 / 125,
      reason: { key: 'exposure.reason.shutter.wind', params: { speed: formatSpeed(windKmh, distanceUnit) } },
    },
  ];
}

/** Stabilisation relaxes none of these. In the dark, wind blur is accepted in exchange for light. */
export function getMotionLimits(input: AdviceInput, isDark: boolean): ShutterLimit[] {
  return [...getSubjectLimits(input), ...getSpeedLimits(input), ...getWindLimits(input, isDark)];
}

export function getStarTrailLimit({ focalMm, cropFactor }: Optics): ShutterLimit {
  return {
    risk: 'starTrails',
    value: STAR_RULE_CONSTANT / (focalMm * cropFactor),
    reason: { key: 'exposure.reason.shutter.stars', params: { focalMm } },
  };
}

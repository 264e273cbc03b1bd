import type { Message } from '@/i18n/types';

import { formatShutterSpeed } from './formatExposure';
import { BASE_ISO, MAX_TIMED_SHUTTER_S } from './scales';
import { getOverriddenSettings, type ExposureProblem } from './solveExposure';
import type { Exposure, ExposureSetting } from './types';

function explainShutter({ optics, plan }: ExposureProblem, shutterS: number): Message {
  const preferred = plan.preferred.shutterS;
  const isFastest = shutterS === optics.scales.shutterS[0];
  const isLimitMet = plan.shutterLimits.every(({ value }) => shutterS <= value);
  if (isFastest && (shutterS < preferred.value || !isLimitMet))
    return { key: 'exposure.reason.shutter.fastest' };
  if (shutterS === preferred.value) return preferred.reason;
  if (shutterS > MAX_TIMED_SHUTTER_S) return { key: 'exposure.reason.shutter.bulb' };
  if (shutterS > preferred.value) return { key: 'exposure.reason.shutter.lengthened' };
  if (plan.rule === 'sharp' && plan.shutterLimits.length === 0) return preferred.reason;
  return {
    key: `exposure.reason.shutter.${plan.rule === 'nightSky' ? 'shortenedForSky' : 'shortened'}`,
    params: { limit: formatShutterSpeed(preferred.value) },
  };
}

function explainAperture({ optics, plan }: ExposureProblem, aperture: number): Message {
  const preferred = plan.preferred.aperture;
  const scale = optics.scales.aperture;
  if (scale.length === 1) return { key: 'exposure.reason.aperture.fixed' };
  if (aperture === scale[0] && plan.rule !== 'nightSky') {
    if (!optics.hasKnownAperture) return { key: 'exposure.reason.aperture.widestGeneric' };
    const isZoom = optics.focalRange?.minMm !== optics.focalRange?.maxMm;
    return {
      key: `exposure.reason.aperture.${isZoom ? 'widestAtFocal' : 'widest'}`,
      params: { focalMm: optics.focalMm },
    };
  }
  if (aperture === preferred.value) return preferred.reason;
  if (aperture < preferred.value) return { key: 'exposure.reason.aperture.opened' };
  if (aperture === scale.at(-1)) return { key: 'exposure.reason.aperture.narrowest' };
  return { key: `exposure.reason.aperture.${plan.rule === 'blur' ? 'closedForBlur' : 'closed'}` };
}

function explainIso({ input, optics, plan }: ExposureProblem, iso: number): Message {
  const preferred = plan.preferred.iso;
  if (iso === preferred.value) return preferred.reason;
  if (iso === BASE_ISO) return { key: 'exposure.reason.iso.base' };
  if (iso < preferred.value) return { key: 'exposure.reason.iso.loweredForSky' };
  if (iso !== optics.scales.iso.at(-1)) return { key: 'exposure.reason.iso.raised' };
  if (input.body?.maxIso !== undefined) return { key: 'exposure.reason.iso.userCeiling' };
  return { key: `exposure.reason.iso.ceiling.${optics.sensorFormat}` };
}

/** Names what decided each value of `exposure`. */
export function explainExposure(
  problem: ExposureProblem,
  exposure: Exposure,
): Record<ExposureSetting, Message> {
  const reasons = {
    shutterS: explainShutter(problem, exposure.shutterS),
    aperture: explainAperture(problem, exposure.aperture),
    iso: explainIso(problem, exposure.iso),
  };
  for (const setting of getOverriddenSettings(problem.input))
    reasons[setting] = { key: 'exposure.reason.overridden' };
  return reasons;
}

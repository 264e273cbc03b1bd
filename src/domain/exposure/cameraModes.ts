import type { AfMode, MeteringMode } from '@/types/sheet';

import { isSubjectBacklit } from './computeCompensation';
import { includesSky } from './daylight';
import type { LightEstimate } from './estimateLight';
import type { ExposurePlan } from './exposurePlans';
import type { AdviceInput, Explained } from './types';

/** Most autofocus systems hunt below this EV100. */
const MIN_AUTOFOCUS_EV100 = -2;

export function chooseMetering(
  input: AdviceInput,
  plan: ExposurePlan,
  light: LightEstimate,
): Explained<MeteringMode> {
  if (plan.rule === 'moon') return { value: 'spot', reason: { key: 'exposure.reason.metering.moon' } };
  if (input.expert?.reflectancePct !== undefined) {
    return { value: 'spot', reason: { key: 'exposure.reason.metering.reflectance' } };
  }
  if (plan.rule === 'nightSky') return { value: 'matrix', reason: { key: 'exposure.reason.metering.stars' } };
  // Spot metering would correct the backlight a second time, on top of its compensation.
  if (isSubjectBacklit(input))
    return { value: 'center', reason: { key: 'exposure.reason.metering.backlight' } };
  if (light.detail === 'stage' && input.subject !== 'sport') {
    return { value: 'spot', reason: { key: 'exposure.reason.metering.stage' } };
  }
  if (input.subject === 'wildlife')
    return { value: 'spot', reason: { key: 'exposure.reason.metering.wildlife' } };
  if (input.subject === 'portrait')
    return { value: 'center', reason: { key: 'exposure.reason.metering.portrait' } };
  return { value: 'matrix', reason: { key: 'exposure.reason.metering.wholeFrame' } };
}

export function chooseAutofocus(
  input: AdviceInput,
  plan: ExposurePlan,
  light: LightEstimate,
): Explained<AfMode> {
  const { subject, motion, support, expert } = input;
  if (plan.rule === 'nightSky') return { value: 'manual', reason: { key: 'exposure.reason.afMode.stars' } };
  if (plan.rule === 'moon') return { value: 'manual', reason: { key: 'exposure.reason.afMode.moon' } };
  if (light.ev100.value < MIN_AUTOFOCUS_EV100)
    return { value: 'manual', reason: { key: 'exposure.reason.afMode.dark' } };

  const isMoving = motion !== 'static' || (expert?.subjectKmh ?? 0) > 0;
  if (isMoving && !includesSky(subject))
    return { value: 'continuous', reason: { key: 'exposure.reason.afMode.tracking' } };
  if (subject === 'macro' && support === 'tripod')
    return { value: 'manual', reason: { key: 'exposure.reason.afMode.macro' } };
  const hasEyes = subject === 'portrait' || subject === 'wildlife' || subject === 'event';
  return { value: 'single', reason: { key: `exposure.reason.afMode.${hasEyes ? 'eye' : 'lock'}` } };
}

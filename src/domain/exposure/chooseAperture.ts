import type { Subject } from '@/types/assistant';

import type { Optics } from './resolveOptics';
import { roundUpToScale } from './scales';
import type { AdviceInput, Explained } from './types';

const PORTRAIT_MIN_APERTURE = 1.8;

/** The narrowest aperture before diffraction visibly softens the picture. */
const SHARP_APERTURE_LIMITS: Record<Optics['sensorFormat'], number> = {
  FF: 11,
  'APS-C': 8,
  M43: 8,
  '1in': 5.6,
};

/** Apertures for ample light. A subject without a `shallowDoF` value uses the widest aperture. */
const SUBJECT_APERTURES: Partial<
  Record<Subject, { freeze?: number; deepDoF?: number; shallowDoF?: number }>
> = {
  portrait: { deepDoF: 5.6 },
  event: { freeze: 4, deepDoF: 5.6 },
  wildlife: { freeze: 5.6, deepDoF: 8 },
  sport: { freeze: 4, deepDoF: 8 },
  street: { deepDoF: 8 },
  architecture: { deepDoF: 8 },
  food: { freeze: 4, deepDoF: 8, shallowDoF: 2.8 },
  macro: { shallowDoF: 4 },
};
const DEFAULT_APERTURES = { freeze: 8, deepDoF: 11 };

export function usesPortraitRule({ subject, intent }: AdviceInput): boolean {
  return subject === 'portrait' && intent !== 'deepDoF';
}

function getPreferredAperture(input: AdviceInput, { sensorFormat }: Optics): Explained<number> {
  const { subject, intent } = input;
  const apertures = SUBJECT_APERTURES[subject];
  if (usesPortraitRule(input)) {
    return { value: PORTRAIT_MIN_APERTURE, reason: { key: 'exposure.reason.aperture.portrait' } };
  }
  if (intent === 'shallowDoF') {
    return { value: apertures?.shallowDoF ?? 0, reason: { key: 'exposure.reason.aperture.closeUp' } };
  }
  const sharpLimit = SHARP_APERTURE_LIMITS[sensorFormat];
  if (intent === 'deepDoF') {
    const isGroup = subject === 'portrait' || subject === 'event';
    return {
      value: Math.min(apertures?.deepDoF ?? DEFAULT_APERTURES.deepDoF, sharpLimit),
      reason: { key: `exposure.reason.aperture.${isGroup ? 'group' : 'deep'}` },
    };
  }
  return {
    value: Math.min(
      apertures?.[intent === 'freeze' ? 'freeze' : 'deepDoF'] ?? DEFAULT_APERTURES.freeze,
      sharpLimit,
    ),
    reason: { key: 'exposure.reason.aperture.focusMargin' },
  };
}

/** Returns the aperture that suits the subject and intent, before the light is considered. */
export function chooseAperture(input: AdviceInput, optics: Optics): Explained<number> {
  const { value, reason } = getPreferredAperture(input, optics);
  return { value: roundUpToScale(optics.scales.aperture, value), reason };
}

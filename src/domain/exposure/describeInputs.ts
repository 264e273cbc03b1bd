import { t } from '@/i18n';
import type { AssistantInputs } from '@/types/assistant';
import type { GearItem } from '@/types/gear';

import { formatGearShortName } from '../gear/gearNames';
import { getFocalRange } from '../gear/optics';
import { formatNdFilter } from './formatExposure';
import { isMoonShot } from './lightTable';
import { getActiveLens } from './resolveOptics';

export function describeLight(inputs: AssistantInputs): string {
  const { light, lightDetail, isOutsideNow, solarPhase, measuredEv100 } = inputs;
  if (measuredEv100 !== undefined) return t('exposure.measuredLight');
  if (lightDetail) return t(`exposure.lightDetail.${lightDetail}`);
  if (isOutsideNow && (solarPhase === 'golden' || solarPhase === 'blue'))
    return t(`exposure.solarPhase.${solarPhase}`);
  return t(`exposure.light.${light}`);
}

/** `Wildlife · golden hour`. */
export function describeShot(inputs: AssistantInputs): string {
  if (isMoonShot(inputs)) return t('exposure.subject.moon');
  return `${t(`exposure.subject.${inputs.subject}`)} · ${describeLight(inputs).toLowerCase()}`;
}

/** `X-T5, 100–400`. With `focalMm`, it adds the focal length unless the lens is a prime. */
export function describeGear(
  body: GearItem | undefined,
  lens: GearItem | undefined,
  focalMm?: number,
): string {
  const names = [body, lens].flatMap((item) => (item ? formatGearShortName(item) : []));
  const gear = names.length > 0 ? names.join(', ') : t('exposure.genericGear');
  const range = getFocalRange(getActiveLens(body, lens) ?? {});
  const isPrime = range !== undefined && range.minMm === range.maxMm;
  return focalMm === undefined || isPrime ? gear : t('exposure.gearAtFocalLength', { gear, focalMm });
}

export function describeNdFilter(ndStops: number): string {
  return ndStops === 0
    ? t('exposure.noFilter')
    : t('exposure.filterStops', { count: ndStops, name: formatNdFilter(ndStops) });
}

import type { Subject } from '@/types/assistant';
import type { GearSpecification } from '@/types/gear';

import { SUBJECT_DEFAULTS } from '../exposure/subjectDefaults';
import {
  getCropFactor,
  getFocalRange,
  getWidestAperture,
  hasFixedLens,
  isMountCompatible,
} from '../gear/optics';

/** Assumed for a lens whose aperture is not recorded. */
const DEFAULT_APERTURE = 4;

/** Under the stars, doubling the f-number costs as much as doubling the focal length. Otherwise it breaks ties. */
const NIGHT_SKY_APERTURE_WEIGHT = 1;
const DEFAULT_APERTURE_WEIGHT = 0.01;

/** Returns the lens that fits `body` and comes nearest to the usual focal length for `subject`. */
export function chooseSuggestionLens<Lens extends GearSpecification>(
  lenses: readonly Lens[],
  body: GearSpecification | undefined,
  subject: Subject,
): Lens | undefined {
  if (body && hasFixedLens(body)) return undefined;
  const idealFocalMm = SUBJECT_DEFAULTS[subject].focalMm / (body ? getCropFactor(body) : 1);
  const apertureWeight = subject === 'nightSky' ? NIGHT_SKY_APERTURE_WEIGHT : DEFAULT_APERTURE_WEIGHT;

  function getCost(lens: Lens): number {
    const range = getFocalRange(lens);
    if (!range) return Number.MAX_VALUE;
    const focalMm = Math.min(Math.max(idealFocalMm, range.minMm), range.maxMm);
    const aperture = getWidestAperture(lens, focalMm) ?? DEFAULT_APERTURE;
    return Math.abs(Math.log2(focalMm / idealFocalMm)) + apertureWeight * Math.log2(aperture);
  }

  return lenses
    .filter((lens) => !body || isMountCompatible(body, lens))
    .sort((left, right) => getCost(left) - getCost(right))[0];
}

import type { Message } from '@/i18n/types';
import type { Subject } from '@/types/assistant';
import type { GearItem } from '@/types/gear';

import { formatAperture } from '../exposure/formatExposure';
import { resolveWidestAperture } from '../exposure/resolveOptics';
import { SUBJECT_DEFAULTS } from '../exposure/subjectDefaults';
import { clamp } from '../math/clamp';
import { getCropFactor, getFocalRange, hasFixedLens, isMountCompatible } from './optics';

export const FRAMINGS = ['wide', 'medium', 'tight'] as const;

export type Framing = (typeof FRAMINGS)[number];

interface LensNeeds {
  /** Full-frame equivalent focal lengths. The medium framing is the subject's default. */
  wide: number;
  tight: number;
  /** Score lost for each stop of aperture; one stop of focal length costs 1. */
  apertureWeight: number;
  stabilisationBonus: number;
}

const LENS_NEEDS: Record<Subject, LensNeeds> = {
  portrait: { wide: 35, tight: 135, apertureWeight: 0.25, stabilisationBonus: 0.05 },
  landscape: { wide: 16, tight: 100, apertureWeight: 0.01, stabilisationBonus: 0.05 },
  wildlife: { wide: 200, tight: 800, apertureWeight: 0.12, stabilisationBonus: 0.15 },
  sport: { wide: 70, tight: 400, apertureWeight: 0.18, stabilisationBonus: 0.03 },
  street: { wide: 28, tight: 75, apertureWeight: 0.08, stabilisationBonus: 0.05 },
  architecture: { wide: 16, tight: 70, apertureWeight: 0.01, stabilisationBonus: 0.1 },
  macro: { wide: 50, tight: 150, apertureWeight: 0.01, stabilisationBonus: 0.1 },
  event: { wide: 24, tight: 135, apertureWeight: 0.25, stabilisationBonus: 0.1 },
  food: { wide: 35, tight: 100, apertureWeight: 0.12, stabilisationBonus: 0.1 },
  water: { wide: 16, tight: 70, apertureWeight: 0.01, stabilisationBonus: 0 },
  nightSky: { wide: 14, tight: 50, apertureWeight: 0.35, stabilisationBonus: 0 },
  moon: { wide: 200, tight: 800, apertureWeight: 0.01, stabilisationBonus: 0.1 },
};

/** Focal length differences in stops: not noticeable, and still bridged by a few steps or a 1.5x crop. */
const EXACT_FIT_STOPS = 0.15;
const MAX_FIT_STOPS = 0.6;
const FAST_APERTURE = 2.8;
/** Above this weight, the aperture is worth a mention. */
const NOTABLE_APERTURE_WEIGHT = 0.1;
const MACRO_BONUS = 1;

interface LensQuery {
  subject: Subject;
  framing: Framing;
  body: GearItem | undefined;
}

export interface RankedLens {
  lens: GearItem;
  /** The physical focal length closest to the target; undefined when the lens states none. */
  focalMm: number | undefined;
  isMountable: boolean;
  fits: boolean;
  score: number;
  reasons: Message[];
}

function describeFraming(focalStops: number, focalMm: number): Message {
  const params = { focalMm };
  if (Math.abs(focalStops) <= EXACT_FIT_STOPS) return { key: 'gear.finder.reason.covers', params };
  const degree = Math.abs(focalStops) <= MAX_FIT_STOPS ? 'slightly' : 'too';
  return { key: `gear.finder.reason.${degree}${focalStops < 0 ? 'Wide' : 'Long'}`, params };
}

function describeAperture(subject: Subject, aperture: number): Message {
  const benefit = SUBJECT_DEFAULTS[subject].intent === 'shallowDoF' ? 'shallow' : 'fast';
  return {
    key: `gear.finder.reason.${aperture <= FAST_APERTURE ? benefit : 'slow'}`,
    params: { aperture: formatAperture(aperture) },
  };
}

function rateLens(lens: GearItem, { subject, body }: LensQuery, targetMm: number): RankedLens {
  const isMountable = !body || lens === body || isMountCompatible(body, lens);
  const range = getFocalRange(lens);
  if (!range) {
    const reasons: Message[] = [{ key: 'gear.finder.reason.unknownFocalLength' }];
    return { lens, focalMm: undefined, isMountable, fits: false, score: -Number.MAX_VALUE, reasons };
  }

  const { apertureWeight, stabilisationBonus } = LENS_NEEDS[subject];
  const focalMm = clamp(targetMm, range.minMm, range.maxMm);
  const aperture = resolveWidestAperture(lens, focalMm, getCropFactor(body ?? {}));
  const hasKnownAperture = lens.maxAperture !== undefined;
  const focalStops = Math.log2(focalMm / targetMm);
  const isInRange = Math.abs(focalStops) <= MAX_FIT_STOPS;
  const isMacroMatch = subject === 'macro' && /\b(macro|makro|micro|mc)\b/i.test(lens.model);
  const bonus = (lens.stabilised ? stabilisationBonus : 0) + (isMacroMatch ? MACRO_BONUS : 0);

  const reasons = [describeFraming(focalStops, focalMm)];
  if (isInRange && hasKnownAperture && apertureWeight > NOTABLE_APERTURE_WEIGHT)
    reasons.push(describeAperture(subject, aperture));
  if (isMacroMatch) reasons.push({ key: 'gear.finder.reason.macro' });
  if (isInRange && lens.stabilised && stabilisationBonus > 0)
    reasons.push({ key: 'gear.finder.reason.stabilised' });
  const mountReason: Message = { key: 'gear.finder.reason.otherMount', params: { mount: lens.mount ?? '' } };

  const score = bonus - Math.abs(focalStops) - apertureWeight * 2 * Math.log2(aperture);
  return {
    lens,
    focalMm,
    isMountable,
    fits: isMountable && isInRange,
    score,
    reasons: isMountable ? reasons : [mountReason],
  };
}

/** True when `lens` on `body` reaches a focal length between the wide and the tight framing of `subject`. */
export function isSuitedToSubject(lens: GearItem, body: GearItem | undefined, subject: Subject): boolean {
  const range = getFocalRange(lens);
  const cropFactor = getCropFactor(body ?? {});
  const { wide, tight } = LENS_NEEDS[subject];
  return range !== undefined && range.maxMm * cropFactor >= wide && range.minMm * cropFactor <= tight;
}

/** Ranks `lenses` for the query: fitting ones first, other mounts last. A fixed-lens body has only its own lens. */
export function rankLenses(lenses: readonly GearItem[], query: LensQuery) {
  const { subject, framing, body } = query;
  const equivalentMm =
    framing === 'medium' ? SUBJECT_DEFAULTS[subject].focalMm : LENS_NEEDS[subject][framing];
  const targetMm = Math.max(1, Math.round(equivalentMm / getCropFactor(body ?? {})));
  const ranking = (body && hasFixedLens(body) ? [body] : lenses)
    .map((lens) => rateLens(lens, query, targetMm))
    .sort(
      (left, right) =>
        Number(right.isMountable) - Number(left.isMountable) ||
        Number(right.fits) - Number(left.fits) ||
        right.score - left.score,
    );
  return { equivalentMm, targetMm, ranking };
}

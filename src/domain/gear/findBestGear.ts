import type { Subject } from '@/types/assistant';
import type { GearItem } from '@/types/gear';

import { hasFixedLens } from './optics';
import { isSuitedToSubject, rankLenses } from './rankLenses';

/** `lens` is undefined for a fixed-lens body, and when no owned lens fits `body`. */
interface GearPair {
  body: GearItem | undefined;
  lens: GearItem | undefined;
}

interface Inventory {
  bodies: readonly GearItem[];
  lenses: readonly GearItem[];
  /** The selected body. */
  body: GearItem | undefined;
}

/** Returns the best body and lens for `subject`. The selected body is kept when one of its lenses fits. */
export function findBestGear({ bodies, lenses, body: selectedBody }: Inventory, subject: Subject): GearPair {
  const candidates = (bodies.length > 0 ? bodies : [undefined])
    .flatMap((body) => {
      const [rankedLens] = rankLenses(lenses, { subject, framing: 'medium', body }).ranking;
      return rankedLens?.isMountable ? [{ ...rankedLens, body }] : [];
    })
    .sort((left, right) => Number(right.fits) - Number(left.fits) || right.score - left.score);
  const best = candidates.find(({ body, fits }) => fits && body === selectedBody) ?? candidates[0];
  if (!best) return { body: selectedBody, lens: undefined };
  return { body: best.body, lens: best.lens === best.body ? undefined : best.lens };
}

function isSuitedPair({ body, lens }: GearPair, subject: Subject): boolean {
  const activeLens = body && hasFixedLens(body) ? body : lens;
  return activeLens !== undefined && isSuitedToSubject(activeLens, body, subject);
}

/** Returns a suited pair when the selected one does not suit `subject`, else null. */
export function findBetterGear(gear: Inventory & GearPair, subject: Subject): GearPair | null {
  if (isSuitedPair(gear, subject)) return null;
  const bestGear = findBestGear(gear, subject);
  return isSuitedPair(bestGear, subject) ? bestGear : null;
}

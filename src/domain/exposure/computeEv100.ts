import type { Exposure } from './types';

/** EV100 = log2(N² / t) − log2(ISO / 100). Every value of `exposure` must be > 0. */
export function computeEv100({ shutterS, aperture, iso }: Exposure): number {
  if (!(shutterS > 0 && aperture > 0 && iso > 0)) {
    throw new RangeError(`shutterS, aperture and iso must be > 0, got ${shutterS}, ${aperture} and ${iso}`);
  }
  return Math.log2((aperture * aperture) / shutterS) - Math.log2(iso / 100);
}

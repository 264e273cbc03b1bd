import type { GearSpecification } from '@/types/gear';

import { isMountCompatible } from '../gear/optics';
import { getAdaptedMount } from './mounts';

/** Returns true if `lens` fits `body` directly or through the body maker's own adapter. */
export function fitsBody(lens: GearSpecification, { mount }: GearSpecification): boolean {
  const adaptedMount = getAdaptedMount(mount);
  return isMountCompatible({ mount }, lens) || (adaptedMount !== undefined && lens.mount === adaptedMount);
}

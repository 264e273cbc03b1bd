import { RADIANS_PER_DEGREE } from '@/domain/sky/angles';

/**
 * Returns the SVG path of the lit part of a disc with `radius`, centred on the origin. A waxing Moon is lit
 * on the right when seen from the northern hemisphere, and on the left from the southern.
 */
export function createMoonPath(phaseDeg: number, lat: number, radius: number): string {
  const cosPhase = Math.cos(phaseDeg * RADIANS_PER_DEGREE);
  const isLitOnRight = phaseDeg < 180 === lat >= 0;
  const isCrescent = cosPhase > 0;
  const terminatorRadius = (Math.abs(cosPhase) * radius).toFixed(2);
  // The limb runs from top to bottom and the terminator back; a sweep flag of 1 is clockwise.
  const limbSweep = isLitOnRight ? 1 : 0;
  const terminatorSweep = isCrescent ? 1 - limbSweep : limbSweep;
  return [
    `M0 ${-radius}`,
    `A${radius} ${radius} 0 0 ${limbSweep} 0 ${radius}`,
    `A${terminatorRadius} ${radius} 0 0 ${terminatorSweep} 0 ${-radius}Z`,
  ].join('');
}

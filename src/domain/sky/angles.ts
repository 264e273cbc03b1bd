export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the equivalent angle from 0 (inclusive) to 360 (exclusive). */
export function normalizeDegrees(angleDeg: number): number {
  return ((angleDeg % 360) + 360) % 360;
}

/** Returns the equivalent angle from -180 (inclusive) to 180 (exclusive). */
export function normalizeSignedDegrees(angleDeg: number): number {
  return normalizeDegrees(angleDeg + 180) - 180;
}

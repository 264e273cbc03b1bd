export type Curve = readonly (readonly [x: number, y: number])[];

/** Linear interpolation that holds the end values. `curve` is in ascending order of x. */
export function interpolate(curve: Curve, x: number): number {
  const upperIndex = curve.findIndex(([pointX]) => pointX >= x);
  const upperPoint = curve.at(upperIndex);
  const lowerPoint = curve[upperIndex - 1];
  if (!upperPoint) throw new RangeError('curve must not be empty');
  if (!lowerPoint) return upperPoint[1];
  const position = (x - lowerPoint[0]) / (upperPoint[0] - lowerPoint[0]);
  return lowerPoint[1] + position * (upperPoint[1] - lowerPoint[1]);
}

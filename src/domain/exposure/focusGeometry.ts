import type { Optics } from './resolveOptics';

const FULL_FRAME_WIDTH_MM = 36;
const FULL_FRAME_HEIGHT_MM = 24;
const FULL_FRAME_CIRCLE_OF_CONFUSION_MM = 0.03;

type Geometry = Pick<Optics, 'focalMm' | 'cropFactor'>;

export function computeHyperfocalDistanceM({ focalMm, cropFactor }: Geometry, aperture: number): number {
  const circleOfConfusionMm = FULL_FRAME_CIRCLE_OF_CONFUSION_MM / cropFactor;
  return (focalMm ** 2 / (aperture * circleOfConfusionMm) + focalMm) / 1000;
}

/** Returns the subject distance at which the long side of the frame spans `fieldSizeM`. */
export function computeFramingDistanceM({ focalMm, cropFactor }: Geometry, fieldSizeM: number): number {
  return (focalMm * cropFactor * fieldSizeM) / FULL_FRAME_WIDTH_MM + focalMm / 1000;
}

/** Returns Infinity when `distanceM` is at or beyond the hyperfocal distance. */
export function computeDepthOfFieldM(geometry: Geometry, aperture: number, distanceM: number): number {
  const hyperfocalM = computeHyperfocalDistanceM(geometry, aperture);
  if (distanceM >= hyperfocalM) return Infinity;
  const focalM = geometry.focalMm / 1000;
  const numerator = distanceM * (hyperfocalM - focalM);
  return numerator / (hyperfocalM - distanceM) - numerator / (hyperfocalM + distanceM - 2 * focalM);
}

/** The simplified NPF rule: (35 × f-number + 30 × pixel pitch in µm) / focal length in mm. */
export function computeNpfShutterS(
  { focalMm, cropFactor }: Geometry,
  aperture: number,
  megapixels: number,
): number {
  const sensorAreaMm2 = (FULL_FRAME_WIDTH_MM * FULL_FRAME_HEIGHT_MM) / cropFactor ** 2;
  const pixelPitchUm = Math.sqrt(sensorAreaMm2 / megapixels);
  return (35 * aperture + 30 * pixelPitchUm) / focalMm;
}

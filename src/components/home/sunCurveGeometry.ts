import type { SunCurvePoint } from '@/domain/sky/sunCurve';
import { SUNRISE_ELEVATION_DEG } from '@/domain/sky/solarPhase';
import { DAY_MS, MINUTE_MS } from '@/domain/time/durations';
import { getDurationMs, type Interval } from '@/domain/time/interval';
import { clamp } from '@/domain/math/clamp';

export const CURVE_SKY_HEIGHT = 104;
export const CURVE_GROUND_HEIGHT = 30;
export const SUN_HALO_RADIUS = 20;

/** Keeps the sun marker on screen at solar midnight. */
const HORIZONTAL_INSET = 12;
const MAX_DEPTH = CURVE_GROUND_HEIGHT - 8;

/** A sun that peaks lower than this is drawn lower, so that a winter day looks like one. */
const MIN_FULL_HEIGHT_ELEVATION_DEG = 40;
const SCRUB_STEP_MS = 5 * MINUTE_MS;

export interface CurveScale {
  getX: (time: number) => number;
  getY: (elevationDeg: number) => number;
}

export function createCurveScale(
  points: readonly SunCurvePoint[],
  range: Interval,
  width: number,
): CurveScale {
  const topElevationDeg = Math.max(
    MIN_FULL_HEIGHT_ELEVATION_DEG,
    ...points.map((point) => point.elevationDeg),
  );
  const heightPerDegree = (CURVE_SKY_HEIGHT - SUN_HALO_RADIUS - 2) / topElevationDeg;
  return {
    getX: (time) =>
      HORIZONTAL_INSET + ((time - range.start) / getDurationMs(range)) * (width - 2 * HORIZONTAL_INSET),
    getY: (elevationDeg) => {
      const height = (elevationDeg - SUNRISE_ELEVATION_DEG) * heightPerDegree;
      // tanh fits the night into the ground strip and keeps the slope continuous at the horizon.
      return CURVE_SKY_HEIGHT - (height >= 0 ? height : MAX_DEPTH * Math.tanh(height / MAX_DEPTH));
    },
  };
}

export function createCurvePath(points: readonly SunCurvePoint[], { getX, getY }: CurveScale): string {
  const vertices = points.map(
    (point) => `${getX(point.time).toFixed(1)} ${getY(point.elevationDeg).toFixed(1)}`,
  );
  return `M${vertices.join('L')}`;
}

/** Between clock midnight and solar midnight, `time` is outside `range`; the sun's position repeats daily. */
export function wrapIntoRange(time: number, range: Interval): number {
  if (time < range.start) return time + DAY_MS;
  return time > range.end ? time - DAY_MS : time;
}

/** Returns the scrub step nearest to `time` that lies within `range`. */
export function snapScrubTime(time: number, range: Interval): number {
  const firstStep = Math.ceil(range.start / SCRUB_STEP_MS);
  const lastStep = Math.floor(range.end / SCRUB_STEP_MS);
  return clamp(Math.round(time / SCRUB_STEP_MS), firstStep, lastStep) * SCRUB_STEP_MS;
}

export function getTimeAtX(x: number, range: Interval, width: number): number {
  const fraction = (x - HORIZONTAL_INSET) / (width - 2 * HORIZONTAL_INSET);
  return snapScrubTime(range.start + fraction * getDurationMs(range), range);
}

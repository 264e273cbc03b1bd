import type { Coordinates } from '@/types/common';

import { getDurationMs, type Interval } from '../time/interval';
import { createSunTrack } from './skyPosition';

/** One segment per 15 minutes of a day. */
const SEGMENT_COUNT = 96;

export interface SunCurvePoint {
  time: number;
  elevationDeg: number;
}

/** Samples the sun's elevation evenly over `range`, including both bounds. */
export function sampleSunCurve(coordinates: Coordinates, range: Interval): SunCurvePoint[] {
  const getPosition = createSunTrack(coordinates);
  return Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) => {
    const time = range.start + (getDurationMs(range) * index) / SEGMENT_COUNT;
    return { time, elevationDeg: getPosition(time).elevationDeg };
  });
}

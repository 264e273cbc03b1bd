import { memo } from 'react';
import { G, Path } from 'react-native-svg';

import type { SkyDay } from '@/domain/sky/skyDay';
import { getSunPosition } from '@/domain/sky/skyPosition';
import { containsTime, intersectIntervals, type Interval } from '@/domain/time/interval';
import { getSkyPalette } from '@/theme/skyGradient';
import { useTheme } from '@/theme/ThemeContext';
import type { Coordinates } from '@/types/common';

import { createCurvePath, type CurveScale } from './sunCurveGeometry';

interface SunPathProps {
  location: Coordinates;
  day: SkyDay;
  scale: CurveScale;
}

/** The day's curve, with its golden and blue hours marked. Memoised, so that a scrub does not redraw it. */
export const SunPath = memo(function SunPath({ location, day, scale }: SunPathProps) {
  const palette = getSkyPalette(useTheme());

  function createSegmentPath(segment: Interval): string {
    const createPoint = (time: number) => ({
      time,
      elevationDeg: getSunPosition(location, time).elevationDeg,
    });
    const innerPoints = day.sunCurve.filter(({ time }) => containsTime(segment, time));
    return createCurvePath([createPoint(segment.start), ...innerPoints, createPoint(segment.end)], scale);
  }

  function createPhasePath(phase: 'day' | 'golden' | 'blue'): string {
    const periods = day.lightPeriods.filter((period) => period.phase === phase);
    return intersectIntervals(periods, [day.sun]).map(createSegmentPath).join('');
  }

  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path d={createCurvePath(day.sunCurve, scale)} stroke={palette.text} strokeWidth={2} opacity={0.4} />
      <Path d={createPhasePath('day')} stroke={palette.text} strokeWidth={2.5} />
      <Path d={createPhasePath('golden')} stroke={palette.goldenHour} strokeWidth={6} />
      <Path d={createPhasePath('blue')} stroke={palette.blueHour} strokeWidth={6} />
    </G>
  );
});

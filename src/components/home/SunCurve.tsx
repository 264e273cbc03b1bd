import { useMemo, useState } from 'react';
import { useWindowDimensions, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Line } from 'react-native-svg';

import type { SkyDay } from '@/domain/sky/skyDay';
import { SUNRISE_ELEVATION_DEG } from '@/domain/sky/solarPhase';
import { MINUTE_MS } from '@/domain/time/durations';
import { t } from '@/i18n';
import { getSkyPalette } from '@/theme/skyGradient';
import { useTheme } from '@/theme/ThemeContext';
import type { Coordinates } from '@/types/common';

import { Stars } from './Stars';
import {
  createCurveScale,
  CURVE_GROUND_HEIGHT,
  CURVE_SKY_HEIGHT,
  getTimeAtX,
  snapScrubTime,
  SUN_HALO_RADIUS,
  wrapIntoRange,
} from './sunCurveGeometry';
import { SunPath } from './SunPath';

/** A drag of this many points decides between a horizontal scrub and a vertical scroll. */
const DRAG_THRESHOLD = 8;
const ACCESSIBILITY_STEP_MS = 30 * MINUTE_MS;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SunCurveProps {
  location: Coordinates;
  day: SkyDay;
  time: number;
  sunElevationDeg: number;
  /** What a screen reader announces for `time`. */
  valueText: string;
  onScrub(time: number): void;
}

/** The sun's path from one solar midnight to the next. A drag or a tap moves the sun along it. */
export function SunCurve({ location, day, time, sunElevationDeg, valueText, onScrub }: SunCurveProps) {
  const palette = getSkyPalette(useTheme());
  const [width, setWidth] = useState(useWindowDimensions().width);
  const scale = useMemo(() => createCurveScale(day.sunCurve, day.sun, width), [day, width]);

  const gesture = useMemo(() => {
    const scrubToX = ({ x }: { x: number }) => onScrub(getTimeAtX(x, day.sun, width));
    return Gesture.Race(
      Gesture.Pan()
        .withTestId('sun-curve-pan')
        .runOnJS(true)
        .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
        .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
        .onStart(scrubToX)
        .onUpdate(scrubToX),
      Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onStart(scrubToX),
    );
  }, [day, onScrub, width]);

  function stepTime({ nativeEvent }: AccessibilityActionEvent) {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    onScrub(snapScrubTime(time + direction * ACCESSIBILITY_STEP_MS, day.sun));
  }

  const marker = { cx: scale.getX(wrapIntoRange(time, day.sun)), cy: scale.getY(sunElevationDeg) };
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="slider"
        aria-label={t('home.sun.curve')}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={stepTime}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <Svg width={width} height={CURVE_SKY_HEIGHT + CURVE_GROUND_HEIGHT}>
          <Stars width={width} sunElevationDeg={sunElevationDeg} color={palette.text} />
          <Line x2={width} y1={CURVE_SKY_HEIGHT} y2={CURVE_SKY_HEIGHT} stroke={palette.text} opacity={0.35} />
          <SunPath location={location} day={day} scale={scale} />
          {sunElevationDeg >= SUNRISE_ELEVATION_DEG ? (
            <>
              <Circle {...marker} r={SUN_HALO_RADIUS} fill={palette.sun} opacity={0.25} />
              <Circle {...marker} r={10} fill={palette.sun} />
            </>
          ) : (
            <Circle {...marker} r={6} fill={palette.moonBackdrop} stroke={palette.sun} strokeWidth={2} />
          )}
        </Svg>
      </View>
    </GestureDetector>
  );
}

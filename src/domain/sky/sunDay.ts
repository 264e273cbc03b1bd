import type { CalendarDate } from '../time/calendarDate';
import { roundToMinute } from '../time/durations';
import { findLongestInterval, intersectIntervals, type Interval } from '../time/interval';
import {
  createElevationProfile,
  findCrossings,
  findIntervalsInBand,
  type Crossing,
} from './elevationProfile';
import { createSunTrack, type Track } from './skyPosition';
import { getSolarDay, type ObserverLocation, type SolarDay } from './solarDay';
import { SOLAR_PHASE_BANDS, SUNRISE_ELEVATION_DEG } from './solarPhase';

/** A bound is null where the light continues through solar noon or solar midnight. */
export interface LightWindow {
  start: number | null;
  end: number | null;
}

/** A window is null when that light does not occur in that half of the day. */
export interface DailyWindows {
  morning: LightWindow | null;
  evening: LightWindow | null;
}

export interface HorizonEvent {
  time: number;
  azimuthDeg: number;
}

/** The sun's events for one date. All times are rounded to the minute. */
export interface SunDay extends SolarDay {
  date: CalendarDate;
  sunrise: HorizonEvent | null;
  /** It can fall on the next calendar date. */
  sunset: HorizonEvent | null;
  /** Set when the sun neither rises nor sets. */
  polarState: 'polarDay' | 'polarNight' | null;
  golden: DailyWindows;
  blue: DailyWindows;
  /** Astronomical darkness. */
  night: DailyWindows;
}

/** Converts `interval`, which lies within `range`, to a window that is open where `range` clipped it. */
function createLightWindow(interval: Interval, range: Interval): LightWindow {
  return {
    start: interval.start === range.start ? null : roundToMinute(interval.start),
    end: interval.end === range.end ? null : roundToMinute(interval.end),
  };
}

function findWindowInRange(intervals: readonly Interval[], range: Interval): LightWindow | null {
  const interval = findLongestInterval(intersectIntervals(intervals, [range]));
  return interval && createLightWindow(interval, range);
}

export function createHorizonEvent(getPosition: Track, crossing: Crossing | undefined): HorizonEvent | null {
  if (!crossing) return null;
  return { time: roundToMinute(crossing.time), azimuthDeg: getPosition(crossing.time).azimuthDeg };
}

export function computeSunDay(location: ObserverLocation, date: CalendarDate): SunDay {
  const { start, noon, end } = getSolarDay(location, date);
  const getPosition = createSunTrack(location);
  const profile = createElevationProfile(getPosition, { start, end });

  function findDailyWindows(phase: 'golden' | 'blue' | 'night'): DailyWindows {
    const intervals = findIntervalsInBand(profile, SOLAR_PHASE_BANDS[phase]);
    return {
      morning: findWindowInRange(intervals, { start, end: noon }),
      evening: findWindowInRange(intervals, { start: noon, end }),
    };
  }

  const crossings = findCrossings(profile, SUNRISE_ELEVATION_DEG);
  const risingCrossing = crossings.find(({ isRising }) => isRising);
  const fallingCrossing = crossings.filter(({ isRising }) => !isRising).pop();
  const polarState = profile.getElevationDeg(noon) >= SUNRISE_ELEVATION_DEG ? 'polarDay' : 'polarNight';
  return {
    date,
    start,
    noon,
    end,
    sunrise: createHorizonEvent(getPosition, risingCrossing),
    sunset: createHorizonEvent(getPosition, fallingCrossing),
    polarState: crossings.length === 0 ? polarState : null,
    golden: findDailyWindows('golden'),
    blue: findDailyWindows('blue'),
    night: findDailyWindows('night'),
  };
}

import type { CalendarDate } from '../time/calendarDate';
import { DAY_MS, MINUTE_MS } from '../time/durations';
import {
  containsTime,
  findLongestInterval,
  getDurationMs,
  roundInterval,
  type Interval,
} from '../time/interval';
import {
  createElevationProfile,
  findIntervalsAbove,
  findIntervalsBelow,
  type ElevationProfile,
} from './elevationProfile';
import { createStarTrack, createSunTrack, type SkyPosition, type StarCoordinates } from './skyPosition';
import { getSolarDay, type ObserverLocation } from './solarDay';

const MIN_WINDOW_DURATION_MS = 15 * MINUTE_MS;

interface ObservingLimits {
  maxSunElevationDeg: number;
  minTargetElevationDeg: number;
}

export type ObservingResult =
  | { status: 'visible'; window: Interval; highestPosition: SkyPosition }
  | { status: 'tooLow' | 'noDarkness' | 'notUpInDarkness' };

function findHighestTime({ samples, getElevationDeg }: ElevationProfile, window: Interval): number {
  const sampleTimes = samples.map(({ time }) => time).filter((time) => containsTime(window, time));
  return [window.start, ...sampleTimes, window.end].reduce((highestTime, time) =>
    getElevationDeg(time) > getElevationDeg(highestTime) ? time : highestTime,
  );
}

/** Finds when `target` is high enough in a dark enough sky, in the 24 hours from solar noon on `date`. */
export function findObservingWindow(
  location: ObserverLocation,
  date: CalendarDate,
  target: StarCoordinates,
  { maxSunElevationDeg, minTargetElevationDeg }: ObservingLimits,
): ObservingResult {
  const culminationElevationDeg = 90 - Math.abs(location.lat - target.declinationDeg);
  if (culminationElevationDeg < minTargetElevationDeg) return { status: 'tooLow' };

  const { noon } = getSolarDay(location, date);
  const range = { start: noon, end: noon + DAY_MS };
  const sunProfile = createElevationProfile(createSunTrack(location), range);
  const darkIntervals = findIntervalsBelow(sunProfile, maxSunElevationDeg);
  const darkness = findLongestInterval(darkIntervals);
  if (!darkness) return { status: 'noDarkness' };

  const getPosition = createStarTrack(location, target);
  const targetProfile = createElevationProfile(getPosition, darkness);
  const window = findLongestInterval(
    findIntervalsAbove(targetProfile, minTargetElevationDeg).map(roundInterval),
  );
  if (!window || getDurationMs(window) < MIN_WINDOW_DURATION_MS) return { status: 'notUpInDarkness' };
  return { status: 'visible', window, highestPosition: getPosition(findHighestTime(targetProfile, window)) };
}

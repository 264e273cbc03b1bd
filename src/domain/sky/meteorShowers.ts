import { SearchSunLongitude, SunPosition } from 'astronomy-engine';

import { METEOR_SHOWERS, type MeteorShower } from '@/data/meteorShowers';

import type { CalendarDate } from '../time/calendarDate';
import { DAY_MS } from '../time/durations';
import type { Interval } from '../time/interval';
import { getLocalDate, getTimestamp } from '../time/timeZone';
import { normalizeDegrees, RADIANS_PER_DEGREE } from './angles';
import { assessMoonlight, type Moonlight } from './moonlight';
import { findObservingWindow } from './observingWindow';
import type { ObserverLocation } from './solarDay';

const J2000_TIME = Date.UTC(2000, 0, 1, 12);
const YEAR_DAY_COUNT = 365.25;
const PRECESSION_DEG_PER_YEAR = 50.29 / 3600;

/** The sun's uneven speed moves a peak at most 4 days from the estimate at its mean speed. */
const PEAK_SEARCH_MARGIN_DAY_COUNT = 5;

/** A peak estimated to be further away than this is not in the coming night. */
const MAX_TONIGHT_DAY_COUNT = 1.5;

/** Bright meteors show from the end of nautical twilight, before full darkness. */
const METEOR_LIMITS = { maxSunElevationDeg: -12, minTargetElevationDeg: 15 };

interface EstimatedPeak {
  shower: MeteorShower;
  dayCount: number;
  estimatedTime: number;
}

export interface MeteorShowerForecast {
  code: MeteorShower['code'];
  peakTime: number;
  /** The date on which the night nearest to `peakTime` begins. */
  nightDate: CalendarDate;
  window: Interval;
  /** The zenithal hourly rate, reduced for the radiant's highest elevation in `window`. */
  hourlyRate: number;
  moonlight: Moonlight;
}

/** astronomy-engine measures longitude from the equinox of date, and the shower table from that of J2000. */
function getPeakLongitudeOfDate(shower: MeteorShower, time: number): number {
  const yearCount = (time - J2000_TIME) / DAY_MS / YEAR_DAY_COUNT;
  return shower.peakLongitudeDeg + yearCount * PRECESSION_DEG_PER_YEAR;
}

function findPeakTime({ shower, estimatedTime }: EstimatedPeak): number {
  const peakTime = SearchSunLongitude(
    getPeakLongitudeOfDate(shower, estimatedTime),
    new Date(estimatedTime - PEAK_SEARCH_MARGIN_DAY_COUNT * DAY_MS),
    2 * PEAK_SEARCH_MARGIN_DAY_COUNT,
  );
  if (!peakTime) throw new Error(`Shower ${shower.code} has no peak near estimatedTime ${estimatedTime}`);
  return peakTime.date.getTime();
}

/** Returns every shower's next peak after 12:00 on `date`, in order. */
function estimateNextPeaks({ timeZone }: ObserverLocation, date: CalendarDate): EstimatedPeak[] {
  const startTime = getTimestamp({ date, hour: 12, minute: 0 }, timeZone);
  const sunLongitudeDeg = SunPosition(new Date(startTime)).elon;
  return METEOR_SHOWERS.map((shower) => {
    const remainingDeg = normalizeDegrees(getPeakLongitudeOfDate(shower, startTime) - sunLongitudeDeg);
    const dayCount = (remainingDeg / 360) * YEAR_DAY_COUNT;
    return { shower, dayCount, estimatedTime: startTime + dayCount * DAY_MS };
  }).sort((left, right) => left.dayCount - right.dayCount);
}

function forecastShower(location: ObserverLocation, peak: EstimatedPeak): MeteorShowerForecast | null {
  const { shower } = peak;
  const peakTime = findPeakTime(peak);
  const nightDate = getLocalDate(peakTime - DAY_MS / 2, location.timeZone);
  const result = findObservingWindow(location, nightDate, shower, METEOR_LIMITS);
  if (result.status !== 'visible') return null;

  const { window, highestPosition } = result;
  const elevationFactor = Math.sin(highestPosition.elevationDeg * RADIANS_PER_DEGREE);
  return {
    code: shower.code,
    peakTime,
    nightDate,
    window,
    hourlyRate: Math.round(shower.zenithalHourlyRate * elevationFactor),
    moonlight: assessMoonlight(location, window),
  };
}

/** Returns the first shower visible from `location` whose peak night begins on or after `date`. */
export function findNextMeteorShower(
  location: ObserverLocation,
  date: CalendarDate,
): MeteorShowerForecast | null {
  for (const peak of estimateNextPeaks(location, date)) {
    const forecast = forecastShower(location, peak);
    if (forecast) return forecast;
  }
  return null;
}

/** Returns the shower visible from `location` that peaks in the night that begins on `date`. */
export function findPeakingMeteorShower(
  location: ObserverLocation,
  date: CalendarDate,
): MeteorShowerForecast | null {
  const [nextPeak] = estimateNextPeaks(location, date);
  const forecast =
    nextPeak && nextPeak.dayCount < MAX_TONIGHT_DAY_COUNT ? forecastShower(location, nextPeak) : null;
  return forecast?.nightDate === date ? forecast : null;
}

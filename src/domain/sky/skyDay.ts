import { addCalendarDays, type CalendarDate } from '../time/calendarDate';
import { DAY_MS } from '../time/durations';
import { findLightPeriods, type LightPeriod } from './lightPeriods';
import { findPeakingMeteorShower, type MeteorShowerForecast } from './meteorShowers';
import { computeMilkyWayNight, type MilkyWayNight } from './milkyWay';
import { computeMoonDay, type MoonDay } from './moonDay';
import type { ObserverLocation } from './solarDay';
import { sampleSunCurve, type SunCurvePoint } from './sunCurve';
import { computeSunDay, type SunDay } from './sunDay';

/** The results of the event searches for one location and date. A clock tick only reads it. */
export interface SkyDay {
  sun: SunDay;
  sunCurve: SunCurvePoint[];
  /** From half a day before the solar day until a day and a half after it. */
  lightPeriods: LightPeriod[];
  moon: MoonDay;
}

/** The night that begins on `date`. */
export interface SkyNight {
  date: CalendarDate;
  milkyWay: MilkyWayNight;
  peakingShower: MeteorShowerForecast | null;
}

export function computeSkyDay(location: ObserverLocation, date: CalendarDate): SkyDay {
  const sun = computeSunDay(location, date);
  return {
    sun,
    sunCurve: sampleSunCurve(location, sun),
    lightPeriods: findLightPeriods(location, { start: sun.start - DAY_MS / 2, end: sun.end + 1.5 * DAY_MS }),
    moon: computeMoonDay(location, date),
  };
}

export function computeSkyNight(location: ObserverLocation, date: CalendarDate): SkyNight {
  return {
    date,
    milkyWay: computeMilkyWayNight(location, date),
    peakingShower: findPeakingMeteorShower(location, date),
  };
}

/** Returns the date on which "tonight" began: the previous date until the first light of `sun.date`. */
export function getCurrentNightDate(sun: SunDay, now: number): CalendarDate {
  const dawnTime = sun.night.morning?.end ?? sun.blue.morning?.start ?? sun.start;
  return now < dawnTime ? addCalendarDays(sun.date, -1) : sun.date;
}

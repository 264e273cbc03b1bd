import { subMinutes } from 'date-fns/subMinutes';

import type { GeoLocation } from '@/types/location';
import type { Reminder } from '@/types/reminder';

import { createElevationProfile, type ElevationProfile, findIntervalsInBand } from '../sky/elevationProfile';
import { createSunTrack } from '../sky/skyPosition';
import { getSolarDay } from '../sky/solarDay';
import { SOLAR_PHASE_BANDS } from '../sky/solarPhase';
import { addCalendarDays, type CalendarDate, getWeekday } from '../time/calendarDate';
import { roundToMinute } from '../time/durations';
import { findLongestInterval } from '../time/interval';
import { getLocalDate, resolveTimeZone } from '../time/timeZone';

/** 53 weeks: a polar location can lack an event for most of a year. */
const SEARCH_DAY_COUNT = 371;
const MAX_DECLINATION_CHANGE_DEG_PER_DAY = 0.41;

export type ReminderRule = Omit<Reminder, 'id' | 'createdAt' | 'updatedAt' | 'enabled'>;

export interface ReminderOccurrence {
  /** The day that the light belongs to, and that `weekdays` selects. `triggerAt` can be on another date. */
  date: CalendarDate;
  triggerAt: number;
  lightStart: number;
  /** Null when the light continues through solar noon or solar midnight. */
  lightEnd: number | null;
}

export function getReminderLocation(rule: ReminderRule): GeoLocation {
  return { label: rule.placeLabel, lat: rule.lat, lon: rule.lon, timeZone: resolveTimeZone(rule) };
}

/** Returns the number of following days on which the sun cannot yet reach `thresholdDeg`. */
function countUnreachableDays({ samples }: ElevationProfile, thresholdDeg: number): number {
  const elevationsDeg = samples.map(({ elevationDeg }) => elevationDeg);
  const gapDeg = Math.max(
    Math.min(...elevationsDeg) - thresholdDeg,
    thresholdDeg - Math.max(...elevationsDeg),
  );
  return Math.max(0, Math.floor(gapDeg / MAX_DECLINATION_CHANGE_DEG_PER_DAY) - 1);
}

/**
 * Yields the occurrences that trigger after `now`, in time order. A day that lacks the event is skipped.
 * The times equal those of `computeSunDay`, of which this evaluates only one band for half a day.
 */
export function* iterateOccurrences(
  rule: ReminderRule,
  now: number,
): Generator<ReminderOccurrence, undefined> {
  const location = getReminderLocation(rule);
  const sunTrack = createSunTrack(location);
  const band = SOLAR_PHASE_BANDS[rule.phase];
  const isMorning = rule.edge === 'morning';
  const today = getLocalDate(now, location.timeZone);
  const todayWeekday = getWeekday(today);

  // Yesterday's evening light can start after midnight.
  for (let dayOffset = -1; dayOffset <= SEARCH_DAY_COUNT; dayOffset += 1) {
    if (!rule.weekdays.includes((todayWeekday + dayOffset + 7) % 7)) continue;
    const date = addCalendarDays(today, dayOffset);
    const { start, noon, end } = getSolarDay(location, date);
    const halfDay = isMorning ? { start, end: noon } : { start: noon, end };
    const profile = createElevationProfile(sunTrack, halfDay);
    const interval = findLongestInterval(findIntervalsInBand(profile, band));

    // Light that continues from the previous half of the day has no start in this half.
    if (!interval || interval.start === halfDay.start) {
      dayOffset += countUnreachableDays(profile, isMorning ? band.minDeg : band.maxDeg);
      continue;
    }
    const lightStart = roundToMinute(interval.start);
    const lightEnd = interval.end === halfDay.end ? null : roundToMinute(interval.end);
    const triggerAt = subMinutes(lightStart, rule.minutesBefore).getTime();
    if (triggerAt > now) yield { date, triggerAt, lightStart, lightEnd };
  }
}

export function findNextOccurrence(rule: ReminderRule, now: number): ReminderOccurrence | null {
  return iterateOccurrences(rule, now).next().value ?? null;
}

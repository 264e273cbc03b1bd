import type { CalendarDate } from '../time/calendarDate';
import { getDayBounds } from '../time/timeZone';
import { findCrossings } from './elevationProfile';
import { createMoonLimbProfile, MOONRISE_LIMB_ELEVATION_DEG } from './moonHorizon';
import { createMoonTrack } from './skyPosition';
import type { ObserverLocation } from './solarDay';
import { createHorizonEvent, type HorizonEvent } from './sunDay';

/** The Moon's events on one calendar date. Once a month a date has no rise, and once no set. */
export interface MoonDay {
  rise: HorizonEvent | null;
  set: HorizonEvent | null;
  /** Set when the Moon neither rises nor sets. */
  polarState: 'alwaysUp' | 'alwaysDown' | null;
}

export function computeMoonDay(location: ObserverLocation, date: CalendarDate): MoonDay {
  const range = getDayBounds(date, location.timeZone);
  const profile = createMoonLimbProfile(location, range);
  const crossings = findCrossings(profile, MOONRISE_LIMB_ELEVATION_DEG);
  const getPosition = createMoonTrack(location);
  const risingCrossing = crossings.find(({ isRising }) => isRising);
  const fallingCrossing = crossings.find(({ isRising }) => !isRising);
  const isUpAtStart = profile.getElevationDeg(range.start) >= MOONRISE_LIMB_ELEVATION_DEG;
  const polarState = isUpAtStart ? 'alwaysUp' : 'alwaysDown';
  return {
    rise: createHorizonEvent(getPosition, risingCrossing),
    set: createHorizonEvent(getPosition, fallingCrossing),
    polarState: crossings.length === 0 ? polarState : null,
  };
}

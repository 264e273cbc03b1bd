import type { CalendarDate } from '../time/calendarDate';
import { getDayBounds } from '../time/timeZone';
import { findNextMeteorShower, type MeteorShowerForecast } from './meteorShowers';
import { findNextMoonPhases, type NextMoonPhases } from './nextMoonPhases';
import type { ObserverLocation } from './solarDay';

/** Events of the coming weeks. They are the slowest to search for, so Home adds them after its first paint. */
export interface SkyOutlook {
  moonPhases: NextMoonPhases;
  meteorShower: MeteorShowerForecast | null;
}

export function computeSkyOutlook(
  location: ObserverLocation,
  date: CalendarDate,
  nightDate: CalendarDate,
): SkyOutlook {
  return {
    moonPhases: findNextMoonPhases(getDayBounds(date, location.timeZone).start),
    meteorShower: findNextMeteorShower(location, nightDate),
  };
}

import { useCallback, useMemo } from 'react';

import {
  computeSkyDay,
  computeSkyNight,
  getCurrentNightDate,
  type SkyDay,
  type SkyNight,
} from '@/domain/sky/skyDay';
import type { CalendarDate } from '@/domain/time/calendarDate';
import { getLocalDate } from '@/domain/time/timeZone';
import { getHomeDateStore } from '@/store/homeDateStore';
import type { GeoLocation } from '@/types/location';

import { useCurrentTime } from '../useCurrentTime';
import { useAppStore } from '../useServices';

export interface Sky {
  location: GeoLocation;
  now: number;
  date: CalendarDate;
  /** The current date at `location`. */
  today: CalendarDate;
  isToday: boolean;
  day: SkyDay;
  night: SkyNight;
  selectDate(date: CalendarDate): void;
}

/**
 * Computes the sky at `location` on Home's date. A clock tick searches for events only
 * at midnight and at dawn, when the date or the current night changes.
 */
export function useSky(location: GeoLocation): Sky {
  const now = useCurrentTime();
  const { selectedDate, setSelectedDate } = useAppStore(getHomeDateStore, (state) => state);
  const { lat, lon, timeZone } = location;
  const observer = useMemo(() => ({ lat, lon, timeZone }), [lat, lon, timeZone]);
  const today = getLocalDate(now, timeZone);
  const date = selectedDate ?? today;
  const isToday = date === today;
  const selectDate = useCallback(
    (newDate: CalendarDate) => setSelectedDate(newDate === today ? null : newDate),
    [setSelectedDate, today],
  );

  const day = useMemo(() => computeSkyDay(observer, date), [observer, date]);
  const nightDate = isToday ? getCurrentNightDate(day.sun, now) : date;
  const night = useMemo(() => computeSkyNight(observer, nightDate), [observer, nightDate]);

  return { location, now, date, today, isToday, day, night, selectDate };
}

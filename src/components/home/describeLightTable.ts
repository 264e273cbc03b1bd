import { formatBearing } from '@/domain/sky/formatBearing';
import type { DailyWindows, HorizonEvent, LightWindow, SunDay } from '@/domain/sky/sunDay';
import { formatTime, formatTimeRange, type TimeFormat } from '@/domain/time/formatTime';
import { getLocalDate } from '@/domain/time/timeZone';
import { t } from '@/i18n';

export interface LightCell {
  text: string;
  /** The bearing, and whether the time falls on a neighbouring date. */
  notes: string[];
  /** When the cell's light is over; null if it does not occur. */
  endTime: number | null;
}

export interface LightRow {
  type: 'blue' | 'golden' | 'sun' | 'night';
  name: string;
  morning: LightCell;
  evening: LightCell;
}

function formatWindow({ start, end }: LightWindow, timeFormat: TimeFormat): string {
  if (start !== null && end !== null) return formatTimeRange({ start, end }, timeFormat);
  if (start !== null) return t('home.light.from', { time: formatTime(start, timeFormat) });
  if (end !== null) return t('home.light.until', { time: formatTime(end, timeFormat) });
  return t('home.light.throughout');
}

export function describeLightRows(sun: SunDay, timeFormat: TimeFormat): LightRow[] {
  const emptyCell: LightCell = { text: t('home.light.none'), notes: [], endTime: null };

  function describeDateShift(time: number | null): string[] {
    const date = time === null ? sun.date : getLocalDate(time, timeFormat.timeZone);
    if (date === sun.date) return [];
    return [t(date > sun.date ? 'home.light.nextDay' : 'home.light.previousDay')];
  }

  function describeWindow(window: LightWindow | null, halfDayEnd: number): LightCell {
    if (!window) return emptyCell;
    return {
      text: formatWindow(window, timeFormat),
      notes: describeDateShift(window.start ?? window.end),
      endTime: window.end ?? halfDayEnd,
    };
  }

  function describeWindows({ morning, evening }: DailyWindows) {
    return { morning: describeWindow(morning, sun.noon), evening: describeWindow(evening, sun.end) };
  }

  function describeEvent(event: HorizonEvent | null): LightCell {
    if (!event) return emptyCell;
    return {
      text: formatTime(event.time, timeFormat),
      notes: [formatBearing(event.azimuthDeg), ...describeDateShift(event.time)],
      endTime: event.time,
    };
  }

  return [
    { type: 'blue', name: t('home.phase.blue'), ...describeWindows(sun.blue) },
    { type: 'golden', name: t('home.phase.golden'), ...describeWindows(sun.golden) },
    {
      type: 'sun',
      name: t('home.light.sun'),
      morning: describeEvent(sun.sunrise),
      evening: describeEvent(sun.sunset),
    },
    { type: 'night', name: t('home.phase.night'), ...describeWindows(sun.night) },
  ];
}

/** Explains a table that a high latitude makes unusual. */
export function describeLightFootnote({ golden, night }: SunDay): string | null {
  if (golden.morning?.end === null) return t('home.light.goldenSpansNoon');
  if (golden.evening?.end === null) return t('home.light.goldenSpansMidnight');
  return night.evening ? null : t('home.light.noDarkness');
}

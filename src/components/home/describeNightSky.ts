import { formatBearing } from '@/domain/sky/formatBearing';
import type { MeteorShowerForecast } from '@/domain/sky/meteorShowers';
import type { MilkyWayNight } from '@/domain/sky/milkyWay';
import type { Moonlight } from '@/domain/sky/moonlight';
import { addCalendarDays, countCalendarDays, type CalendarDate } from '@/domain/time/calendarDate';
import { formatDate, formatMonth } from '@/domain/time/formatDate';
import { formatTime, formatTimeRange, type TimeFormat } from '@/domain/time/formatTime';
import { t } from '@/i18n';

export interface NightSkySummary {
  title: string;
  detail: string;
  badge?: string;
}

function describeMoonlight(moonlight: Moonlight, timeFormat: TimeFormat): string {
  const percent = Math.round(moonlight.illumination * 100);
  switch (moonlight.interference) {
    case 'untilMoonset':
      return t('home.moonlight.untilMoonset', {
        percent,
        time: formatTime(moonlight.moonlessWindow.start, timeFormat),
      });
    case 'fromMoonrise':
      return t('home.moonlight.fromMoonrise', {
        percent,
        time: formatTime(moonlight.moonlessWindow.end, timeFormat),
      });
    default:
      return t(`home.moonlight.${moonlight.interference}`, { percent });
  }
}

/** Formats the night that begins on `date` as "12–13 Aug" or "31 Jul–1 Aug". */
function formatNight(date: CalendarDate): string {
  const nextDate = addCalendarDays(date, 1);
  const startStyle = formatMonth(date) === formatMonth(nextDate) ? 'day' : 'dayMonth';
  return `${formatDate(date, startStyle)}–${formatDate(nextDate, 'dayMonth')}`;
}

export function describeMilkyWay(night: MilkyWayNight, timeFormat: TimeFormat): NightSkySummary {
  if (night.status !== 'visible') {
    return {
      title: t(`home.milkyWay.${night.status}.title`),
      detail: t(`home.milkyWay.${night.status}.detail`),
    };
  }
  const { window, highestPosition, moonlight } = night;
  const position = t('home.milkyWay.position', {
    degrees: Math.round(highestPosition.elevationDeg),
    bearing: formatBearing(highestPosition.azimuthDeg),
  });
  const isMoonless = moonlight.interference === 'faint' || moonlight.interference === 'belowHorizon';
  return {
    title: formatTimeRange(window, timeFormat),
    detail: `${position} ${describeMoonlight(moonlight, timeFormat)}`,
    badge: isMoonless ? t('home.milkyWay.moonless') : undefined,
  };
}

function describeTimeUntilPeak(dayCount: number, isToday: boolean): string {
  // dayCount is -1 after midnight, while the peak night that began on the previous date continues.
  if (dayCount <= 0) return t(isToday ? 'home.meteors.tonight' : 'home.meteors.thisNight');
  return t(isToday ? 'home.meteors.inDays' : 'home.meteors.daysLater', { count: dayCount });
}

export function describeMeteorShower(
  shower: MeteorShowerForecast | null,
  { date, isToday }: { date: CalendarDate; isToday: boolean },
  timeFormat: TimeFormat,
): NightSkySummary {
  if (!shower) return { title: t('home.meteors.none.title'), detail: t('home.meteors.none.detail') };
  const peak = t('home.meteors.peak', {
    rate: shower.hourlyRate,
    dates: formatNight(shower.nightDate),
    times: formatTimeRange(shower.window, timeFormat),
  });
  return {
    title: t(`home.meteors.name.${shower.code}`),
    detail: `${peak} ${describeMoonlight(shower.moonlight, timeFormat)}`,
    badge: describeTimeUntilPeak(countCalendarDays(date, shower.nightDate), isToday),
  };
}

import { formatBearing } from '@/domain/sky/formatBearing';
import { getLightCountdown } from '@/domain/sky/lightCountdown';
import type { LightPeriod } from '@/domain/sky/lightPeriods';
import type { SkyDay } from '@/domain/sky/skyDay';
import { getSunPosition } from '@/domain/sky/skyPosition';
import { getSolarPhase } from '@/domain/sky/solarPhase';
import type { SunDay } from '@/domain/sky/sunDay';
import { DAY_MS } from '@/domain/time/durations';
import { formatTime, formatTimeRange, type TimeFormat } from '@/domain/time/formatTime';
import { containsTime, getDurationMs } from '@/domain/time/interval';
import { t } from '@/i18n';
import type { Coordinates } from '@/types/common';

const MINUTES_PER_HOUR = 60;

export interface Headline {
  label: string;
  value: string;
  detail: string;
  /** The time that the sky gradient and the sun marker show. */
  time: number;
}

interface HeadlineContext {
  location: Coordinates;
  day: SkyDay;
  timeFormat: TimeFormat;
}

function formatMinuteCount(minuteCount: number): string {
  const hours = Math.floor(minuteCount / MINUTES_PER_HOUR);
  const minutes = minuteCount % MINUTES_PER_HOUR;
  if (hours === 0) return t('home.headline.minutes', { minutes });
  return t(minutes === 0 ? 'home.headline.hours' : 'home.headline.hoursAndMinutes', { hours, minutes });
}

function describeElevation(elevationDeg: number): string {
  const degrees = Math.round(Math.abs(elevationDeg));
  if (degrees === 0) return t('home.headline.sunOnHorizon');
  return t(elevationDeg > 0 ? 'home.headline.sunAbove' : 'home.headline.sunBelow', { degrees });
}

function describeSun(location: Coordinates, time: number): { phaseName: string; position: string } {
  const { elevationDeg, azimuthDeg } = getSunPosition(location, time);
  return {
    phaseName: t(`home.phase.${getSolarPhase(elevationDeg)}`),
    position: `${describeElevation(elevationDeg)} · ${formatBearing(azimuthDeg)}`,
  };
}

/** Names the bearing of the first sunrise or sunset within `period`, from `earliestTime`. */
function describeBearing(
  { sunrise, sunset }: SunDay,
  period: LightPeriod,
  earliestTime: number,
): string | null {
  const remainder = { start: Math.max(period.start, earliestTime), end: period.end };
  if (sunrise && containsTime(remainder, sunrise.time)) {
    return t('home.headline.sunriseBearing', { bearing: formatBearing(sunrise.azimuthDeg) });
  }
  if (sunset && containsTime(remainder, sunset.time)) {
    return t('home.headline.sunsetBearing', { bearing: formatBearing(sunset.azimuthDeg) });
  }
  return null;
}

/** `timeText` gives the clock times of `period`. */
function describePeriod(
  { location, day }: HeadlineContext,
  period: LightPeriod,
  time: number,
  timeText: string,
): string {
  // Near a pole a period can last for days, which clock times would not convey.
  if (getDurationMs(period) >= DAY_MS) return describeSun(location, time).position;
  const bearing = describeBearing(day.sun, period, time);
  return bearing ? `${timeText} · ${bearing}` : timeText;
}

function describeUnchangingLight(location: Coordinates, label: string, time: number): Headline {
  const { phaseName, position } = describeSun(location, time);
  return { label, value: phaseName, detail: position, time };
}

export function describeCountdown(context: HeadlineContext, now: number): Headline {
  const countdown = getLightCountdown(context.day.lightPeriods, now);
  if (!countdown) return describeUnchangingLight(context.location, t('home.headline.rightNow'), now);

  const { period, isInProgress, minuteCount } = countdown;
  const phase = t(`home.phase.${period.phase}`);
  return {
    label: t(isInProgress ? 'home.headline.endsIn' : 'home.headline.startsIn', { phase }),
    value: formatMinuteCount(minuteCount),
    detail: describePeriod(context, period, now, formatTimeRange(period, context.timeFormat)),
    time: now,
  };
}

/** For a date other than today: its last golden hour, or else its last blue hour. */
export function describePlannedDay(context: HeadlineContext): Headline {
  const { sun, lightPeriods } = context.day;
  const latestFirst = lightPeriods.filter(({ start }) => containsTime(sun, start)).reverse();
  const period =
    latestFirst.find(({ phase }) => phase === 'golden') ?? latestFirst.find(({ phase }) => phase === 'blue');
  if (!period) return describeUnchangingLight(context.location, t('home.headline.atMidday'), sun.noon);

  const endText = t('home.light.until', { time: formatTime(period.end, context.timeFormat) });
  return {
    label: t('home.headline.startsAt', { phase: t(`home.phase.${period.phase}`) }),
    value: formatTime(period.start, context.timeFormat),
    detail: describePeriod(context, period, period.start, endText),
    time: period.start,
  };
}

export function describeScrubbedTime({ location, timeFormat }: HeadlineContext, time: number): Headline {
  const { phaseName, position } = describeSun(location, time);
  return { label: phaseName, value: formatTime(time, timeFormat), detail: position, time };
}

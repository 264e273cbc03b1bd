import type { Message } from '@/i18n/types';
import type { Coordinates } from '@/types/common';

import { findLightPeriods } from '../sky/lightPeriods';
import { assessMoonlight } from '../sky/moonlight';
import { DAY_MS } from '../time/durations';
import { formatTime, type TimeFormat } from '../time/formatTime';

export interface MoonNote {
  title: Message;
  message: Message;
}

/** Describes how the Moon affects the current or next astronomical darkness after `now`. */
export function describeMoonTonight(coordinates: Coordinates, now: number, timeFormat: TimeFormat): MoonNote {
  const darkness = findLightPeriods(coordinates, { start: now, end: now + 1.5 * DAY_MS }).find(
    ({ phase, start }) => phase === 'night' && start < now + DAY_MS,
  );
  if (!darkness) {
    return {
      title: { key: 'exposure.moonNote.noDarkness.title' },
      message: { key: 'exposure.moonNote.noDarkness.message' },
    };
  }
  const { interference, illumination, moonlessWindow } = assessMoonlight(coordinates, darkness);
  const { start, end } = moonlessWindow ?? darkness;
  const params = {
    percent: Math.round(illumination * 100),
    start: formatTime(start, timeFormat),
    end: formatTime(end, timeFormat),
  };
  return {
    title: { key: `exposure.moonNote.${interference}.title`, params },
    message: { key: `exposure.moonNote.${interference}.message`, params },
  };
}

import { getCalendars } from 'expo-localization';

import { resolveTimeZone } from '@/domain/time/timeZone';

const MINUTES_PER_LONGITUDE_DEG = 4;

/**
 * Returns a zone that the time functions accept. A phone can report a name that Hermes rejects, such as
 * `US/Pacific` on iOS; the result is then the nautical zone nearest to the current UTC offset.
 */
export function readDeviceTimeZone(): string {
  const lon = -new Date().getTimezoneOffset() / MINUTES_PER_LONGITUDE_DEG;
  return resolveTimeZone({ timeZone: getCalendars()[0].timeZone ?? '', lon });
}

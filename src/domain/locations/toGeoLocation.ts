import type { GeoLocation } from '@/types/location';

import { resolveTimeZone } from '../time/timeZone';

/** Copies only the `GeoLocation` fields, with a time zone that this device supports. */
export function toGeoLocation({ label, lat, lon, timeZone }: GeoLocation): GeoLocation {
  return { label, lat, lon, timeZone: resolveTimeZone({ timeZone, lon }) };
}

import type { GeoLocation } from '@/types/location';

export function isSameLocation(left: GeoLocation, right: GeoLocation): boolean {
  return left.lat === right.lat && left.lon === right.lon && left.label === right.label;
}

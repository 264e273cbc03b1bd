import { useEffect, useState } from 'react';

import { resolveLocation } from '@/domain/locations/resolveLocation';
import type { Coordinates } from '@/types/common';
import type { GeoLocation } from '@/types/location';

import { useServices } from './useServices';

/** Returns `coordinates` with a label and a time zone, or null until those are found. */
export function useResolvedLocation(coordinates: Coordinates | null): GeoLocation | null {
  const { logError } = useServices();
  const [location, setLocation] = useState<GeoLocation | null>(null);
  const lat = coordinates?.lat;
  const lon = coordinates?.lon;
  useEffect(() => {
    if (lat !== undefined && lon !== undefined) resolveLocation({ lat, lon }).then(setLocation, logError);
  }, [lat, logError, lon]);
  return location?.lat === lat && location?.lon === lon ? location : null;
}

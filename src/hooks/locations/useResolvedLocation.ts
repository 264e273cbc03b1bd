import { useEffect, useState } from 'react';

import { resolveLocation } from '@/domain/locations/resolveLocation';
import { loadCities } from '@/store/bundledData';
import type { Coordinates } from '@/types/common';
import type { GeoLocation } from '@/types/location';

import { useServices } from '../useServices';

/** Returns `coordinates` with a label and a time zone, or null until those are found. */
export function useResolvedLocation(coordinates: Coordinates | null): GeoLocation | null {
  const services = useServices();
  const [location, setLocation] = useState<GeoLocation | null>(null);
  const lat = coordinates?.lat;
  const lon = coordinates?.lon;
  useEffect(() => {
    if (lat === undefined || lon === undefined) return;
    loadCities(services)
      .then((cities) => resolveLocation(cities, { lat, lon }))
      .then(setLocation, services.logError);
  }, [lat, lon, services]);
  return location?.lat === lat && location?.lon === lon ? location : null;
}

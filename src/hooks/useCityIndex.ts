import { useEffect, useState } from 'react';

import type { CityIndex } from '@/domain/locations/cityIndex';
import { loadCityIndex } from '@/domain/locations/loadCities';

import { useServices } from './useServices';

/** Returns null until the bundled cities are loaded. */
export function useCityIndex(): CityIndex | null {
  const { logError } = useServices();
  const [index, setIndex] = useState<CityIndex | null>(null);
  useEffect(() => {
    loadCityIndex().then(setIndex, logError);
  }, [logError]);
  return index;
}

import { useEffect, useState } from 'react';

import type { CityIndex } from '@/domain/locations/cityIndex';
import { loadCityIndex } from '@/store/bundledData';

import { useServices } from './useServices';

/** Returns null until the bundled cities are loaded. */
export function useCityIndex(): CityIndex | null {
  const services = useServices();
  const [index, setIndex] = useState<CityIndex | null>(null);
  useEffect(() => {
    loadCityIndex(services).then(setIndex, services.logError);
  }, [services]);
  return index;
}

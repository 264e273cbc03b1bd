import { useEffect, useState } from 'react';

import type { CityIndex } from '@/domain/locations/cityIndex';
import { t } from '@/i18n';
import type { Services } from '@/services/Services';
import { loadCatalog, loadCityIndex } from '@/store/bundledData';
import type { CatalogEntry } from '@/types/catalog';

import { useServices } from './useServices';
import { useErrorToast } from './useToast';

/** Returns the result of `load`, or undefined until then. A failure shows a toast with Retry. */
function useBundledData<Data>(load: (services: Services) => Promise<Data>): Data | undefined {
  const services = useServices();
  const showError = useErrorToast();
  const [data, setData] = useState<Data>();
  useEffect(() => {
    function loadData() {
      load(services).then(setData, (error: unknown) =>
        showError(error, t('common.errors.bundledData'), loadData),
      );
    }
    loadData();
  }, [load, services, showError]);
  return data;
}

export function useCatalog(): readonly CatalogEntry[] | undefined {
  return useBundledData(loadCatalog);
}

export function useCityIndex(): CityIndex | null {
  return useBundledData(loadCityIndex) ?? null;
}

import { useEffect, useState } from 'react';

import { loadCatalog } from '@/store/bundledData';
import type { CatalogEntry } from '@/types/catalog';

import { useServices } from './useServices';

/** Returns the bundled catalogue, or undefined while it loads. */
export function useCatalog(): readonly CatalogEntry[] | undefined {
  const services = useServices();
  const [catalog, setCatalog] = useState<readonly CatalogEntry[]>();
  useEffect(() => {
    loadCatalog(services).then(setCatalog, services.logError);
  }, [services]);
  return catalog;
}

import { useEffect, useState } from 'react';

import { loadCatalog } from '@/domain/catalog/loadCatalog';
import type { CatalogEntry } from '@/types/catalog';

import { useServices } from './useServices';

/** Returns the bundled catalogue, or undefined while it loads. */
export function useCatalog(): readonly CatalogEntry[] | undefined {
  const { logError } = useServices();
  const [catalog, setCatalog] = useState<readonly CatalogEntry[]>();
  useEffect(() => {
    loadCatalog().then(setCatalog, logError);
  }, [logError]);
  return catalog;
}

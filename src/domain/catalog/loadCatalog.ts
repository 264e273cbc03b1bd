import type { BundledCatalogEntry, CatalogEntry } from '@/types/catalog';

import { expandMounts } from './expandMounts';

let cachedCatalog: readonly CatalogEntry[] | undefined;

/** Evaluates the bundled catalogue on the first call. Every call resolves to the same array. */
export async function loadCatalog(): Promise<readonly CatalogEntry[]> {
  const { default: bundledEntries } = await import('@/data/catalog.json');
  // TypeScript widens JSON string literals; catalogData.test.ts validates the file instead.
  cachedCatalog ??= (bundledEntries as BundledCatalogEntry[]).flatMap(expandMounts);
  return cachedCatalog;
}

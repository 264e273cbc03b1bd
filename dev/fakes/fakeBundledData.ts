import type { BundledData } from '@/services/BundledData';
import type { BundledCatalogEntry } from '@/types/catalog';

/** The real data, imported as JSON because only a phone can read an asset. */
export const fakeBundledData: BundledData = {
  // TypeScript widens JSON string literals; catalogData.test.ts validates the file instead.
  readCatalog: async () => (await import('@/data/catalog.json')).default as BundledCatalogEntry[],
  readCityTable: async () => (await import('@/data/cities.json')).default,
};

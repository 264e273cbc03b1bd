import { expandMounts } from '@/domain/catalog/expandMounts';
import { createCityIndex, readCities, type City, type CityIndex } from '@/domain/locations/cityIndex';
import type { Services } from '@/services/Services';
import type { CatalogEntry } from '@/types/catalog';

import { defineStore } from './defineStore';
import { memoizeAsync } from './memoizeAsync';

const getLoaders = defineStore(({ bundledData }) => {
  const loadCityTable = memoizeAsync(() => bundledData.readCityTable());
  return {
    loadCatalog: memoizeAsync(async () => (await bundledData.readCatalog()).flatMap(expandMounts)),
    loadCities: memoizeAsync(async () => readCities(await loadCityTable())),
    loadCityIndex: memoizeAsync(async () => createCityIndex(await loadCityTable())),
  };
});

/** Reads the catalogue on the first call. Every call resolves to the same array. */
export function loadCatalog(services: Services): Promise<readonly CatalogEntry[]> {
  return getLoaders(services).loadCatalog();
}

/** Resolves to the cities, most populous first, without the cost of a search index. */
export function loadCities(services: Services): Promise<readonly City[]> {
  return getLoaders(services).loadCities();
}

export function loadCityIndex(services: Services): Promise<CityIndex> {
  return getLoaders(services).loadCityIndex();
}

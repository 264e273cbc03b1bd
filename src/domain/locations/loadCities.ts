import { type City, type CityIndex, type CityTable, createCityIndex, readCities } from './cityIndex';

let cachedIndex: CityIndex | undefined;

async function loadCityTable(): Promise<CityTable> {
  return (await import('@/data/cities.json')).default;
}

/** Resolves to the bundled cities, most populous first, without the cost of a search index. */
export async function loadCities(): Promise<readonly City[]> {
  return cachedIndex?.cities ?? readCities(await loadCityTable());
}

export async function loadCityIndex(): Promise<CityIndex> {
  const table = await loadCityTable();
  cachedIndex ??= createCityIndex(table);
  return cachedIndex;
}

import type { GeoLocation } from '@/types/location';

import { normalizeSearchText } from '../text/normalizeSearchText';

/** `CityTable` stores coordinates as integers, in hundredths of a degree (about 1 km). */
export const UNITS_PER_DEGREE = 100;

interface DictionaryColumn {
  values: string[];
  indexes: number[];
}

/** The format of `cities.json`: parallel columns, most populous city first. */
export interface CityTable {
  names: string[];
  latitudes: number[];
  longitudes: number[];
  regions: DictionaryColumn;
  timeZones: DictionaryColumn;
  alternateNames: Record<string, string>;
}

export interface City extends GeoLocation {
  /** The country, preceded by the state in the United States. */
  region: string;
}

interface CityEntry {
  city: City;
  nameWords: string;
  /** The words of the name, the alternate name and the region, each preceded by a space. */
  allWords: string;
}

export interface CityIndex {
  cities: readonly City[];
  /** The entries that have a word with this `getBucketKey`, most populous first. */
  buckets: Map<string, CityEntry[]>;
}

/** Returns lowercase ASCII words separated by single spaces: "Xi’an-Nord" becomes "xian nord". */
export function toSearchWords(text: string): string {
  return normalizeSearchText(text)
    .replace(/['‘ʻ`]/g, '')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}

export function readCities(table: CityTable): City[] {
  const readColumn = ({ values, indexes }: DictionaryColumn, index: number) =>
    values[indexes[index] ?? 0] ?? '';
  return table.names.map((label, index) => ({
    label,
    lat: (table.latitudes[index] ?? 0) / UNITS_PER_DEGREE,
    lon: (table.longitudes[index] ?? 0) / UNITS_PER_DEGREE,
    region: readColumn(table.regions, index),
    timeZone: readColumn(table.timeZones, index),
  }));
}

export function getBucketKey(word: string): string {
  return word.slice(0, 2);
}

export function createCityIndex(table: CityTable): CityIndex {
  const cities = readCities(table);
  const regionWords = new Map(table.regions.values.map((region) => [region, toSearchWords(region)]));
  const buckets = new Map<string, CityEntry[]>();

  function addEntry(key: string, entry: CityEntry): void {
    const bucket = buckets.get(key);
    if (!bucket) buckets.set(key, [entry]);
    else if (bucket[bucket.length - 1] !== entry) bucket.push(entry);
  }

  for (const city of cities) {
    const nameWords = toSearchWords(city.label);
    const alternateName = table.alternateNames[city.label];
    const alternateWords = alternateName ? ` ${toSearchWords(alternateName)}` : '';
    const saintWords = nameWords.startsWith('st ') || nameWords.startsWith('saint ') ? ' st saint' : '';
    const words = `${nameWords}${alternateWords}${saintWords} ${regionWords.get(city.region)}`;
    const entry = { city, nameWords, allWords: ` ${words}` };
    // A one-letter query matches only the start of a name.
    addEntry(nameWords.charAt(0), entry);
    for (const word of words.split(' ')) addEntry(getBucketKey(word), entry);
  }
  return { cities, buckets };
}

import { type City, type CityIndex, getBucketKey, toSearchWords } from './cityIndex';

const MAX_RESULT_COUNT = 20;

/**
 * Returns exact names first, then names that start with `query`, then cities where every word of `query`
 * starts a word of the name or region. Each group is in population order. Case and accents are ignored.
 */
export function searchCities({ buckets }: CityIndex, query: string): City[] {
  const queryWords = toSearchWords(query);
  if (queryWords === '') return [];
  const words = queryWords.split(' ');
  // The word being typed rules out the most candidates, so it is checked first.
  const [lastPattern = '', ...otherPatterns] = words.map((word) => ` ${word}`).reverse();
  // Every match is in the bucket of each word, except that of a single letter after the first word.
  const [candidates = []] = words
    .filter((word, index) => index === 0 || word.length > 1)
    .map((word) => buckets.get(getBucketKey(word)) ?? [])
    .sort((left, right) => left.length - right.length);

  const exactMatches: City[] = [];
  const prefixMatches: City[] = [];
  const wordMatches: City[] = [];
  for (const { city, nameWords, allWords } of candidates) {
    if (nameWords === queryWords) exactMatches.push(city);
    else if (prefixMatches.length === MAX_RESULT_COUNT) continue;
    else if (nameWords.startsWith(queryWords)) prefixMatches.push(city);
    else if (
      wordMatches.length < MAX_RESULT_COUNT &&
      allWords.includes(lastPattern) &&
      otherPatterns.every((pattern) => allWords.includes(pattern))
    ) {
      wordMatches.push(city);
    }
  }
  return exactMatches.concat(prefixMatches, wordMatches).slice(0, MAX_RESULT_COUNT);
}

import type { CatalogEntry } from '@/types/catalog';
import type { GearKind } from '@/types/gear';

import { normalizeSearchText } from '../text/normalizeSearchText';
import { getSearchIndex, removeSeparators, type SearchDocument } from './searchIndex';

const DEFAULT_RESULT_LIMIT = 50;
/** A query with more matches is too broad for ranking to help, so the search stops there. */
const MAX_RANKED_MATCH_COUNT = 300;
const MAX_QUERY_LENGTH = 100;
const SCORES = { keyword: 1, prefix: 3, word: 5, phrase: 2, bodyName: 2 } as const;

interface SearchOptions {
  kind?: GearKind;
  limit?: number;
}

interface SearchTerm {
  compactText: string;
  /** Matches the term from the start of a word or number, with any separators inside it. */
  prefixPattern: RegExp;
  /** Like `prefixPattern`, and ends with a word or number. Half of a range such as `24-70` does not match. */
  wordPattern: RegExp;
}

function createTerm(compactText: string): SearchTerm {
  const [first, ...others] = [...compactText].map((character) => (character === '.' ? '\\.' : character));
  const rest = others.map((character) => `[^a-z\\d.|]*${character}`).join('');
  const startsWithDigit = /^\d/.test(compactText);
  // `iii` may follow a digit, as in `Z6III`; `x100` may not, or it would match `907X 100C`.
  const excludedBeforeLetter = /\d/.test(compactText) ? '[a-z\\d]' : '[a-z]';
  // Each lookbehind follows the first character, so that the engine can skip ahead to that character.
  const start = `${first}(?<!${startsWithDigit ? '\\d\\.?' : excludedBeforeLetter}.)`;
  const wordStart = startsWithDigit ? `${first}(?<!\\d[.-]?.)` : start;
  const wordEnd = /\d$/.test(compactText) ? '(?![.-]?\\d)' : '(?![a-z])';
  return {
    compactText,
    prefixPattern: new RegExp(start + rest),
    wordPattern: new RegExp(wordStart + rest + wordEnd),
  };
}

function splitQuery(query: string): string[] {
  return normalizeSearchText(query.slice(0, MAX_QUERY_LENGTH))
    .replace(/(\d),(\d)/g, '$1.$2')
    .replace(/(\d)\.0?(?!\d)/g, '$1 ')
    .replace(/m(ar)?k\.?(?= *([iv\d]|$))/g, '')
    .replace(/(\d)\/|\|/g, '$1 ')
    .split(/\s+/)
    .map(removeSeparators)
    .filter((word) => word !== '');
}

/** Returns 0 unless `document` matches every term. */
function scoreTerms(document: SearchDocument, terms: readonly SearchTerm[]): number {
  if (!terms.every((term) => document.compactText.includes(term.compactText))) return 0;
  let score = 0;
  for (const term of terms) {
    if (term.prefixPattern.test(document.names)) {
      score += term.wordPattern.test(document.names) ? SCORES.word : SCORES.prefix;
    } else if (term.prefixPattern.test(document.keywords)) {
      score += SCORES.keyword;
    } else {
      return 0;
    }
  }
  return score;
}

/** Rewards terms that are adjacent in a name, and more so when they end a body's name. */
function scorePhrase({ compactText, entry }: SearchDocument, phrase: string): number {
  if (!compactText.includes(phrase)) return 0;
  const endsBodyName = entry.kind === 'body' && compactText.includes(`${phrase}|`);
  return SCORES.phrase + (endsBodyName ? SCORES.bodyName : 0);
}

/**
 * Returns the entries that match every word of `query`, regardless of case, spacing and word order.
 * Closer matches come first; ties keep catalogue order, which is newest first.
 */
export function searchCatalog(
  catalog: readonly CatalogEntry[],
  query: string,
  { kind, limit = DEFAULT_RESULT_LIMIT }: SearchOptions = {},
): CatalogEntry[] {
  const documents = getSearchIndex(catalog);
  if (query.trim() === '') return catalog.filter((entry) => !kind || entry.kind === kind).slice(0, limit);

  const words = splitQuery(query);
  const terms = words.map(createTerm);
  const phrase = words.join('');
  const longestWord = words.reduce((longest, word) => (word.length > longest.length ? word : longest), '');
  const entriesByScore: CatalogEntry[][] = [];
  let remainingCount = Math.max(limit, MAX_RANKED_MATCH_COUNT);
  for (const document of documents) {
    if (!document.compactText.includes(longestWord) || (kind && document.entry.kind !== kind)) continue;
    const termScore = scoreTerms(document, terms);
    if (termScore === 0) continue;
    (entriesByScore[termScore + scorePhrase(document, phrase)] ??= []).push(document.entry);
    remainingCount -= 1;
    if (remainingCount === 0) break;
  }
  return entriesByScore.reverse().flat().slice(0, limit);
}

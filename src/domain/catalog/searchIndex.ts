import type { CatalogEntry } from '@/types/catalog';

import { normalizeSearchText } from '../text/normalizeSearchText';

export interface SearchDocument {
  entry: CatalogEntry;
  /** Lower-case brand, model and alternative names, each name terminated by `|`. */
  names: string;
  /** Lower-case mount and kind of the entry; a match here ranks below a match in `names`. */
  keywords: string;
  /** `names` and `keywords` without separators, for a substring prefilter. */
  compactText: string;
}

const BRAND_SYNONYMS: Readonly<Record<string, string>> = {
  Fujifilm: 'fujinon',
  Olympus: 'om system',
  'OM System': 'olympus',
  Samyang: 'rokinon',
  Laowa: 'venus',
};
const MOUNT_SYNONYMS: Readonly<Record<string, string>> = {
  'Micro Four Thirds': 'mft m43',
  'Fujifilm G': 'gfx',
};
const KIND_KEYWORDS = { body: 'camera body', lens: 'lens', accessory: 'accessory' } as const;
const ROMAN_NUMERALS = ['i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii'];
const VERSION_PATTERN = /(?: mark | |(\d))(vii|vi|iv|v|iii|ii)(?=[aesx]?\b)/;

const indexCache = new WeakMap<readonly CatalogEntry[], SearchDocument[]>();

export function removeSeparators(text: string): string {
  return text.replace(/[^a-z\d.|]+/g, '');
}

/** For `5d mark iv`, returns `5d iv|5d 4|5d m4|`. */
function getVersionSpellings(model: string): string {
  const match = VERSION_PATTERN.exec(model);
  if (!match) return '';
  const [, lastDigit = '', numeral = ''] = match;
  const stem = model.slice(0, match.index) + lastDigit;
  const version = ROMAN_NUMERALS.indexOf(numeral) + 1;
  const rest = model.slice(match.index + match[0].length);
  return [numeral, version, `m${version}`].map((spelling) => `${stem} ${spelling}${rest}|`).join('');
}

function createDocument(entry: CatalogEntry): SearchDocument {
  const { brand, kind, mount = '' } = entry;
  let names = normalizeSearchText(`${brand} ${entry.model}`);
  if (kind === 'body') {
    const model = names.slice(brand.length + 1);
    names += `|${getVersionSpellings(model)}${entry.exifNames.join('|').toLowerCase()}`;
  }
  names += `|${BRAND_SYNONYMS[brand] ?? ''}`;
  const keywords = `${mount.toLowerCase()} mount|${MOUNT_SYNONYMS[mount] ?? ''}|${KIND_KEYWORDS[kind]}`;
  return { entry, names, keywords, compactText: removeSeparators(`${names}|${keywords}`) };
}

/** Returns the documents of `catalog` in catalogue order, building them once per array. */
export function getSearchIndex(catalog: readonly CatalogEntry[]): readonly SearchDocument[] {
  const index = indexCache.get(catalog) ?? catalog.map(createDocument);
  indexCache.set(catalog, index);
  return index;
}

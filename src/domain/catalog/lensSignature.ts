import { normalizeSearchText } from '../text/normalizeSearchText';
import type { ParsedLensName } from './parseLensName';

interface BrandVocabulary {
  /** Words that identify the brand. */
  brandWords: RegExp;
  /** Words of the product name that the EXIF name omits, or the reverse. */
  optionalWords?: RegExp;
  synonyms?: ReadonlyMap<string, string>;
}

/** Words that never distinguish two lenses of one brand with the same focal range and aperture. */
const DESCRIPTIVE_WORDS = /^(ed|if|al|asph|aspherical|zoom|digital|lens|pancake)$/;

const OLYMPUS_VOCABULARY: BrandVocabulary = {
  brandWords: /^(olympus|zuiko|system)$/,
  optionalWords: /^(pro|is|fisheye)$/,
  synonyms: new Map([['om', 'm']]),
};

const VOCABULARIES = new Map<string, BrandVocabulary>([
  ['Fujifilm', { brandWords: /^(fujifilm|fujinon|fuji)$/ }],
  ['Nikon', { brandWords: /^(nikon|nikkor)$/, optionalWords: /^(plena|noct)$/ }],
  ['Olympus', OLYMPUS_VOCABULARY],
  ['OM System', OLYMPUS_VOCABULARY],
  [
    'Panasonic',
    {
      brandWords: /^(panasonic|lumix)$/,
      optionalWords: /^(x|hd|pro|vario|macro|mega|power|ois|elmar|elmarit|summilux|nocticron)$/,
    },
  ],
  ['Samsung', { brandWords: /^(samsung|nx)$/ }],
  ['Samyang', { brandWords: /^(samyang|rokinon)$/, optionalWords: /^fe$/ }],
  [
    'Sigma',
    {
      brandWords: /^sigma$/,
      optionalWords: /^0\d\d$/,
      synonyms: new Map([
        ['a', 'art'],
        ['c', 'contemporary'],
        ['s', 'sports'],
      ]),
    },
  ],
  ['Sony', { brandWords: /^sony$/, optionalWords: /^(carl|zeiss|vario|sonnar|tessar|distagon|planar|t)$/ }],
  ['Tamron', { brandWords: /^tamron$/, optionalWords: /^(af|sp|ld|xr|macro|[abcf]\d{3}[a-z]*)$/ }],
  ['Viltrox', { brandWords: /^viltrox$/, optionalWords: /^(af|e|fe|z|xf|stm|air|pro|lab)$/ }],
]);

function splitWords(text: string): string[] {
  return normalizeSearchText(text)
    .replace(/o\.i\.s/g, 'ois')
    .split(/[^a-z\d]+/)
    .filter((word) => word !== '');
}

function isBrandWord(word: string, brand: string): boolean {
  return VOCABULARIES.get(brand)?.brandWords.test(word) ?? splitWords(brand).includes(word);
}

function getNameWords({ prefix, suffix }: ParsedLensName): string[] {
  return splitWords(`${prefix} ${suffix}`);
}

export function mentionsBrand(name: ParsedLensName, brand: string): boolean {
  return getNameWords(name).some((word) => isBrandWord(word, brand));
}

/** Returns true for a name such as `18.0-55.0 mm f/3.5-5.6`, which lenses of any maker can report. */
export function isGenericLensName(name: ParsedLensName): boolean {
  return getNameWords(name).every((word) => word === 'af');
}

/**
 * Returns the sorted words that distinguish a lens of `brand` from others with the same optics:
 * series, version, stabiliser and motor. Another brand's name counts as such a word.
 */
export function getLensSignature(name: ParsedLensName, brand: string): string {
  const vocabulary = VOCABULARIES.get(brand);
  const words = getNameWords(name)
    .filter((word) => !DESCRIPTIVE_WORDS.test(word) && !isBrandWord(word, brand))
    .filter((word) => !vocabulary?.optionalWords?.test(word))
    .map((word) => vocabulary?.synonyms?.get(word) ?? word);
  // A repeated numeral is significant (`Di II … II`); another repeated word is not (`| A Art`).
  return words
    .filter((word, index) => /^i+$/.test(word) || words.indexOf(word) === index)
    .sort()
    .join(' ');
}

/** Returns Tamron's model code, such as `a063`, which is often all that its EXIF names carry. */
export function findTamronCode(name: ParsedLensName): string | undefined {
  return /\b[abcf]\d{3}(?!\d)/.exec(name.suffix.toLowerCase())?.[0];
}

/** Returns true for `E 25mm F2`, the name that a Sony body gives to many third-party lenses. */
export function isSonyFallbackName({ prefix, suffix }: ParsedLensName): boolean {
  return prefix === 'E' && suffix === '';
}

import { normalizeSearchText } from '../text/normalizeSearchText';

/** Brands by EXIF Make. The first matching pattern wins. */
const BRAND_PATTERNS: readonly (readonly [RegExp, string])[] = [
  [/^om (digital|system)/i, 'OM System'],
  [/^olympus/i, 'Olympus'],
  [/^(pentax|asahi)/i, 'Pentax'],
  [/^konica.minolta/i, 'Konica Minolta'],
  [/kodak/i, 'Kodak'],
  [/epson/i, 'Epson'],
  [/^fuji/i, 'Fujifilm'],
  [/^gopro/i, 'GoPro'],
  [/^oneplus/i, 'OnePlus'],
  [/^phase one/i, 'Phase One'],
];

/** Brands whose cameras also carry the other brand's EXIF Make. */
const BRAND_FAMILIES = new Map([
  ['om system', 'olympus'],
  ['pentax', 'ricoh'],
  ['konica minolta', 'minolta'],
]);

const MAX_ACRONYM_LENGTH = 3;
const BRAND_PREFIX =
  /^(canon|nikon|sony|fujifilm|olympus|om system|panasonic|leica|pentax|ricoh|samsung|sigma|kodak|hasselblad) +/i;
const OPTIONAL_WORDS =
  /\b(lumix|cyber-shot|dsc|exilim|easyshare|(zoom )?digital( camera)?$)|mark|^(om-d|pen|tough|stylus) (?=e-|tg|sh)/g;

/** Returns the brand as photographers write it: `NIKON CORPORATION` gives `Nikon`. */
export function normalizeBrand(make: string, model = ''): string {
  // Ricoh writes its own name to the Make tag of Pentax bodies.
  const name = /^pentax/i.test(model) ? model : make.trim();
  const knownBrand = BRAND_PATTERNS.find(([pattern]) => pattern.test(name))?.[1];
  const [firstWord = ''] = name.split(/[\s,]/);
  if (knownBrand || firstWord.length <= MAX_ACRONYM_LENGTH) return knownBrand ?? firstWord;
  return firstWord.charAt(0).toUpperCase() + firstWord.slice(1).toLowerCase();
}

export function getBrandFamily(brand: string): string {
  const lowerCaseBrand = brand.toLowerCase();
  return BRAND_FAMILIES.get(lowerCaseBrand) ?? lowerCaseBrand;
}

/** Returns `name` without a leading `brand` or other camera brand. */
export function removeBrandPrefix(name: string, brand: string): string {
  const hasPrefix = name.toLowerCase().startsWith(`${brand.toLowerCase()} `);
  return (hasPrefix ? name.slice(brand.length) : name).trim().replace(BRAND_PREFIX, '');
}

/** Returns a key that is equal for spellings of one body: `OM-D E-M1 Mark II` and `E-M1MarkII`. */
export function getBodyKey(model: string, brand: string): string {
  return normalizeSearchText(removeBrandPrefix(model, brand))
    .replace(OPTIONAL_WORDS, '')
    .replace(/[\s\-_.,/*()]+/g, '');
}

/** Letters that Unicode normalisation does not decompose, and signs that keyboards lack. */
const REPLACEMENTS: Record<string, string> = {
  ø: 'o',
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ł: 'l',
  ı: 'i',
  α: 'a',
  '–': '-',
  '’': "'",
};
const REPLACED_PATTERN = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');
const NON_ASCII_PATTERN = /[^ -~]/;

/** Lowercases `text` and removes its accents: `Tromsø` becomes `tromso`, `α7` becomes `a7`. */
export function normalizeSearchText(text: string): string {
  const lowercaseText = text.toLowerCase();
  if (!NON_ASCII_PATTERN.test(lowercaseText)) return lowercaseText;
  return lowercaseText
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(REPLACED_PATTERN, (character) => REPLACEMENTS[character] ?? character);
}

/** Returns the normalised words of `query`. */
export function splitSearchTerms(query: string): string[] {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}

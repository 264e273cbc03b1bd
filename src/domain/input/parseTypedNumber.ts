export type DecimalSeparator = '.' | ',';

/** A currency sign, a unit or an `f/` prefix around the digits is ignored. */
const NUMBER_PATTERN = /^([+-]?)[^\d.,+-]*([+-]?)([\d.,]*\d[.,]?)[^\d.,]*$/;
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
/** Groups of three digits; the Indian system also has groups of two before the last one. */
const GROUPED_PATTERN = /^[1-9]\d{0,2}(?:[.,]\d{2,3})*[.,]\d{3}$/;
/** Multiplier suffixes, such as `1.2k`, are refused because ignoring them would change the value. */
const MULTIPLIER_PATTERN = /\dk$/i;
/** A space or an apostrophe between digits that is not a group separator, as in `12 50`. */
const MISGROUPED_PATTERN = /\d[\s'’]+(?!(?:\d\d[\s'’]+)*\d{3}(?!\d))\d/;
/** The point of an abbreviation, as in `Rs. 500` or `500 kr.`. */
const ABBREVIATION_POINT_PATTERN = /([a-z])\.(?=\s|$)/gi;
/** `Rs.500` can mean 500 or 0.5. */
const AMBIGUOUS_POINT_PATTERN = /[a-z]\.\d/i;

function toCompactText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(ABBREVIATION_POINT_PATTERN, '$1')
    .replace(/[\s'’]/g, '')
    .replace(/[−–]/g, '-');
}

function findDecimalIndex(digits: string, decimalSeparator: DecimalSeparator): number {
  const lastIndex = Math.max(digits.lastIndexOf('.'), digits.lastIndexOf(','));
  if (lastIndex === -1) return -1;
  const separator = digits.charAt(lastIndex);
  const isRepeated = digits.indexOf(separator) !== lastIndex;
  const isGroupSeparator = isRepeated || (AMBIGUOUS_PATTERN.test(digits) && separator !== decimalSeparator);
  return isGroupSeparator ? -1 : lastIndex;
}

/**
 * Reads `1 299,50`, `1,299.50`, `€1299`, `f/2.8` or `2,8`. Returns null for any other text.
 * An ambiguous value, such as `1,299`, follows `decimalSeparator`.
 */
export function parseDecimal(text: string, decimalSeparator: DecimalSeparator): number | null {
  const compactText = toCompactText(text);
  const match = NUMBER_PATTERN.exec(compactText);
  if (!match || MULTIPLIER_PATTERN.test(compactText)) return null;
  if (MISGROUPED_PATTERN.test(text) || AMBIGUOUS_POINT_PATTERN.test(text)) return null;

  const [, outerSign, innerSign, digits = ''] = match;
  const decimalIndex = findDecimalIndex(digits, decimalSeparator);
  const integerPart = decimalIndex === -1 ? digits : digits.slice(0, decimalIndex);
  const fractionPart = decimalIndex === -1 ? '' : digits.slice(decimalIndex + 1);
  if (/[.,]/.test(integerPart) && !GROUPED_PATTERN.test(integerPart)) return null;

  const magnitude = Number(`0${integerPart.replace(/[.,]/g, '')}.${fractionPart}`);
  if (!Number.isFinite(magnitude)) return null;
  return magnitude !== 0 && (outerSign === '-' || innerSign === '-') ? -magnitude : magnitude;
}

/** True when `text` has one separator before exactly three digits, so that its value depends on the locale. */
export function isAmbiguousDecimal(text: string): boolean {
  return AMBIGUOUS_PATTERN.test(NUMBER_PATTERN.exec(toCompactText(text))?.[3] ?? '');
}

/** Reads a decimal, a fraction (`1/250`, `-2/3`) or a mixed number (`+1 1/3`). */
export function parseFraction(text: string, decimalSeparator: DecimalSeparator): number | null {
  const match = /^\s*([+−-]?)\s*(?:(\d+)\s+)?(\d+)\s*\/(.+)$/.exec(text);
  if (!match) return parseDecimal(text, decimalSeparator);

  const [, sign, wholePart = '0', numerator, denominatorText = ''] = match;
  const denominator = parseDecimal(denominatorText, decimalSeparator);
  if (denominator === null || denominator <= 0) return null;
  const magnitude = Number(wholePart) + Number(numerator) / denominator;
  return sign === '-' || sign === '−' ? -magnitude : magnitude;
}

/** Reads `1/250`, `30"`, `0"5`, `2.5 s`, `4 min` or `2 min 30 s`, and returns seconds. */
export function parseShutterSpeed(text: string, decimalSeparator: DecimalSeparator): number | null {
  const minutesMatch = /^([^a-z]+)m(?:in(?:utes?|s)?)?(?![a-z])(.*)$/i.exec(text);
  if (!minutesMatch) {
    if (/\d\s*(ms|h)/i.test(text)) return null;
    return parseFraction(text.replace(/(\d)["”″](\d)/, '$1.$2'), decimalSeparator);
  }
  const [, minutesText = '', secondsText = ''] = minutesMatch;
  const minutes = parseDecimal(minutesText, decimalSeparator);
  const seconds = secondsText.trim() === '' ? 0 : parseDecimal(secondsText, decimalSeparator);
  return minutes === null || seconds === null ? null : minutes * 60 + seconds;
}

/** Formats `value` for a text field, so that `parseDecimal` reads it back unchanged. */
export function formatDecimalInput(
  value: number | null | undefined,
  decimalSeparator: DecimalSeparator,
): string {
  return value === null || value === undefined ? '' : String(value).replace('.', decimalSeparator);
}

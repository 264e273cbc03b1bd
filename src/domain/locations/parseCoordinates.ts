import type { Coordinates } from '@/types/common';

type CoordinatesError = 'format' | 'minutesRange' | 'latitudeRange' | 'longitudeRange';
type CoordinatesResult = { coordinates: Coordinates } | { error: CoordinatesError };

interface Angle {
  degrees: number;
  hemisphere: string | undefined;
  hasValidMinutes: boolean;
}

const MAX_TEXT_LENGTH = 2000;
const UNIT_MARKS = ['°', "'", '"'];
const TOKEN_PATTERN = /[NSEW,;]|[+-]?\d+(?:\.\d+)?[°'"]?/g;
/** In order of precedence: the pin of a Google Maps link, then a `geo:` URI, a query or the map centre. */
const LINK_PATTERNS = [
  /!3d(-?[\d.]+)!4d(-?[\d.]+)/,
  /(?:^geo:|[?&](?:q|ll|query|coordinate)=|\/@)(-?[\d.]+)(?:,|%2C)(-?[\d.]+)/i,
];

const isHemisphere = (token: string) => /^[NSEW]$/.test(token);
const isSeparator = (token: string) => token === ',' || token === ';';

function normalizeText(text: string): string {
  const linkMatch = LINK_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean);
  if (linkMatch) return `${linkMatch[1]} ${linkMatch[2]}`;

  const normalizedText = text
    .toUpperCase()
    .replace(/[−–]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/\s+/g, ' ')
    .replace(/ (?=[°'"])|[()]/g, '');
  // A comma between digits is a decimal comma, unless the text has decimal points or only two integers.
  const hasDecimalCommas = !normalizedText.includes('.') && (normalizedText.match(/\d+/g) ?? []).length > 2;
  return hasDecimalCommas ? normalizedText.replace(/(\d+),(\d+)/g, '$1.$2') : normalizedText;
}

/** Returns the index of the first token of the second angle. */
function findSecondAngleIndex(tokens: readonly string[]): number {
  const findSecondIndex = (predicate: (token: string) => boolean) =>
    tokens.findIndex((token, index) => index > 0 && predicate(token));

  if (tokens.some(isSeparator)) return tokens.findIndex(isSeparator);
  if (isHemisphere(tokens[0] ?? '')) return findSecondIndex(isHemisphere);
  if (tokens.some(isHemisphere)) return tokens.findIndex(isHemisphere) + 1;
  if (tokens[0]?.endsWith('°')) return findSecondIndex((token) => token.endsWith('°'));
  return tokens.length % 2 === 0 ? tokens.length / 2 : -1;
}

/** Reads degrees, optional minutes and seconds, and an optional hemisphere letter. */
function parseAngle(tokens: readonly string[]): Angle | null {
  const [hemisphere, extraHemisphere] = tokens.filter(isHemisphere);
  const parts = tokens.filter((token) => !isHemisphere(token));
  const isWellFormed = parts.every(
    (part, index) =>
      (/\d$/.test(part) || part.at(-1) === UNIT_MARKS[index]) &&
      (index === 0 || /^\d/.test(part)) &&
      (index === parts.length - 1 || !part.includes('.')),
  );
  const hasMinusSign = parts[0]?.startsWith('-') ?? false;
  const hasSignConflict = hasMinusSign && (hemisphere === 'N' || hemisphere === 'E');
  if (parts.length < 1 || parts.length > 3 || !isWellFormed || extraHemisphere || hasSignConflict)
    return null;

  const [degrees = 0, minutes = 0, seconds = 0] = parts.map((part) => Math.abs(parseFloat(part)));
  const magnitude = degrees + minutes / 60 + seconds / 3600;
  const isNegative = magnitude > 0 && (hasMinusSign || hemisphere === 'S' || hemisphere === 'W');
  return {
    degrees: isNegative ? -magnitude : magnitude,
    hemisphere,
    hasValidMinutes: minutes < 60 && seconds < 60,
  };
}

/**
 * Reads a latitude and a longitude in decimal degrees, degrees and minutes, or degrees, minutes and seconds,
 * or from a map link. The latitude comes first unless hemisphere letters say otherwise.
 */
export function parseCoordinates(text: string): CoordinatesResult {
  if (text.length > MAX_TEXT_LENGTH) return { error: 'format' };
  const normalizedText = normalizeText(text.trim());
  const tokens = normalizedText.match(TOKEN_PATTERN) ?? [];
  const splitIndex = findSecondAngleIndex(tokens);
  if (splitIndex === -1 || normalizedText.replace(TOKEN_PATTERN, '').trim() !== '')
    return { error: 'format' };

  const first = parseAngle(tokens.slice(0, splitIndex));
  const second = parseAngle(
    tokens.slice(isSeparator(tokens[splitIndex] ?? '') ? splitIndex + 1 : splitIndex),
  );
  if (!first || !second) return { error: 'format' };

  const isLatitude = ({ hemisphere }: Angle) => hemisphere === 'N' || hemisphere === 'S';
  const isLongitude = ({ hemisphere }: Angle) => hemisphere === 'E' || hemisphere === 'W';
  const [latitude, longitude] = isLongitude(first) || isLatitude(second) ? [second, first] : [first, second];
  if (isLongitude(latitude) || isLatitude(longitude)) return { error: 'format' };
  if (!latitude.hasValidMinutes || !longitude.hasValidMinutes) return { error: 'minutesRange' };
  if (Math.abs(latitude.degrees) > 90) return { error: 'latitudeRange' };
  if (Math.abs(longitude.degrees) > 180) return { error: 'longitudeRange' };
  return { coordinates: { lat: latitude.degrees, lon: longitude.degrees } };
}

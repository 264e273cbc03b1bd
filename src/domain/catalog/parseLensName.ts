export interface LensOptics {
  focalMinMm: number;
  focalMaxMm: number;
  maxAperture?: number;
  /** Set for zooms only. */
  maxApertureTele?: number;
}

export interface ParsedLensName {
  optics: LensOptics;
  /** Text before the focal length and aperture, such as `EF-S`. */
  prefix: string;
  /** Text after them. It has no leading space where a letter adjoins the aperture, as in `f/4L IS`. */
  suffix: string;
}

type Range = readonly [first: number, last: number];

const MAX_NAME_LENGTH = 200;
const FOCAL_LIMITS_MM: Range = [1, 5200];
const APERTURE_LIMITS: Range = [0.7, 45];

const RANGE = String.raw`(\d+(?:\.\d+)?(?: ?- ?\d+(?:\.\d+)?)?)`;
const FOCAL_PATTERN = new RegExp(`(?:f=)?${RANGE} ?mm`, 'i');
const F_NUMBER_PATTERN = new RegExp(`(?<![a-z])f/?(?!0\\d)${RANGE}`, 'i');
const RATIO_PATTERN = new RegExp(`(?<![\\d.])1[:/]${RANGE}/?`);
/** `12-32/F3.5-5.6` and `18-55 f/3.5-5.6`. */
const UNITLESS_PATTERN = new RegExp(`${RANGE}[ /]f/?${RANGE}`, 'i');
/** `1:2/50`, `2.8/21` and `56/1.4`: the smaller number is the aperture. */
const FRACTION_PATTERN = new RegExp(`(?:1:)?${RANGE} ?/ ?${RANGE}(?: ?mm)?`, 'i');
const STABILISER_PATTERN = /\b(IS|VR|OSS|OIS|O\.I\.S|VC|OS)\b/;

/** Replaces the focal length while the rest of the name is parsed. */
const PLACEHOLDER = '\n';

interface NameParts {
  focalRange: Range;
  apertureRange?: Range;
  template: string;
}

function parseRange(text = ''): Range {
  const [first = NaN, last = first] = text.split('-').map(Number);
  return [first, last];
}

function isValidRange([first, last]: Range, [minimum, maximum]: Range): boolean {
  return minimum <= first && first <= last && last <= maximum;
}

function splitAtFocalLength(name: string): NameParts | null {
  const focalMatch = FOCAL_PATTERN.exec(name);
  if (!focalMatch) return null;
  const template = name.replace(FOCAL_PATTERN, PLACEHOLDER);
  const apertureMatch = F_NUMBER_PATTERN.exec(template) ?? RATIO_PATTERN.exec(template);
  const focalRange = parseRange(focalMatch[1]);
  if (!apertureMatch) return { focalRange, template };
  const before = template.slice(0, apertureMatch.index).replace(/ $/, '');
  const after = template.slice(apertureMatch.index + apertureMatch[0].length);
  return { focalRange, apertureRange: parseRange(apertureMatch[1]), template: before + after };
}

function splitAtNumberPair(name: string): NameParts | null {
  const match = UNITLESS_PATTERN.exec(name) ?? FRACTION_PATTERN.exec(name);
  if (!match) return null;
  const [left, right] = [parseRange(match[1]), parseRange(match[2])];
  const [focalRange, apertureRange] = left[0] > right[0] ? [left, right] : [right, left];
  return { focalRange, apertureRange, template: name.replace(match[0], PLACEHOLDER) };
}

/** Reads the focal range and apertures from a lens name. Returns null if it has no valid focal length. */
export function parseLensName(name: string): ParsedLensName | null {
  const text = name.slice(0, MAX_NAME_LENGTH).replace(/–/g, '-').replace(/\s+/g, ' ');
  const focalParts = splitAtFocalLength(text);
  const parts = focalParts?.apertureRange ? focalParts : (splitAtNumberPair(text) ?? focalParts);
  if (!parts || !isValidRange(parts.focalRange, FOCAL_LIMITS_MM)) return null;

  const [focalMinMm, focalMaxMm] = parts.focalRange;
  const optics: LensOptics = { focalMinMm, focalMaxMm };
  if (parts.apertureRange && isValidRange(parts.apertureRange, APERTURE_LIMITS)) {
    optics.maxAperture = parts.apertureRange[0];
    if (focalMaxMm > focalMinMm) optics.maxApertureTele = parts.apertureRange[1];
  }
  const [prefix = '', suffix = ''] = parts.template.split(PLACEHOLDER);
  return { optics, prefix: prefix.trim(), suffix: suffix.trimEnd() };
}

function formatRange(first: number, last = first): string {
  return first === last ? `${first}` : `${first}-${last}`;
}

/** Returns the name in the catalogue's style: `EF-S 18-55mm f/3.5-5.6 IS`. */
export function formatLensName({ optics, prefix, suffix }: ParsedLensName): string {
  const focalText = `${formatRange(optics.focalMinMm, optics.focalMaxMm)}mm`;
  const apertureText = optics.maxAperture
    ? ` f/${formatRange(optics.maxAperture, optics.maxApertureTele)}`
    : '';
  return `${prefix} ${focalText}${apertureText}${suffix}`.trim();
}

export function hasStabiliserMarking(lensName: string): boolean {
  return STABILISER_PATTERN.test(lensName);
}

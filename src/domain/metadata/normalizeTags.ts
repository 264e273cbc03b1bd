import { type LensInfo, PHOTO_METERING_MODES } from '@/types/photo';

import type { PhotoMetadata } from './photoMetadata';
import type { RawTags } from './tags';

type Range = readonly [minimum: number, maximum: number];

// Values outside these ranges are placeholders (0, 0/0, 0xFFFFFFFF) or corruption.
const SHUTTER_RANGE_S: Range = [1e-7, 86_400];
const APERTURE_RANGE: Range = [0.7, 1024];
/** Samsung NX bodies write the narrowest aperture, such as f/22, where the widest at the long end belongs. */
const TELE_APERTURE_RANGE: Range = [0.7, 15];
const ISO_RANGE: Range = [1, 10_000_000];
const FOCAL_RANGE_MM: Range = [0.1, 50_000];
const COMPENSATION_RANGE_EV: Range = [-20, 20];
const ORIENTATION_RANGE: Range = [1, 8];

/** The 16-bit ISO tag holds this value for any higher ISO. */
const ISO_OVERFLOW = 65_535;
const NO_FLASH_FUNCTION_BIT = 0x20;
const DATE_TIME_PATTERN = /^(\d{4})[:\-/](\d\d)[:\-/](\d\d)[ T](\d\d):(\d\d)(?::(\d\d))?/;
/** What cameras write for a lens without contacts: `----`, `0.0 mm f/0.0`, `0mm F0`, `Unknown (0)`. */
const PLACEHOLDER_LENS_PATTERN = /^(?:[-0.\s/mf]*|unknown.*|none|n\/a|no[- ]?lens|manual lens|\(?65535\)?)$/i;
const PLACEHOLDER_SERIAL_PATTERN = /^(?:[-0\s]*|f+|x+|n\/a|none|unknown)$/i;

/** Accepts a number, an array of any kind, or XMP text such as `1/250` and `18/1 55/1`. */
function toNumbers(value: unknown): number[] {
  if (typeof value === 'number') return [value];
  if (typeof value === 'string') {
    return value.split(/[\s,]+/).map((term) => {
      const [numerator = '', denominator = '1'] = term.split('/');
      return parseFloat(numerator) / parseFloat(denominator);
    });
  }
  const isList = Array.isArray(value) || ArrayBuffer.isView(value);
  return isList ? Array.from(value as ArrayLike<unknown>, Number) : [];
}

function toNumber(value: unknown): number {
  return toNumbers(value)[0] ?? NaN;
}

function keepInRange(value: number | undefined, [minimum, maximum]: Range): number | null {
  // Adding 0 turns -0, from a rational such as 0/-1, into 0.
  return value !== undefined && value >= minimum && value <= maximum ? value + 0 : null;
}

/** Drops whatever follows a NUL: some cameras leave stale bytes there. */
function toText(value: unknown, placeholderPattern?: RegExp): string | null {
  const decodedValue = value instanceof Uint8Array ? new TextDecoder().decode(value) : value;
  if (typeof decodedValue !== 'string') return null;
  const text = (decodedValue.split('\0')[0] ?? '').trim();
  const isUnusable = text === '' || /[\p{Cc}\uFFFD]/u.test(text) || placeholderPattern?.test(text);
  return isUnusable ? null : text;
}

function toIso(tags: RawTags): number | null {
  const standardIso = toNumber(tags.ISOSpeedRatings);
  const candidates = [
    standardIso === ISO_OVERFLOW ? NaN : standardIso,
    toNumber(tags.RecommendedExposureIndex),
    toNumber(tags.ISOSpeed),
    toNumber(tags.StandardOutputSensitivity),
  ];
  return candidates.find((iso) => keepInRange(iso, ISO_RANGE) !== null) ?? null;
}

function toLensInfo(value: unknown): LensInfo | null {
  const [wideFocalMm, teleFocalMm, wideAperture, teleAperture] = toNumbers(value);
  const focalMinMm = keepInRange(wideFocalMm, FOCAL_RANGE_MM);
  const focalMaxMm = keepInRange(teleFocalMm, FOCAL_RANGE_MM) ?? focalMinMm;
  if (focalMinMm === null || focalMaxMm === null || focalMaxMm < focalMinMm) return null;
  return {
    focalMinMm,
    focalMaxMm,
    maxAperture: keepInRange(wideAperture, APERTURE_RANGE),
    maxApertureTele: keepInRange(teleAperture, TELE_APERTURE_RANGE),
  };
}

function toFlash(value: unknown): boolean | null {
  if (typeof value === 'string' && /^(true|false)$/i.test(value)) return value.toLowerCase() === 'true';
  const flags = toNumber(value);
  return Number.isInteger(flags) ? (flags & 1) === 1 && (flags & NO_FLASH_FUNCTION_BIT) === 0 : null;
}

/** Keeps the digits as written and ignores any UTC offset, so that no time zone can shift the result. */
function toLocalDateTime(value: unknown): string | null {
  const match = DATE_TIME_PATTERN.exec(toText(value) ?? '');
  if (!match) return null;
  const [, year, month, day, hour, minute, second = '00'] = match;
  const dateTime = `${year}-${month}-${day}T${hour}:${minute}:${second}`;
  // An unset clock (0000:00:00) fails to parse, and 30 February does not survive the round trip.
  const date = new Date(`${dateTime}Z`);
  return !Number.isNaN(date.getTime()) && date.toISOString().startsWith(dateTime) ? dateTime : null;
}

/** Accepts EXIF degrees, minutes and seconds, XMP's `48,51.4N`, and the picker's signed or unsigned degrees. */
function toCoordinate(value: unknown, reference: unknown, limitDeg: number): number | null {
  const [degrees = NaN, minutes = 0, seconds = 0] = toNumbers(value);
  // Cameras that give decimal minutes can write the seconds as 0/0.
  const magnitude = Math.abs(degrees) + minutes / 60 + (seconds || 0) / 3600;
  const hemisphere = toText(reference) ?? (typeof value === 'string' ? value.slice(-1) : '');
  const isNegative = degrees < 0 || /^[SW]/i.test(hemisphere);
  return keepInRange(isNegative ? -magnitude : magnitude, [-limitDeg, limitDeg]);
}

function toPosition(tags: RawTags): Pick<PhotoMetadata, 'lat' | 'lon'> {
  const lat = toCoordinate(tags.GPSLatitude, tags.GPSLatitudeRef, 90);
  const lon = toCoordinate(tags.GPSLongitude, tags.GPSLongitudeRef, 180);
  // (0, 0) is a receiver without a fix, or Android's redaction.
  const isMissing = lat === null || lon === null || (lat === 0 && lon === 0);
  return isMissing ? { lat: null, lon: null } : { lat, lon };
}

/** Takes each field from the first of `sources` that has a valid value for it. */
export function normalizeTags(sources: readonly RawTags[]): Omit<PhotoMetadata, 'format' | 'isTruncated'> {
  function findFirst<Value>(getValue: (tags: RawTags) => Value | null): Value | null {
    for (const tags of sources) {
      const value = getValue(tags);
      if (value !== null) return value;
    }
    return null;
  }
  const findNumber = (name: keyof RawTags, range: Range) =>
    findFirst((tags) => keepInRange(toNumber(tags[name]), range));
  const findText = (name: keyof RawTags, placeholderPattern?: RegExp) =>
    findFirst((tags) => toText(tags[name], placeholderPattern));

  return {
    make: findText('Make'),
    model: findText('Model'),
    lens: findText('LensModel', PLACEHOLDER_LENS_PATTERN),
    lensMake: findText('LensMake', PLACEHOLDER_LENS_PATTERN),
    lensInfo: findFirst((tags) => toLensInfo(tags.LensSpecification)),
    bodySerial: findText('BodySerialNumber', PLACEHOLDER_SERIAL_PATTERN),
    lensSerial: findText('LensSerialNumber', PLACEHOLDER_SERIAL_PATTERN),
    shutterS:
      findNumber('ExposureTime', SHUTTER_RANGE_S) ??
      findFirst((tags) => keepInRange(2 ** -toNumber(tags.ShutterSpeedValue), SHUTTER_RANGE_S)),
    aperture:
      findNumber('FNumber', APERTURE_RANGE) ??
      // APEX 0 would be f/1.0, but cameras write it for a lens that reports no aperture.
      findFirst((tags) => keepInRange(2 ** ((toNumber(tags.ApertureValue) || NaN) / 2), APERTURE_RANGE)),
    iso: findFirst(toIso),
    focalMm: findNumber('FocalLength', FOCAL_RANGE_MM),
    focal35Mm: findNumber('FocalLengthIn35mmFilm', FOCAL_RANGE_MM),
    metering: findFirst((tags) => PHOTO_METERING_MODES[toNumber(tags.MeteringMode) - 1] ?? null),
    expComp: findNumber('ExposureBiasValue', COMPENSATION_RANGE_EV),
    flash: findFirst((tags) => toFlash(tags.Flash)),
    orientation: findNumber('Orientation', ORIENTATION_RANGE),
    takenAt:
      findFirst((tags) => toLocalDateTime(tags.DateTimeOriginal)) ??
      findFirst((tags) => toLocalDateTime(tags.DateTimeDigitized)),
    ...(sources.map(toPosition).find(({ lat }) => lat !== null) ?? { lat: null, lon: null }),
  };
}

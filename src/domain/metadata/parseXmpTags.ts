import type { RawTags, TagName } from './tags';

/** In order of precedence, where two properties give one tag. */
const TAG_NAMES_BY_PROPERTY: Record<string, TagName> = {
  'tiff:Make': 'Make',
  'tiff:Model': 'Model',
  'tiff:Orientation': 'Orientation',
  'exif:ExposureTime': 'ExposureTime',
  'exif:FNumber': 'FNumber',
  'exif:ShutterSpeedValue': 'ShutterSpeedValue',
  'exif:ApertureValue': 'ApertureValue',
  'exif:ISOSpeedRatings': 'ISOSpeedRatings',
  'exifEX:PhotographicSensitivity': 'ISOSpeedRatings',
  'exifEX:RecommendedExposureIndex': 'RecommendedExposureIndex',
  'exif:ExposureBiasValue': 'ExposureBiasValue',
  'exif:MeteringMode': 'MeteringMode',
  'exif:Fired': 'Flash',
  'exif:FocalLength': 'FocalLength',
  'exif:FocalLengthIn35mmFilm': 'FocalLengthIn35mmFilm',
  'exif:DateTimeOriginal': 'DateTimeOriginal',
  'exif:GPSLatitude': 'GPSLatitude',
  'exif:GPSLongitude': 'GPSLongitude',
  'exifEX:LensModel': 'LensModel',
  'aux:Lens': 'LensModel',
  'exifEX:LensMake': 'LensMake',
  'exifEX:LensSpecification': 'LensSpecification',
  'aux:LensInfo': 'LensSpecification',
  'exifEX:BodySerialNumber': 'BodySerialNumber',
  'aux:SerialNumber': 'BodySerialNumber',
  'exifEX:LensSerialNumber': 'LensSerialNumber',
  'aux:LensSerialNumber': 'LensSerialNumber',
};

const MAX_ELEMENT_LENGTH = 1024;
/** An attribute with its value, or the name of an opening tag. Bounded, so that matching takes linear time. */
const PROPERTY_PATTERN =
  /[<\s]((?:tiff|exif|exifEX|aux):\w{1,32})(?:\s?=\s?(?:"([^"]{0,256})"|'([^']{0,256})'))?/g;
const ENTITIES: Record<string, string> = { amp: '&', lt: '<', gt: '>', quot: '"', apos: "'" };

function decodeEntities(text: string): string {
  return text
    .replace(/&#(x[\da-f]{1,4}|\d{1,5});/gi, (_, code: string) => String.fromCharCode(Number(`0${code}`)))
    .replace(/&(amp|lt|gt|quot|apos);/g, (entity, name: string) => ENTITIES[name] ?? entity);
}

/** Returns the text inside the element that opens at `startIndex`. List items are joined with spaces. */
function getElementText(xml: string, property: string, startIndex: number): string {
  const element = xml.slice(startIndex, startIndex + MAX_ELEMENT_LENGTH);
  const endIndex = Math.max(0, element.indexOf(`</${property}>`));
  return element
    .slice(0, endIndex)
    .replace(/<[^<>]*>/g, ' ')
    .replace(/\s+/g, ' ')
    .trim();
}

/**
 * Extracts the camera properties of an XMP packet, in attribute or element form, as strings. exifr's XMP parser
 * is not used: it backtracks on malformed XML and turns a serial number such as `0042` into a number.
 */
export function parseXmpTags(xml: string): RawTags {
  const textsByProperty = new Map<string, string>();
  for (const match of xml.matchAll(PROPERTY_PATTERN)) {
    const [, property = '', doubleQuotedText, singleQuotedText] = match;
    if (!(property in TAG_NAMES_BY_PROPERTY) || textsByProperty.has(property)) continue;
    textsByProperty.set(
      property,
      doubleQuotedText ?? singleQuotedText ?? getElementText(xml, property, match.index),
    );
  }

  const tags: RawTags = {};
  if (textsByProperty.size === 0) return tags;
  for (const [property, name] of Object.entries(TAG_NAMES_BY_PROPERTY)) {
    const text = textsByProperty.get(property);
    if (text) tags[name] ??= decodeEntities(text);
  }
  return tags;
}

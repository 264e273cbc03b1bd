const IMAGE_TAGS = {
  0x0103: 'Compression',
  0x010f: 'Make',
  0x0110: 'Model',
  0x0112: 'Orientation',
  0x014a: 'SubIFDs',
  0xc612: 'DNGVersion',
  0xc62f: 'BodySerialNumber',
  0xc630: 'LensSpecification',
} as const;

const EXIF_TAGS = {
  0x829a: 'ExposureTime',
  0x829d: 'FNumber',
  0x8827: 'ISOSpeedRatings',
  0x8831: 'StandardOutputSensitivity',
  0x8832: 'RecommendedExposureIndex',
  0x8833: 'ISOSpeed',
  0x9003: 'DateTimeOriginal',
  0x9004: 'DateTimeDigitized',
  0x9201: 'ShutterSpeedValue',
  0x9202: 'ApertureValue',
  0x9204: 'ExposureBiasValue',
  0x9207: 'MeteringMode',
  0x9209: 'Flash',
  0x920a: 'FocalLength',
  0xa405: 'FocalLengthIn35mmFilm',
  0xa431: 'BodySerialNumber',
  0xa432: 'LensSpecification',
  0xa433: 'LensMake',
  0xa434: 'LensModel',
  0xa435: 'LensSerialNumber',
} as const;

const GPS_TAGS = {
  0x0001: 'GPSLatitudeRef',
  0x0002: 'GPSLatitude',
  0x0003: 'GPSLongitudeRef',
  0x0004: 'GPSLongitude',
} as const;

type ValueOf<Table> = Table[keyof Table];

/** Names as in the EXIF specification, which the image picker also uses. */
export type TagName = ValueOf<typeof IMAGE_TAGS> | ValueOf<typeof EXIF_TAGS> | ValueOf<typeof GPS_TAGS>;

/** Unvalidated values from one source: a TIFF block, an XMP packet or the image picker. */
export type RawTags = Partial<Record<TagName, unknown>>;

/** The tags to read from one kind of TIFF directory, by tag ID. */
export type TagTable = Readonly<Record<number, TagName | undefined>>;

export const TAG_TABLES = {
  // TIFF/EP and DNG files can hold the exposure tags in IFD0.
  image: { ...IMAGE_TAGS, ...EXIF_TAGS },
  panasonicImage: { ...IMAGE_TAGS, 0x0017: 'ISOSpeedRatings', 0x0037: 'ISOSpeed' },
  exif: EXIF_TAGS,
  gps: GPS_TAGS,
} satisfies Record<string, TagTable>;

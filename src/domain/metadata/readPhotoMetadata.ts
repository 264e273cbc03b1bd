import type { InputFile } from '@/types/inputFile';

import { ByteReader } from './ByteReader';
import { locateCr3Blocks } from './containers/locateCr3Blocks';
import { locateHeifBlocks } from './containers/locateHeifBlocks';
import { locateJpegBlocks } from './containers/locateJpegBlocks';
import { locatePngBlocks } from './containers/locatePngBlocks';
import { locateRafBlocks } from './containers/locateRafBlocks';
import { locateWebpBlocks } from './containers/locateWebpBlocks';
import { detectFormat, refineTiffFormat, SIGNATURE_BYTES, type SignatureFormat } from './detectFormat';
import type { MetadataBlock } from './metadataBlock';
import { normalizeTags } from './normalizeTags';
import type { PhotoMetadata } from './photoMetadata';
import { readBlockTags } from './readBlockTags';
import type { RawTags } from './tags';
import { UnreadablePhotoError } from './UnreadablePhotoError';

async function locateBlocks(format: SignatureFormat, reader: ByteReader): Promise<MetadataBlock[]> {
  switch (format) {
    case 'JPEG':
      return locateJpegBlocks(reader);
    case 'HEIF':
    case 'AVIF':
      return locateHeifBlocks(reader);
    case 'PNG':
      return locatePngBlocks(reader);
    case 'WebP':
      return locateWebpBlocks(reader);
    case 'CR3':
      return locateCr3Blocks(reader);
    case 'RAF':
      return locateRafBlocks(reader);
    case 'RW2':
      return [{ type: 'panasonicImage', reader }];
    case 'TIFF':
    case 'CR2':
    case 'ORF':
      return [{ type: 'image', reader }];
  }
}

/** Both pickers use the EXIF tag names, except for one abbreviation on iOS. */
function toPickerTags(pickerExif: Record<string, unknown>): RawTags {
  return { FocalLengthIn35mmFilm: pickerExif.FocalLenIn35mmFilm, ...pickerExif };
}

/**
 * Reads a photo's settings from a few byte ranges of `file`. Each field comes from EXIF, else XMP, else the
 * maker note, else `pickerExif`. Rejects with `UnreadablePhotoError` for an empty or unsupported file, and for one
 * that ends before its exposure values.
 */
export async function readPhotoMetadata(
  file: InputFile,
  pickerExif?: Record<string, unknown> | null,
): Promise<PhotoMetadata> {
  if (file.byteLength === 0) throw new UnreadablePhotoError('empty', 0);
  const reader = ByteReader.fromFile(file);
  const format = detectFormat(await reader.readUpTo(0, SIGNATURE_BYTES));
  if (!format) throw new UnreadablePhotoError('unsupported', file.byteLength);

  const { exif, xmp, makerNote } = await readBlockTags(await locateBlocks(format, reader));
  const fields = normalizeTags([...exif, ...xmp, ...makerNote, toPickerTags(pickerExif ?? {})]);
  const lacksExposure = fields.shutterS === null || fields.aperture === null || fields.iso === null;
  if (reader.isTruncated && lacksExposure) throw new UnreadablePhotoError('truncated', file.byteLength);
  return {
    format: format === 'TIFF' ? refineTiffFormat(exif[0] ?? {}) : format,
    isTruncated: reader.isTruncated,
    ...fields,
  };
}

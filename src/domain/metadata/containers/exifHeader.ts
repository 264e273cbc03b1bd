import type { ByteReader } from '../ByteReader';
import { hasSignature } from '../bytes';
import type { MetadataBlock } from '../metadataBlock';

export const EXIF_SIGNATURE = 'Exif\0';
/** The signature and one padding byte. */
export const EXIF_HEADER_BYTES = 6;

/** Some writers copy JPEG's `Exif` header into containers that specify a bare TIFF block. */
export async function toExifBlock(reader: ByteReader): Promise<MetadataBlock> {
  const hasHeader = hasSignature(await reader.readUpTo(0, EXIF_HEADER_BYTES), EXIF_SIGNATURE);
  return { type: 'image', reader: hasHeader ? reader.slice(EXIF_HEADER_BYTES) : reader };
}

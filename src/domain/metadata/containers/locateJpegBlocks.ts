import type { ByteReader } from '../ByteReader';
import { hasSignature, readUint } from '../bytes';
import type { MetadataBlock } from '../metadataBlock';
import { EXIF_HEADER_BYTES, EXIF_SIGNATURE } from './exifHeader';

const MARKER_PREFIX = 0xff;
const APP1_MARKER = 0xe1;
const START_OF_SCAN_MARKER = 0xda;
const END_OF_IMAGE_MARKER = 0xd9;
const XMP_SIGNATURE = 'http://ns.adobe.com/xap/1.0/\0';
const MAX_SEGMENT_COUNT = 256;

export async function locateJpegBlocks(reader: ByteReader): Promise<MetadataBlock[]> {
  let exif: MetadataBlock | undefined;
  let xmp: MetadataBlock | undefined;
  let offset = 2;
  for (let index = 0; index < MAX_SEGMENT_COUNT && !(exif && xmp); index += 1) {
    const header = await reader.read(offset, 4);
    if (header?.[0] !== MARKER_PREFIX) break;
    const marker = header[1];
    if (marker === START_OF_SCAN_MARKER || marker === END_OF_IMAGE_MARKER) break;
    if (marker === MARKER_PREFIX) {
      // A marker may be preceded by fill bytes.
      offset += 1;
      continue;
    }

    const segmentLength = readUint(header, 2, 2);
    if (marker === APP1_MARKER) {
      const payload = reader.slice(offset + 4, segmentLength - 2);
      const signature = await payload.readUpTo(0, XMP_SIGNATURE.length);
      if (hasSignature(signature, EXIF_SIGNATURE)) {
        exif ??= { type: 'image', reader: payload.slice(EXIF_HEADER_BYTES) };
      } else if (hasSignature(signature, XMP_SIGNATURE)) {
        xmp ??= { type: 'xmp', reader: payload.slice(XMP_SIGNATURE.length) };
      }
    }
    offset += 2 + segmentLength;
  }
  return [exif, xmp].filter((block) => block !== undefined);
}

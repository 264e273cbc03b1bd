import type { ByteReader } from '../ByteReader';
import { readUint } from '../bytes';
import type { MetadataBlock } from '../metadataBlock';
import { locateJpegBlocks } from './locateJpegBlocks';

const PREVIEW_POINTER_OFFSET = 84;

/** A RAF file keeps its EXIF in its preview JPEG. */
export async function locateRafBlocks(reader: ByteReader): Promise<MetadataBlock[]> {
  const pointer = await reader.read(PREVIEW_POINTER_OFFSET, 8);
  return pointer ? locateJpegBlocks(reader.slice(readUint(pointer, 0, 4), readUint(pointer, 4, 4))) : [];
}

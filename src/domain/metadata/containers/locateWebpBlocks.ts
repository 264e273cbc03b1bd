import type { ByteReader } from '../ByteReader';
import { readLatin1, readUint } from '../bytes';
import type { MetadataBlock } from '../metadataBlock';
import { toExifBlock } from './exifHeader';

const FILE_HEADER_BYTES = 12;
const CHUNK_HEADER_BYTES = 8;
const MAX_CHUNK_COUNT = 64;

export async function locateWebpBlocks(file: ByteReader): Promise<MetadataBlock[]> {
  const riffLength = readUint(await file.readUpTo(0, FILE_HEADER_BYTES), 4, 4, true);
  const reader = file.slice(0, CHUNK_HEADER_BYTES + riffLength);
  const blocks: MetadataBlock[] = [];
  let offset = FILE_HEADER_BYTES;
  for (let index = 0; index < MAX_CHUNK_COUNT; index += 1) {
    const header = await reader.read(offset, CHUNK_HEADER_BYTES);
    if (!header) break;
    const type = readLatin1(header, 0, 4);
    const length = readUint(header, 4, 4, true);
    const payload = reader.slice(offset + CHUNK_HEADER_BYTES, length);
    if (type === 'EXIF') blocks.push(await toExifBlock(payload));
    if (type === 'XMP ') blocks.push({ type: 'xmp', reader: payload });
    // Chunks are padded to an even length.
    offset += CHUNK_HEADER_BYTES + length + (length % 2);
  }
  return blocks;
}

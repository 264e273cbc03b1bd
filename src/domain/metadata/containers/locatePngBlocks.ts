import type { ByteReader } from '../ByteReader';
import { hasSignature, readLatin1, readUint } from '../bytes';
import type { MetadataBlock } from '../metadataBlock';
import { toExifBlock } from './exifHeader';
import { readPngTextBlock } from './readPngTextBlock';

const SIGNATURE_BYTES = 8;
const CHUNK_HEADER_BYTES = 8;
/** The header and the CRC. */
const CHUNK_OVERHEAD_BYTES = 12;
const MAX_CHUNK_COUNT = 128;
const MAX_BLOCK_COUNT = 4;
const TAIL_BYTES = 192 * 1024;
const TEXT_CHUNK_TYPES = ['tEXt', 'zTXt', 'iTXt'];

interface Chunk {
  type: string;
  payload: ByteReader;
}

async function readLeadingChunks(reader: ByteReader): Promise<Chunk[]> {
  const chunks: Chunk[] = [];
  let offset = SIGNATURE_BYTES;
  while (chunks.length < MAX_CHUNK_COUNT) {
    const header = await reader.read(offset, CHUNK_HEADER_BYTES);
    if (!header) break;
    const length = readUint(header, 0, 4);
    const type = readLatin1(header, 4, 4);
    if (type === 'IDAT' || type === 'IEND') break;
    chunks.push({ type, payload: reader.slice(offset + CHUNK_HEADER_BYTES, length) });
    offset += CHUNK_OVERHEAD_BYTES + length;
  }
  return chunks;
}

/** Returns the offset of the chunk whose length field makes it end at `endOffset`, or -1. */
function findPreviousChunk(bytes: Uint8Array, endOffset: number): number {
  // Every chunk within TAIL_BYTES has a length field that starts with a zero byte.
  for (let offset = endOffset - CHUNK_OVERHEAD_BYTES; offset >= 0; offset -= 1) {
    offset = bytes.lastIndexOf(0, offset);
    if (offset < 0) break;
    const hasMatchingLength = readUint(bytes, offset, 4) === endOffset - offset - CHUNK_OVERHEAD_BYTES;
    if (hasMatchingLength && /^[a-z]{4}$/i.test(readLatin1(bytes, offset + 4, 4))) return offset;
  }
  return -1;
}

/** Walks back from IEND, since walking forward would visit thousands of IDAT chunks in a large file. */
async function readTrailingChunks(reader: ByteReader): Promise<Chunk[]> {
  const tail = reader.slice(Math.max(0, reader.byteLength - TAIL_BYTES));
  const bytes = await tail.readUpTo(0, TAIL_BYTES);
  let endOffset = bytes.length - CHUNK_OVERHEAD_BYTES;
  if (!hasSignature(bytes, 'IEND', endOffset + 4)) return [];

  const chunks: Chunk[] = [];
  while (chunks.length < MAX_CHUNK_COUNT) {
    const offset = findPreviousChunk(bytes, endOffset);
    if (offset < 0 || hasSignature(bytes, 'IDAT', offset + 4)) break;
    chunks.unshift({
      type: readLatin1(bytes, offset + 4, 4),
      payload: tail.slice(offset + CHUNK_HEADER_BYTES, readUint(bytes, offset, 4)),
    });
    endOffset = offset;
  }
  return chunks;
}

async function toBlocks(chunks: readonly Chunk[]): Promise<MetadataBlock[]> {
  const blocks: MetadataBlock[] = [];
  for (const { type, payload } of chunks) {
    if (type === 'eXIf') blocks.push(await toExifBlock(payload));
    const textBlock = TEXT_CHUNK_TYPES.includes(type) && (await readPngTextBlock(type, payload));
    if (textBlock) blocks.push(textBlock);
    if (blocks.length === MAX_BLOCK_COUNT) break;
  }
  return blocks;
}

export async function locatePngBlocks(reader: ByteReader): Promise<MetadataBlock[]> {
  const leadingBlocks = await toBlocks(await readLeadingChunks(reader));
  if (leadingBlocks.some(({ type }) => type === 'image')) return leadingBlocks;
  return [...leadingBlocks, ...(await toBlocks(await readTrailingChunks(reader)))];
}

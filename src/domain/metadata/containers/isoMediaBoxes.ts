import type { ByteReader } from '../ByteReader';
import { readLatin1, readUint } from '../bytes';

const HEADER_BYTES = 8;
const LARGE_HEADER_BYTES = 16;
const MAX_BOX_COUNT = 64;

interface Box {
  type: string;
  content: ByteReader;
}

/** Lists the ISO base media boxes of `reader`, up to and including the first one of type `lastType`. */
export async function readBoxes(reader: ByteReader, lastType?: string): Promise<Box[]> {
  const boxes: Box[] = [];
  let offset = 0;
  while (boxes.length < MAX_BOX_COUNT) {
    const header = await reader.read(offset, HEADER_BYTES);
    if (!header) break;
    const type = readLatin1(header, 4, 4);
    // Size 1 announces a 64-bit size, and size 0 extends the box to the end of its parent.
    const size = readUint(header, 0, 4);
    const headerLength = size === 1 ? LARGE_HEADER_BYTES : HEADER_BYTES;
    const length =
      size === 1 ? readUint(await reader.readUpTo(offset + HEADER_BYTES, 8), 0, 8) : size || Infinity;
    if (length < headerLength) break;

    boxes.push({ type, content: reader.slice(offset + headerLength, length - headerLength) });
    if (type === lastType || length === Infinity) break;
    offset += length;
  }
  return boxes;
}

export function findBox(boxes: readonly Box[], type: string): ByteReader | undefined {
  return boxes.find((box) => box.type === type)?.content;
}

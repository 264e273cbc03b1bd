import type { ByteReader } from '../ByteReader';
import { hasSignature, readLatin1, readUint } from '../bytes';
import type { MetadataBlock } from '../metadataBlock';
import { toExifBlock } from './exifHeader';
import { findBox, readBoxes } from './isoMediaBoxes';

/** The version and flags that start a full box. */
const FULL_BOX_HEADER_BYTES = 4;
const MAX_TABLE_BYTES = 128 * 1024;
/** A file has one XMP item for the photo, and more for its gain map and depth map. */
const MAX_ITEM_COUNT = 4;
const IDAT_CONSTRUCTION_METHOD = 1;

type ItemType = 'exif' | 'xmp';

interface ItemLocation {
  type: ItemType;
  isInItemData: boolean;
  offset: number;
  length: number;
}

/** Parses an `iinf` box into the type of each metadata item, by item ID. */
function parseItemTypes(bytes: Uint8Array): Map<number, ItemType> {
  const typesById = new Map<number, ItemType>();
  let offset = FULL_BOX_HEADER_BYTES + (bytes[0] === 0 ? 2 : 4);
  while (offset < bytes.length) {
    const entryLength = readUint(bytes, offset, 4);
    if (entryLength < 8) break;
    const idSize = bytes[offset + 8] === 3 ? 4 : 2;
    const idOffset = offset + 8 + FULL_BOX_HEADER_BYTES;
    // A 2-byte protection index separates the ID from the type.
    const typeOffset = idOffset + idSize + 2;
    if (hasSignature(bytes, 'Exif', typeOffset)) {
      typesById.set(readUint(bytes, idOffset, idSize), 'exif');
    } else if (hasSignature(bytes, 'mime', typeOffset)) {
      const description = readLatin1(bytes, typeOffset, offset + entryLength - typeOffset);
      if (description.includes('application/rdf+xml'))
        typesById.set(readUint(bytes, idOffset, idSize), 'xmp');
    }
    offset += entryLength;
  }
  return typesById;
}

/** Parses an `iloc` box into the first extent of each item of `typesById`. */
function parseItemLocations(bytes: Uint8Array, typesById: Map<number, ItemType>): ItemLocation[] {
  let position = 0;
  const readField = (size: number) => readUint(bytes, (position += size) - size, size);

  const version = readField(FULL_BOX_HEADER_BYTES) >>> 24;
  const sizes = readField(2);
  const offsetSize = sizes >> 12;
  const lengthSize = (sizes >> 8) & 0xf;
  const baseOffsetSize = (sizes >> 4) & 0xf;
  const indexSize = version === 0 ? 0 : sizes & 0xf;
  const idSize = version < 2 ? 2 : 4;
  const itemCount = readField(idSize);

  const locations: ItemLocation[] = [];
  for (let index = 0; index < itemCount && position < bytes.length; index += 1) {
    const type = typesById.get(readField(idSize));
    const constructionMethod = version === 0 ? 0 : readField(2) & 0xf;
    position += 2; // The data reference index.
    const baseOffset = readField(baseOffsetSize);
    const extentCount = readField(2);
    if (type && extentCount > 0) {
      locations.push({
        type,
        isInItemData: constructionMethod === IDAT_CONSTRUCTION_METHOD,
        offset: baseOffset + readUint(bytes, position + indexSize, offsetSize),
        // Length 0 extends the item to the end of its source.
        length: readUint(bytes, position + indexSize + offsetSize, lengthSize) || Infinity,
      });
    }
    position += extentCount * (indexSize + offsetSize + lengthSize);
  }
  return locations;
}

/** An EXIF item starts with the offset of its TIFF header. */
async function toBlock(type: ItemType, item: ByteReader): Promise<MetadataBlock | null> {
  if (type === 'xmp') return { type, reader: item };
  const offsetField = await item.read(0, 4);
  return offsetField && toExifBlock(item.slice(4 + readUint(offsetField, 0, 4)));
}

/** Covers HEIC, HIF and AVIF, which share the HEIF item structure. */
export async function locateHeifBlocks(reader: ByteReader): Promise<MetadataBlock[]> {
  const meta = findBox(await readBoxes(reader, 'meta'), 'meta');
  const boxes = meta ? await readBoxes(meta.slice(FULL_BOX_HEADER_BYTES)) : [];
  const itemInfo = await findBox(boxes, 'iinf')?.readUpTo(0, MAX_TABLE_BYTES);
  const itemLocations = await findBox(boxes, 'iloc')?.readUpTo(0, MAX_TABLE_BYTES);
  if (!itemInfo || !itemLocations) return [];

  const locations = parseItemLocations(itemLocations, parseItemTypes(itemInfo));
  const exifLocations = locations.filter(({ type }) => type === 'exif');
  const xmpLocations = locations.filter(({ type }) => type === 'xmp');
  const blocks: MetadataBlock[] = [];
  for (const location of [...exifLocations, ...xmpLocations].slice(0, MAX_ITEM_COUNT)) {
    const source = location.isInItemData ? findBox(boxes, 'idat') : reader;
    const block = source && (await toBlock(location.type, source.slice(location.offset, location.length)));
    if (block) blocks.push(block);
  }
  return blocks;
}

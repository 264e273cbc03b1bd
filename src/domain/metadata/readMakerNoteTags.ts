import { hasSignature } from './bytes';
import type { RawTags } from './tags';
import {
  findPointer,
  parseDirectory,
  readDirectory,
  readFirstDirectory,
  readSubdirectory,
  type TiffDirectory,
} from './tiffDirectory';

const MAKER_NOTE_TAG_ID = 0x927c;
const OLYMPUS_EQUIPMENT_TAG_ID = 0x2010;
const SIGNATURE_BYTES = 16;

const NIKON_TAGS = { 0x001d: 'BodySerialNumber', 0x0084: 'LensSpecification' } as const;
const PANASONIC_TAGS = { 0x0051: 'LensModel', 0x0052: 'LensSerialNumber' } as const;
const OLYMPUS_TAGS = { 0x0101: 'BodySerialNumber', 0x0202: 'LensSerialNumber', 0x0203: 'LensModel' } as const;
const CANON_TAGS = { 0x0095: 'LensModel' } as const;

/**
 * Reads the lens and the serial numbers from the maker notes that store them unencrypted and need no ID table.
 * Many DSLRs write them nowhere else.
 */
export async function readMakerNoteTags(exifDirectory: TiffDirectory, make: unknown): Promise<RawTags> {
  const pointer = findPointer(exifDirectory, MAKER_NOTE_TAG_ID);
  if (!pointer) return {};
  const note = exifDirectory.reader.slice(pointer.offset, pointer.length);
  const signature = await note.readUpTo(0, SIGNATURE_BYTES);

  if (hasSignature(signature, 'Nikon\0\x02')) {
    return parseDirectory(await readFirstDirectory(note.slice(10)), NIKON_TAGS);
  }
  if (hasSignature(signature, 'Panasonic\0')) {
    return parseDirectory(await readDirectory(exifDirectory, pointer.offset + 12), PANASONIC_TAGS);
  }
  if (hasSignature(signature, 'OLYMPUS\0')) {
    const root = await readDirectory({ reader: note, isLittleEndian: hasSignature(signature, 'II', 8) }, 12);
    return parseDirectory(root && (await readSubdirectory(root, OLYMPUS_EQUIPMENT_TAG_ID)), OLYMPUS_TAGS);
  }
  if (make === 'Canon') return parseDirectory(await readDirectory(exifDirectory, pointer.offset), CANON_TAGS);
  return {};
}

import type { ByteReader } from '../ByteReader';
import { hasSignature } from '../bytes';
import type { MetadataBlock } from '../metadataBlock';
import { findBox, readBoxes } from './isoMediaBoxes';

const CANON_UUID = '\x85\xC0\xB6\x87\x82\x0F\x11\xE0\x81\x11\xF4\xCE\x46\x2B\x6A\x48';
const BLOCK_TYPES_BY_BOX: Record<string, MetadataBlock['type'] | undefined> = {
  CMT1: 'image',
  CMT2: 'exif',
  CMT4: 'gps',
};

/** A CR3 file stores each EXIF directory as a TIFF block of its own, in Canon's `uuid` box inside `moov`. */
export async function locateCr3Blocks(reader: ByteReader): Promise<MetadataBlock[]> {
  const movie = findBox(await readBoxes(reader, 'moov'), 'moov');
  const canonBox = movie && findBox(await readBoxes(movie, 'uuid'), 'uuid');
  const uuid = await canonBox?.read(0, CANON_UUID.length);
  if (!canonBox || !uuid || !hasSignature(uuid, CANON_UUID)) return [];

  return (await readBoxes(canonBox.slice(CANON_UUID.length), 'CMT4')).flatMap((box) => {
    const type = BLOCK_TYPES_BY_BOX[box.type];
    return type ? [{ type, reader: box.content }] : [];
  });
}

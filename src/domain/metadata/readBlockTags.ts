import { locateJpegBlocks } from './containers/locateJpegBlocks';
import type { MetadataBlock } from './metadataBlock';
import { parseXmpTags } from './parseXmpTags';
import { readMakerNoteTags } from './readMakerNoteTags';
import { type RawTags, TAG_TABLES } from './tags';
import {
  findPointer,
  parseDirectory,
  readFirstDirectory,
  readSubdirectory,
  type TiffDirectory,
} from './tiffDirectory';

const EXIF_DIRECTORY_TAG_ID = 0x8769;
const GPS_DIRECTORY_TAG_ID = 0x8825;
const XMP_TAG_ID = 0x02bc;
const PANASONIC_PREVIEW_TAG_ID = 0x002e;
/** Camera properties come first in a packet; the remainder is edit history, thumbnails and padding. */
const MAX_XMP_BYTES = 128 * 1024;

/** The tags of a file by origin, each list in file order. */
interface TagSources {
  exif: RawTags[];
  xmp: RawTags[];
  makerNote: RawTags[];
}

async function locateNestedBlocks(
  root: TiffDirectory,
  type: MetadataBlock['type'],
): Promise<MetadataBlock[]> {
  const xmp = findPointer(root, XMP_TAG_ID);
  // An RW2 file holds a few tags itself, and the complete set in its preview JPEG.
  const preview = type === 'panasonicImage' && findPointer(root, PANASONIC_PREVIEW_TAG_ID);
  const blocks = preview ? await locateJpegBlocks(root.reader.slice(preview.offset, preview.length)) : [];
  return xmp ? [...blocks, { type: 'xmp', reader: root.reader.slice(xmp.offset, xmp.length) }] : blocks;
}

async function addBlockTags({ type, reader }: MetadataBlock, sources: TagSources): Promise<void> {
  if (type === 'xmp') {
    sources.xmp.push(parseXmpTags(new TextDecoder().decode(await reader.readUpTo(0, MAX_XMP_BYTES))));
    return;
  }
  const root = await readFirstDirectory(reader);
  if (!root) return;
  const exifDirectory = await readSubdirectory(root, EXIF_DIRECTORY_TAG_ID);
  const tags = {
    ...(await parseDirectory(root, TAG_TABLES[type])),
    ...(await parseDirectory(exifDirectory, TAG_TABLES.exif)),
    ...(await parseDirectory(await readSubdirectory(root, GPS_DIRECTORY_TAG_ID), TAG_TABLES.gps)),
  };
  sources.exif.push(tags);
  if (exifDirectory) sources.makerNote.push(await readMakerNoteTags(exifDirectory, tags.Make));
  for (const nestedBlock of await locateNestedBlocks(root, type)) await addBlockTags(nestedBlock, sources);
}

export async function readBlockTags(blocks: readonly MetadataBlock[]): Promise<TagSources> {
  const sources: TagSources = { exif: [], xmp: [], makerNote: [] };
  for (const block of blocks) await addBlockTags(block, sources);
  return sources;
}

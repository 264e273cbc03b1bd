import { Unzlib } from 'fflate';

import { ByteReader } from '../ByteReader';
import { readLatin1 } from '../bytes';
import type { MetadataBlock } from '../metadataBlock';
import { toExifBlock } from './exifHeader';

const XMP_KEYWORD = 'XML:com.adobe.xmp';
/** ImageMagick, GIMP and Exiv2 store a JPEG's segments as hexadecimal text under these keywords. */
const RAW_PROFILE_PATTERN = /^Raw profile type (exif|APP1|xmp)$/;
/** The keyword, the flags, and an `iTXt` chunk's language and translated keyword. */
const MAX_HEADER_BYTES = 256;
const MAX_TEXT_BYTES = 160 * 1024;
/** Deflate expands at most 1,032 times, so one step adds about 1 MB to the output at worst. */
const INFLATE_STEP_BYTES = 1024;

/** Returns at most `MAX_TEXT_BYTES`, or null for a corrupt stream. */
function inflateText(compressedBytes: Uint8Array): Uint8Array | null {
  const output = new Uint8Array(MAX_TEXT_BYTES);
  let length = 0;
  const inflater = new Unzlib((chunk) => {
    const keptBytes = chunk.subarray(0, output.length - length);
    output.set(keptBytes, length);
    length += keptBytes.length;
  });
  try {
    for (
      let offset = 0;
      offset < compressedBytes.length && length < output.length;
      offset += INFLATE_STEP_BYTES
    ) {
      inflater.push(compressedBytes.subarray(offset, offset + INFLATE_STEP_BYTES));
    }
  } catch {
    // A corrupt chunk counts as absent, like a corrupt TIFF entry: other chunks can still hold the tags.
    return null;
  }
  return output.subarray(0, length);
}

/** A raw profile is a name line, a length line, then lines of hexadecimal digits. */
function decodeRawProfile(text: Uint8Array): ByteReader {
  const digits = new TextDecoder()
    .decode(text)
    .replace(/^\s*\S+\s+\d+/, '')
    .split('\n')
    .join('');
  return ByteReader.fromFile({
    byteLength: Math.floor(digits.length / 2),
    readRange: async (offset, length) =>
      Uint8Array.from({ length }, (_, index) => {
        const digitIndex = (offset + index) * 2;
        return parseInt(digits.slice(digitIndex, digitIndex + 2), 16);
      }),
  });
}

function locateText(chunkType: string, header: Uint8Array, keywordLength: number) {
  if (chunkType === 'tEXt') return { textOffset: keywordLength + 1, isCompressed: false };
  if (chunkType === 'zTXt') return { textOffset: keywordLength + 2, isCompressed: true };
  const languageEnd = header.indexOf(0, keywordLength + 3);
  return {
    textOffset: header.indexOf(0, languageEnd + 1) + 1,
    isCompressed: header[keywordLength + 1] === 1,
  };
}

/** Resolves to the EXIF or XMP in a `tEXt`, `zTXt` or `iTXt` chunk, or to null for any other text. */
export async function readPngTextBlock(
  chunkType: string,
  payload: ByteReader,
): Promise<MetadataBlock | null> {
  const header = await payload.readUpTo(0, MAX_HEADER_BYTES);
  const keyword = readLatin1(header, 0, header.indexOf(0));
  const profileType = RAW_PROFILE_PATTERN.exec(keyword)?.[1];
  if (keyword !== XMP_KEYWORD && !profileType) return null;

  const { textOffset, isCompressed } = locateText(chunkType, header, keyword.length);
  const storedText = await payload.readUpTo(textOffset, MAX_TEXT_BYTES);
  const text = isCompressed ? inflateText(storedText) : storedText;
  if (!text) return null;
  if (!profileType) return { type: 'xmp', reader: ByteReader.fromBytes(text) };
  const profile = decodeRawProfile(text);
  return profileType === 'xmp' ? { type: 'xmp', reader: profile } : toExifBlock(profile);
}

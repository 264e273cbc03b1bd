import 'exifr/src/file-parsers/tiff.mjs';
import 'exifr/src/segment-parsers/tiff-exif.mjs';

import { parse } from 'exifr/src/core.mjs';

import type { ByteReader } from './ByteReader';
import { readLatin1, readUint } from './bytes';
import type { RawTags, TagTable } from './tags';

const HEADER_BYTES = 8;
const ENTRY_BYTES = 12;
const ENTRY_VALUE_OFFSET = 8;
const INLINE_VALUE_BYTES = 4;
const MAX_ENTRY_COUNT = 1024;
const MAX_VALUE_BYTES = 512;
/** Bytes per value, indexed by TIFF field type. */
const TYPE_SIZES = [0, 1, 1, 2, 4, 8, 1, 1, 2, 4, 8, 4, 8, 4];

const EXIFR_OPTIONS = {
  exif: false,
  gps: false,
  translateKeys: false,
  translateValues: false,
  reviveValues: false,
  silentErrors: false,
};

/** A region whose offset 0 is the origin of the offsets in its directories. */
interface TiffRegion {
  reader: ByteReader;
  isLittleEndian: boolean;
}

export interface TiffDirectory extends TiffRegion {
  entryBytes: Uint8Array;
  /** Offset into `entryBytes`, by tag ID. */
  entryOffsets: Map<number, number>;
}

export async function readDirectory(region: TiffRegion, offset: number): Promise<TiffDirectory | null> {
  const { reader, isLittleEndian } = region;
  const countBytes = await reader.read(offset, 2);
  if (!countBytes) return null;
  const entryCount = readUint(countBytes, 0, 2, isLittleEndian);
  if (entryCount > MAX_ENTRY_COUNT) return null;
  const entryBytes = await reader.read(offset + 2, entryCount * ENTRY_BYTES);
  if (!entryBytes) return null;

  const entryOffsets = new Map<number, number>();
  for (let entryOffset = 0; entryOffset < entryBytes.length; entryOffset += ENTRY_BYTES) {
    entryOffsets.set(readUint(entryBytes, entryOffset, 2, isLittleEndian), entryOffset);
  }
  return { reader, isLittleEndian, entryBytes, entryOffsets };
}

/** Reads the directory that the TIFF header at the start of `reader` points to. */
export async function readFirstDirectory(reader: ByteReader): Promise<TiffDirectory | null> {
  const header = await reader.read(0, HEADER_BYTES);
  if (!header) return null;
  const byteOrder = readLatin1(header, 0, 2);
  if (byteOrder !== 'II' && byteOrder !== 'MM') return null;
  const isLittleEndian = byteOrder === 'II';
  return readDirectory({ reader, isLittleEndian }, readUint(header, 4, 4, isLittleEndian));
}

function getValueByteLength({ entryBytes, isLittleEndian }: TiffDirectory, entryOffset: number): number {
  const typeSize = TYPE_SIZES[readUint(entryBytes, entryOffset + 2, 2, isLittleEndian)] ?? 0;
  return typeSize * readUint(entryBytes, entryOffset + 4, 4, isLittleEndian);
}

function getValueField({ entryBytes, isLittleEndian }: TiffDirectory, entryOffset: number): number {
  return readUint(entryBytes, entryOffset + ENTRY_VALUE_OFFSET, 4, isLittleEndian);
}

/** Locates what the entry `tagId` points to: a subdirectory, a maker note or an embedded file. */
export function findPointer(
  directory: TiffDirectory,
  tagId: number,
): { offset: number; length: number } | null {
  const entryOffset = directory.entryOffsets.get(tagId);
  if (entryOffset === undefined) return null;
  const offset = getValueField(directory, entryOffset);
  return offset === 0 ? null : { offset, length: getValueByteLength(directory, entryOffset) };
}

export async function readSubdirectory(parent: TiffDirectory, tagId: number): Promise<TiffDirectory | null> {
  const pointer = findPointer(parent, tagId);
  return pointer && readDirectory(parent, pointer.offset);
}

interface TiffEntry {
  bytes: Uint8Array;
  /** Null when the value is inside `bytes`. */
  externalValue: Uint8Array | null;
}

/** Skips entries that are absent from `table`, and those whose type, size or offset is invalid. */
async function readEntries(directory: TiffDirectory, table: TagTable): Promise<TiffEntry[]> {
  const entries: TiffEntry[] = [];
  for (const [tagId, entryOffset] of directory.entryOffsets) {
    if (!table[tagId]) continue;
    const valueByteLength = getValueByteLength(directory, entryOffset);
    if (valueByteLength === 0 || valueByteLength > MAX_VALUE_BYTES) continue;

    const bytes = directory.entryBytes.subarray(entryOffset, entryOffset + ENTRY_BYTES);
    if (valueByteLength <= INLINE_VALUE_BYTES) {
      entries.push({ bytes, externalValue: null });
    } else {
      const externalValue = await directory.reader.read(
        getValueField(directory, entryOffset),
        valueByteLength,
      );
      if (externalValue) entries.push({ bytes, externalValue });
    }
  }
  return entries;
}

function createCompactTiff(entries: TiffEntry[], isLittleEndian: boolean): Uint8Array {
  const firstEntryOffset = HEADER_BYTES + 2;
  let valueOffset = firstEntryOffset + entries.length * ENTRY_BYTES;
  const valueByteCount = entries.reduce((total, entry) => total + (entry.externalValue?.length ?? 0), 0);
  const tiff = new Uint8Array(valueOffset + valueByteCount);
  const view = new DataView(tiff.buffer);
  view.setUint16(0, isLittleEndian ? 0x4949 : 0x4d4d);
  view.setUint16(2, 42, isLittleEndian);
  view.setUint32(4, HEADER_BYTES, isLittleEndian);
  view.setUint16(HEADER_BYTES, entries.length, isLittleEndian);

  entries.forEach(({ bytes, externalValue }, index) => {
    const entryOffset = firstEntryOffset + index * ENTRY_BYTES;
    tiff.set(bytes, entryOffset);
    if (!externalValue) return;
    view.setUint32(entryOffset + ENTRY_VALUE_OFFSET, valueOffset, isLittleEndian);
    tiff.set(externalValue, valueOffset);
    valueOffset += externalValue.length;
  });
  return tiff;
}

/**
 * Decodes the tags of `table` with exifr. exifr needs one contiguous buffer, allocates whatever count an entry
 * claims and gives up at the first bad entry, so it receives a small TIFF that holds only validated entries.
 */
export async function parseDirectory(directory: TiffDirectory | null, table: TagTable): Promise<RawTags> {
  const tags: RawTags = {};
  if (!directory) return tags;
  const entries = await readEntries(directory, table);
  if (entries.length === 0) return tags;

  const valuesByTagId = await parse(createCompactTiff(entries, directory.isLittleEndian), EXIFR_OPTIONS);
  for (const [tagId, value] of Object.entries(valuesByTagId ?? {})) {
    const name = table[Number(tagId)];
    if (name && value !== undefined) tags[name] = value;
  }
  return tags;
}

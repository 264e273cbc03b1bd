// The container is implemented here because fflate's streaming classes write no ZIP64 (so at most
// 4 GiB and 65,535 entries), cannot seek to one entry and verify no checksum.

export const SIGNATURES = {
  localHeader: 0x04034b50,
  centralHeader: 0x02014b50,
  end: 0x06054b50,
  zip64End: 0x06064b50,
  zip64Locator: 0x07064b50,
};

/** Lengths of the records' fixed parts, in bytes. */
export const RECORD_LENGTHS = { localHeader: 30, centralHeader: 46, end: 22, zip64End: 56, zip64Locator: 20 };

export const COMPRESSION_METHODS = { stored: 0, deflate: 8 };
export const ZIP64_EXTRA_FIELD_ID = 1;

/** A field at its maximum value defers to the ZIP64 record. */
export const MAX_UINT16 = 0xffff;
export const MAX_UINT32 = 0xffffffff;

export interface ZipEntry {
  name: string;
  method: number;
  crc32: number;
  byteLength: number;
  compressedLength: number;
  headerOffset: number;
}

type FieldWidth = 2 | 4 | 8;
export type Field = readonly [width: FieldWidth, value: number];

/** Encodes unsigned little-endian integers. */
export function encodeFields(fields: readonly Field[]): number[] {
  const bytes: number[] = [];
  for (const [width, value] of fields) {
    for (let index = 0, rest = value; index < width; index += 1, rest = Math.floor(rest / 256)) {
      bytes.push(rest % 256);
    }
  }
  return bytes;
}

/** Decodes an unsigned little-endian integer. Bytes outside `bytes` read as 0. */
export function decodeField(bytes: Uint8Array, offset: number, width: FieldWidth): number {
  let value = 0;
  for (let index = width - 1; index >= 0; index -= 1) value = value * 256 + (bytes[offset + index] ?? 0);
  return value;
}

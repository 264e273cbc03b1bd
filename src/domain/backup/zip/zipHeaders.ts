import {
  encodeFields,
  type Field,
  MAX_UINT16,
  MAX_UINT32,
  RECORD_LENGTHS,
  SIGNATURES,
  ZIP64_EXTRA_FIELD_ID,
  type ZipEntry,
} from './zipFormat';

const BASE_VERSION = 20;
const ZIP64_VERSION = 45;
const UTF8_NAME_FLAG = 0x0800;

function toDosDateTime(time: Date): Field[] {
  return [
    [2, (time.getHours() << 11) | (time.getMinutes() << 5) | (time.getSeconds() >> 1)],
    [2, (Math.max(time.getFullYear() - 1980, 0) << 9) | ((time.getMonth() + 1) << 5) | time.getDate()],
  ];
}

/** The fields that the local and the central header share, up to the name length. */
function getCommonFields(entry: ZipEntry, modifiedAt: Date, nameLength: number): Field[] {
  return [
    [2, entry.headerOffset >= MAX_UINT32 ? ZIP64_VERSION : BASE_VERSION],
    [2, UTF8_NAME_FLAG],
    [2, entry.method],
    ...toDosDateTime(modifiedAt),
    [4, entry.crc32],
    [4, entry.compressedLength],
    [4, entry.byteLength],
    [2, nameLength],
  ];
}

export function encodeLocalHeader(entry: ZipEntry, modifiedAt: Date): Uint8Array {
  const name = new TextEncoder().encode(entry.name);
  const fixedPart = encodeFields([
    [4, SIGNATURES.localHeader],
    ...getCommonFields(entry, modifiedAt, name.length),
    [2, 0], // extra field length
  ]);
  return new Uint8Array([...fixedPart, ...name]);
}

export function encodeCentralHeader(entry: ZipEntry, modifiedAt: Date): Uint8Array {
  const name = new TextEncoder().encode(entry.name);
  const extraField =
    entry.headerOffset < MAX_UINT32
      ? []
      : encodeFields([
          [2, ZIP64_EXTRA_FIELD_ID],
          [2, 8], // data length
          [8, entry.headerOffset],
        ]);
  const fixedPart = encodeFields([
    [4, SIGNATURES.centralHeader],
    [2, ZIP64_VERSION],
    ...getCommonFields(entry, modifiedAt, name.length),
    [2, extraField.length],
    [2, 0], // comment length
    [2, 0], // disk number
    [2, 0], // internal attributes
    [4, 0], // external attributes
    [4, Math.min(entry.headerOffset, MAX_UINT32)],
  ]);
  return new Uint8Array([...fixedPart, ...name, ...extraField]);
}

/** Encodes the records that follow a central directory spanning `startOffset` to `endOffset`. */
export function encodeEndRecords(entryCount: number, startOffset: number, endOffset: number): Uint8Array {
  const zip64Fields: Field[] = [
    [4, SIGNATURES.zip64End],
    [8, RECORD_LENGTHS.zip64End - 12], // length after this field
    [2, ZIP64_VERSION],
    [2, ZIP64_VERSION],
    [8, 0], // disk numbers
    [8, entryCount],
    [8, entryCount],
    [8, endOffset - startOffset],
    [8, startOffset],
    [4, SIGNATURES.zip64Locator],
    [4, 0], // disk number
    [8, endOffset],
    [4, 1], // disk count
  ];
  const endFields: Field[] = [
    [4, SIGNATURES.end],
    [4, 0], // disk numbers
    [2, Math.min(entryCount, MAX_UINT16)],
    [2, Math.min(entryCount, MAX_UINT16)],
    [4, endOffset - startOffset],
    [4, Math.min(startOffset, MAX_UINT32)],
    [2, 0], // comment length
  ];
  const needsZip64 = entryCount >= MAX_UINT16 || startOffset >= MAX_UINT32;
  return new Uint8Array(encodeFields(needsZip64 ? [...zip64Fields, ...endFields] : endFields));
}

import type { InputFile } from '@/types/inputFile';

import type { ReportProgress } from '../progress';
import { TransferError } from '../TransferError';
import {
  decodeField,
  MAX_UINT16,
  MAX_UINT32,
  RECORD_LENGTHS,
  SIGNATURES,
  ZIP64_EXTRA_FIELD_ID,
  type ZipEntry,
} from './zipFormat';

/** About 500,000 entries. */
const MAX_DIRECTORY_LENGTH = 50e6;
const ENCRYPTED_FLAG = 1;

function createTruncationError(): TransferError {
  return new TransferError({ key: 'dataTransfer.error.truncatedArchive' });
}

export async function hasZipSignature(file: InputFile): Promise<boolean> {
  const signature = decodeField(await file.readRange(0, 4), 0, 4);
  return signature === SIGNATURES.localHeader || signature === SIGNATURES.end;
}

async function locateDirectory(file: InputFile): Promise<{ offset: number; length: number }> {
  // A comment of up to MAX_UINT16 bytes can follow the end record.
  const tailLength = Math.min(file.byteLength, RECORD_LENGTHS.zip64Locator + RECORD_LENGTHS.end + MAX_UINT16);
  const tail = await file.readRange(file.byteLength - tailLength, tailLength);
  let endIndex = tail.length - RECORD_LENGTHS.end;
  while (endIndex >= 0 && decodeField(tail, endIndex, 4) !== SIGNATURES.end) endIndex -= 1;
  if (endIndex < 0) throw createTruncationError();

  const locatorIndex = endIndex - RECORD_LENGTHS.zip64Locator;
  if (decodeField(tail, locatorIndex, 4) !== SIGNATURES.zip64Locator) {
    return { length: decodeField(tail, endIndex + 12, 4), offset: decodeField(tail, endIndex + 16, 4) };
  }
  const zip64EndOffset = decodeField(tail, locatorIndex + 8, 8);
  if (zip64EndOffset >= file.byteLength) throw createTruncationError();
  const zip64End = await file.readRange(zip64EndOffset, RECORD_LENGTHS.zip64End);
  if (decodeField(zip64End, 0, 4) !== SIGNATURES.zip64End) throw createTruncationError();
  return { length: decodeField(zip64End, 40, 8), offset: decodeField(zip64End, 48, 8) };
}

/** Replaces each saturated 32-bit field of `entry` with its value from the ZIP64 extra field. */
function applyZip64Fields(entry: ZipEntry, extraFields: Uint8Array): void {
  let fieldIndex = 0;
  while (
    fieldIndex < extraFields.length &&
    decodeField(extraFields, fieldIndex, 2) !== ZIP64_EXTRA_FIELD_ID
  ) {
    fieldIndex += 4 + decodeField(extraFields, fieldIndex + 2, 2);
  }
  let valueIndex = fieldIndex + 4;
  for (const property of ['byteLength', 'compressedLength', 'headerOffset'] as const) {
    if (entry[property] !== MAX_UINT32) continue;
    entry[property] = decodeField(extraFields, valueIndex, 8);
    valueIndex += 8;
  }
}

/** Reads the central directory. Entry names are labels for lookup and must never be used as file paths. */
export async function readZipDirectory(file: InputFile, reportProgress: ReportProgress): Promise<ZipEntry[]> {
  const { offset, length } = await locateDirectory(file);
  if (offset + length > file.byteLength) throw createTruncationError();
  if (length > MAX_DIRECTORY_LENGTH) throw new TransferError({ key: 'dataTransfer.error.tooManyFiles' });

  const directory = await file.readRange(offset, length);
  const nameDecoder = new TextDecoder();
  const entries: ZipEntry[] = [];
  for (let index = 0; index < directory.length;) {
    if (decodeField(directory, index, 4) !== SIGNATURES.centralHeader) throw createTruncationError();
    if (decodeField(directory, index + 8, 2) & ENCRYPTED_FLAG) {
      throw new TransferError({ key: 'dataTransfer.error.encryptedArchive' });
    }
    const nameIndex = index + RECORD_LENGTHS.centralHeader;
    const extraIndex = nameIndex + decodeField(directory, index + 28, 2);
    const commentIndex = extraIndex + decodeField(directory, index + 30, 2);
    const entry: ZipEntry = {
      // Some Windows tools write backslashes.
      name: nameDecoder.decode(directory.subarray(nameIndex, extraIndex)).replaceAll('\\', '/'),
      method: decodeField(directory, index + 10, 2),
      crc32: decodeField(directory, index + 16, 4),
      compressedLength: decodeField(directory, index + 20, 4),
      byteLength: decodeField(directory, index + 24, 4),
      headerOffset: decodeField(directory, index + 42, 4),
    };
    applyZip64Fields(entry, directory.subarray(extraIndex, commentIndex));
    entries.push(entry);
    index = commentIndex + decodeField(directory, index + 32, 2);
    await reportProgress(Math.min(index / directory.length, 1));
  }
  return entries;
}

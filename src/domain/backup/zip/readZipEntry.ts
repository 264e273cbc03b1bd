import type { InputFile } from '@/types/inputFile';

import { type ConsumeChunk, readChunks } from '../files';
import { TransferError } from '../TransferError';
import { updateCrc32 } from './updateCrc32';
import { COMPRESSION_METHODS, decodeField, RECORD_LENGTHS, SIGNATURES, type ZipEntry } from './zipFormat';

/** Deflate expands up to 1,032 times, so a small input chunk bounds the memory and time of one step. */
const DEFLATE_CHUNK_LENGTH = 8 * 1024;

function createDamageError({ name }: ZipEntry, cause?: unknown): TransferError {
  return new TransferError({ key: 'dataTransfer.error.damagedEntry', params: { name } }, { cause });
}

async function openCompressedData(archive: InputFile, entry: ZipEntry): Promise<InputFile> {
  if (entry.headerOffset >= archive.byteLength) throw createDamageError(entry);
  const header = await archive.readRange(entry.headerOffset, RECORD_LENGTHS.localHeader);
  const dataOffset =
    entry.headerOffset + RECORD_LENGTHS.localHeader + decodeField(header, 26, 2) + decodeField(header, 28, 2);
  if (decodeField(header, 0, 4) !== SIGNATURES.localHeader) throw createDamageError(entry);
  if (dataOffset + entry.compressedLength > archive.byteLength) throw createDamageError(entry);
  return {
    byteLength: entry.compressedLength,
    readRange: (offset, length) => archive.readRange(dataOffset + offset, length),
  };
}

/** Fieldstop stores entries uncompressed; an archive that was unpacked and zipped again is deflated. */
async function inflateChunks(data: InputFile, entry: ZipEntry, consumeChunk: ConsumeChunk): Promise<void> {
  const { Inflate } = await import('fflate');
  const outputChunks: Uint8Array[] = [];
  const inflater = new Inflate((chunk) => outputChunks.push(chunk));
  let remainingLength = data.byteLength;
  const inflateChunk: ConsumeChunk = async (inputChunk) => {
    remainingLength -= inputChunk.length;
    try {
      inflater.push(inputChunk, remainingLength === 0);
    } catch (error) {
      throw createDamageError(entry, error);
    }
    for (const chunk of outputChunks.splice(0)) await consumeChunk(chunk);
  };
  await readChunks(data, inflateChunk, DEFLATE_CHUNK_LENGTH);
}

/** Streams exactly `entry.byteLength` bytes, without verifying their checksum. */
export async function readZipEntry(
  archive: InputFile,
  entry: ZipEntry,
  consumeChunk: ConsumeChunk,
): Promise<void> {
  const data = await openCompressedData(archive, entry);
  let outputLength = 0;
  const consumeWithinLength: ConsumeChunk = async (chunk) => {
    outputLength += chunk.length;
    if (outputLength > entry.byteLength) throw createDamageError(entry);
    await consumeChunk(chunk);
  };
  if (entry.method === COMPRESSION_METHODS.stored) await readChunks(data, consumeWithinLength);
  else if (entry.method === COMPRESSION_METHODS.deflate)
    await inflateChunks(data, entry, consumeWithinLength);
  else throw new TransferError({ key: 'dataTransfer.error.unsupportedCompression' });
  if (outputLength !== entry.byteLength) throw createDamageError(entry);
}

/** Reads `entry`, reports each chunk's length to `addProgress`, and rejects when the checksum differs. */
export async function verifyZipEntry(
  archive: InputFile,
  entry: ZipEntry,
  addProgress: (byteCount: number) => Promise<void>,
): Promise<void> {
  let crc32 = 0;
  await readZipEntry(archive, entry, (chunk) => {
    crc32 = updateCrc32(crc32, chunk);
    return addProgress(chunk.length);
  });
  if (crc32 !== entry.crc32) throw createDamageError(entry);
}

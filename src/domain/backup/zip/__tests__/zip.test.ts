import { gzipSync } from 'node:zlib';

import fc from 'fast-check';

import type { InputFile } from '@/types/inputFile';

import { MemoryFile } from '../../../../../dev/fakes/MemoryFile';
import { ignoreProgress } from '../../../../../test/fixtures/backups';
import { readZipDirectory } from '../readZipDirectory';
import { updateCrc32 } from '../updateCrc32';
import type { ZipEntry } from '../zipFormat';
import { encodeCentralHeader, encodeEndRecords } from '../zipHeaders';

const ENTRY: ZipEntry = {
  name: 'media/a.jpg',
  method: 0,
  crc32: 7,
  byteLength: 9,
  compressedLength: 9,
  headerOffset: 0,
};

/** Returns a file with the central directory of `entry` at `startOffset`, after bytes that read as zero. */
function createSparseArchive(entry: ZipEntry, startOffset: number): InputFile {
  const header = encodeCentralHeader(entry, new Date(2027, 7, 6));
  const tail = new Uint8Array([...header, ...encodeEndRecords(1, startOffset, startOffset + header.length)]);
  return {
    byteLength: startOffset + tail.length,
    readRange: async (offset, length) =>
      new Uint8Array(length).map((_, index) => tail[offset + index - startOffset] ?? 0),
  };
}

describe('updateCrc32', () => {
  it('equals the checksum of zlib, however the input is split', () => {
    fc.assert(
      fc.property(fc.uint8Array({ maxLength: 300, size: 'max' }), fc.nat(300), (bytes, splitIndex) => {
        const gzipBytes = gzipSync(bytes);
        const crc = updateCrc32(updateCrc32(0, bytes.subarray(0, splitIndex)), bytes.subarray(splitIndex));
        expect(crc).toBe(gzipBytes.readUInt32LE(gzipBytes.length - 8));
      }),
    );
  });
});

describe('readZipDirectory', () => {
  it.each([2 ** 32 - 2, 2 ** 32 - 1, 2 ** 32, 100e9])('reads an entry at offset %d', async (headerOffset) => {
    const entry = { ...ENTRY, headerOffset };
    const archive = createSparseArchive(entry, headerOffset + 50);
    await expect(readZipDirectory(archive, ignoreProgress)).resolves.toEqual([entry]);
  });

  it('refuses an encrypted entry', async () => {
    const archive = createSparseArchive(ENTRY, 0);
    const bytes = await archive.readRange(0, archive.byteLength);
    bytes[8] = 1;
    await expect(readZipDirectory(new MemoryFile(bytes), ignoreProgress)).rejects.toMatchObject({
      userMessage: { key: 'dataTransfer.error.encryptedArchive' },
    });
  });
});

describe('encodeEndRecords', () => {
  it('stores an entry count above 65,535 in the ZIP64 record', () => {
    expect(Buffer.from(encodeEndRecords(70_000, 100, 200)).readBigUInt64LE(32)).toBe(70_000n);
  });
});

import type { InputFile } from '@/types/inputFile';

const SAMPLE_BYTES = 2048;
/** The start of the file is left out, because Android's picker blanks the GPS tags there. */
const SAMPLE_POSITIONS = [0.5, 0.75, 1];
const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

function hashBytes(bytes: Uint8Array): string {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < bytes.length; index += 1)
    hash = Math.imul(hash ^ (bytes[index] ?? 0), FNV_PRIME);
  return (hash >>> 0).toString(36);
}

/** Identifies a file by its length, its capture time and three samples of its pixel data, whatever its name. */
export async function computeFingerprint(file: InputFile, takenAt: string | null): Promise<string> {
  const sampleLength = Math.min(SAMPLE_BYTES, file.byteLength);
  const hashes: string[] = [];
  for (const position of SAMPLE_POSITIONS) {
    const offset = Math.floor((file.byteLength - sampleLength) * position);
    hashes.push(hashBytes(await file.readRange(offset, sampleLength)));
  }
  return [file.byteLength, takenAt ?? '', ...hashes].join('/');
}

import type { InputFile } from '@/types/inputFile';

export type ExportFormat = 'zip' | 'json' | 'csv' | 'pdf';

export interface ByteSink {
  /** `offset` is at most the number of bytes written so far. */
  writeRange(offset: number, bytes: Uint8Array): Promise<void>;
}

export type ConsumeChunk = (chunk: Uint8Array) => Promise<void>;

/** Passes a byte stream to `consumeChunk`, in order and one chunk at a time. */
export type ProduceChunks = (consumeChunk: ConsumeChunk) => Promise<void>;

const CHUNK_LENGTH = 128 * 1024;

export async function readChunks(
  file: InputFile,
  consumeChunk: ConsumeChunk,
  chunkLength = CHUNK_LENGTH,
): Promise<void> {
  for (let offset = 0; offset < file.byteLength; offset += chunkLength) {
    await consumeChunk(await file.readRange(offset, Math.min(chunkLength, file.byteLength - offset)));
  }
}

/** Returns a consumer that writes its chunks to `sink` from offset 0. */
export function createSequentialWriter(sink: ByteSink): ConsumeChunk {
  let offset = 0;
  return async (chunk) => {
    await sink.writeRange(offset, chunk);
    offset += chunk.length;
  };
}

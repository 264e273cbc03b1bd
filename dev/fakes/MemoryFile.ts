import type { ByteSink } from '@/domain/backup/files';
import type { InputFile } from '@/types/inputFile';

/** A growable in-memory file. */
export class MemoryFile implements InputFile, ByteSink {
  byteLength: number;
  private buffer: Uint8Array<ArrayBuffer>;

  constructor(content: Uint8Array | string = '') {
    this.buffer = new Uint8Array(typeof content === 'string' ? new TextEncoder().encode(content) : content);
    this.byteLength = this.buffer.length;
  }

  getBytes(): Uint8Array<ArrayBuffer> {
    return this.buffer.subarray(0, this.byteLength);
  }

  getText(): string {
    return new TextDecoder().decode(this.getBytes());
  }

  readRange = async (offset: number, length: number) => this.getBytes().slice(offset, offset + length);

  writeRange = async (offset: number, bytes: Uint8Array) => {
    const endOffset = offset + bytes.length;
    if (endOffset > this.buffer.length) {
      const grownBuffer = new Uint8Array(endOffset * 2);
      grownBuffer.set(this.buffer);
      this.buffer = grownBuffer;
    }
    this.buffer.set(bytes, offset);
    this.byteLength = Math.max(this.byteLength, endOffset);
  };
}

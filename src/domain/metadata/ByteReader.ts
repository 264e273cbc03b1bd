import type { InputFile } from '@/types/inputFile';

/** Neighbouring small reads are served from one file read of this size. */
const MIN_FILE_READ_BYTES = 8 * 1024;

interface SharedState {
  file: InputFile;
  cachedRanges: { offset: number; bytes: Uint8Array }[];
  isTruncated: boolean;
}

/** Bounds-checked, cached access to a region of a file. Offsets are relative to the region. */
export class ByteReader {
  private constructor(
    private readonly state: SharedState,
    private readonly start: number,
    private readonly end: number,
  ) {}

  static fromFile(file: InputFile): ByteReader {
    return new ByteReader({ file, cachedRanges: [], isTruncated: false }, 0, Infinity);
  }

  static fromBytes(bytes: Uint8Array): ByteReader {
    return ByteReader.fromFile({
      byteLength: bytes.length,
      readRange: async (offset, length) => bytes.subarray(offset, offset + length),
    });
  }

  /** The number of bytes of the region that the file holds. */
  get byteLength(): number {
    return Math.max(0, Math.min(this.end, this.state.file.byteLength) - this.start);
  }

  /** Whether `read`, on any region of the file, asked for bytes past the end of the file. */
  get isTruncated(): boolean {
    return this.state.isTruncated;
  }

  slice(offset: number, length = Infinity): ByteReader {
    return new ByteReader(this.state, this.start + offset, Math.min(this.end, this.start + offset + length));
  }

  /** Resolves to exactly `length` bytes, or to null when the region or the file ends first. */
  async read(offset: number, length: number): Promise<Uint8Array | null> {
    const fileOffset = this.start + offset;
    if (fileOffset + length > this.end) return null;
    const bytes = await this.readUpTo(offset, length);
    if (bytes.length === length) return bytes;
    this.state.isTruncated = true;
    return null;
  }

  /** Resolves to `maxLength` bytes, or to fewer where the region or the file ends. */
  async readUpTo(offset: number, maxLength: number): Promise<Uint8Array> {
    const length = Math.min(maxLength, this.byteLength - offset);
    if (length <= 0) return new Uint8Array(0);

    const { file, cachedRanges } = this.state;
    const fileOffset = this.start + offset;
    let range = cachedRanges.find(
      (cached) => cached.offset <= fileOffset && fileOffset + length <= cached.offset + cached.bytes.length,
    );
    if (!range) {
      const readLength = Math.min(Math.max(length, MIN_FILE_READ_BYTES), file.byteLength - fileOffset);
      range = { offset: fileOffset, bytes: await file.readRange(fileOffset, readLength) };
      cachedRanges.push(range);
    }
    return range.bytes.subarray(fileOffset - range.offset, fileOffset - range.offset + length);
  }
}

/** A file that is read by byte range, so that its size does not decide the memory used. */
export interface InputFile {
  byteLength: number;
  /** Resolves to fewer than `length` bytes only at the end of the file. */
  readRange(offset: number, length: number): Promise<Uint8Array>;
}

export type ExportFormat = 'zip' | 'json' | 'csv' | 'pdf';

export interface InputFile {
  byteLength: number;
  /** Resolves to fewer than `length` bytes only at the end of the file. */
  readRange(offset: number, length: number): Promise<Uint8Array>;
}

export interface ByteSink {
  /** `offset` is at most the number of bytes written so far. */
  writeRange(offset: number, bytes: Uint8Array): Promise<void>;
}

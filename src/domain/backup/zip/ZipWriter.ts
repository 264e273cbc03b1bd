import type { ByteSink, ProduceChunks } from '../files';
import { createProgressCounter, type ReportProgress } from '../progress';
import { updateCrc32 } from './updateCrc32';
import { COMPRESSION_METHODS, type ZipEntry } from './zipFormat';
import { encodeCentralHeader, encodeEndRecords, encodeLocalHeader } from './zipHeaders';

/** Streams uncompressed entries, each under 4 GiB, to a sink. It keeps only their headers in memory. */
export class ZipWriter {
  private readonly entries: ZipEntry[] = [];
  private offset = 0;

  constructor(
    private readonly sink: ByteSink,
    private readonly modifiedAt: Date,
  ) {}

  async addEntry(name: string, produceChunks: ProduceChunks): Promise<void> {
    const entry: ZipEntry = {
      name,
      method: COMPRESSION_METHODS.stored,
      crc32: 0,
      byteLength: 0,
      compressedLength: 0,
      headerOffset: this.offset,
    };
    await this.append(encodeLocalHeader(entry, this.modifiedAt));
    await produceChunks((chunk) => {
      entry.crc32 = updateCrc32(entry.crc32, chunk);
      entry.byteLength += chunk.length;
      return this.append(chunk);
    });
    entry.compressedLength = entry.byteLength;
    // The header is rewritten because streaming readers reject a data descriptor on a stored entry.
    await this.sink.writeRange(entry.headerOffset, encodeLocalHeader(entry, this.modifiedAt));
    this.entries.push(entry);
  }

  async writeCentralDirectory(reportProgress: ReportProgress): Promise<void> {
    const startOffset = this.offset;
    const addProgress = createProgressCounter(reportProgress, this.entries.length);
    for (const entry of this.entries) {
      await this.append(encodeCentralHeader(entry, this.modifiedAt));
      await addProgress(1);
    }
    await this.append(encodeEndRecords(this.entries.length, startOffset, this.offset));
  }

  private async append(bytes: Uint8Array): Promise<void> {
    await this.sink.writeRange(this.offset, bytes);
    this.offset += bytes.length;
  }
}

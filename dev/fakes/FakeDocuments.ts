import type { ExportFormat } from '@/domain/backup/files';
import type { Documents, ExportFile, PickedFile, WriteContent } from '@/services/Documents';

import { MemoryFile } from './MemoryFile';

const BASE64_MARKER = ';base64,';

function encodeBase64(bytes: Uint8Array): string {
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

export class FakeDocuments implements Documents {
  /** Export files and picked copies, by URI. */
  readonly temporaryFiles = new Map<string, MemoryFile>();
  readonly sharedFiles: (ExportFile & { content: MemoryFile })[] = [];
  /** The file that the user picks next; null cancels the picker. */
  fileToPick: { name: string; content: MemoryFile } | null = null;
  freeBytes = 64e9;
  writeError: Error | null = null;
  shareError: Error | null = null;
  /** Awaited before each write, to delay or suspend it. */
  beforeWrite: () => Promise<void> = async () => {};

  /** `mediaUrisByKey` is the content of the fake `MediaStore`. */
  constructor(private readonly mediaUrisByKey = new Map<string, string>()) {}

  async writeExportFile(name: string, format: ExportFormat, writeContent: WriteContent) {
    return this.addExportFile(name, format, await this.writeFile(writeContent));
  }

  async moveToExportFile(sourceUri: string, name: string, format: ExportFormat) {
    return this.addExportFile(name, format, await this.readFile(sourceUri));
  }

  async shareFile(file: ExportFile) {
    if (this.shareError) throw this.shareError;
    this.sharedFiles.push({ ...file, content: await this.readFile(file.uri) });
  }

  async pickFile(): Promise<PickedFile | null> {
    if (!this.fileToPick) return null;
    const { name, content } = this.fileToPick;
    const uri = `memory://picked/${name}`;
    this.temporaryFiles.set(uri, content);
    return { uri, name, byteLength: content.byteLength, readRange: content.readRange };
  }

  async readBase64(uri: string) {
    return encodeBase64((await this.readFile(uri)).getBytes());
  }

  async removeTemporaryFile(uri: string) {
    this.temporaryFiles.delete(uri);
  }

  async clearTemporaryFiles() {
    this.temporaryFiles.clear();
  }

  async openMediaFile(key: string) {
    const uri = this.mediaUrisByKey.get(key);
    return uri === undefined ? null : this.readFile(uri);
  }

  async writeMediaFile(key: string, writeContent: WriteContent) {
    const file = await this.writeFile(writeContent);
    // A browser detects raster formats itself, but needs the type of the sample data's SVG drawings.
    const mimeType = file.getText().startsWith('<svg') ? 'image/svg+xml' : 'image/jpeg';
    this.mediaUrisByKey.set(key, `data:${mimeType}${BASE64_MARKER}${encodeBase64(file.getBytes())}`);
  }

  async getFreeBytes() {
    return this.freeBytes;
  }

  /** A URI that is neither a temporary file nor a base64 data URI has its own text as content. */
  async readFile(uri: string): Promise<MemoryFile> {
    const temporaryFile = this.temporaryFiles.get(uri);
    if (temporaryFile) return temporaryFile;
    const base64 = uri.split(BASE64_MARKER)[1];
    if (base64 === undefined) return new MemoryFile(uri);
    return new MemoryFile(Uint8Array.from(atob(base64), (character) => character.charCodeAt(0)));
  }

  private async writeFile(writeContent: WriteContent): Promise<MemoryFile> {
    const file = new MemoryFile();
    await writeContent({
      writeRange: async (offset, bytes) => {
        await this.beforeWrite();
        if (this.writeError) throw this.writeError;
        await file.writeRange(offset, bytes);
      },
    });
    return file;
  }

  private addExportFile(name: string, format: ExportFormat, content: MemoryFile): ExportFile {
    const uri = `memory://exports/${format}`;
    this.temporaryFiles.set(uri, content);
    return { uri, name, format, byteLength: content.byteLength };
  }
}

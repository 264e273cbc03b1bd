import type { ByteSink, ExportFormat } from '@/domain/backup/files';
import type { InputFile } from '@/types/inputFile';

export type WriteContent = (sink: ByteSink) => Promise<void>;

export interface ExportFile {
  uri: string;
  name: string;
  format: ExportFormat;
  byteLength: number;
}

export interface PickedFile extends InputFile {
  uri: string;
  name: string;
}

/**
 * Files that leave or enter the app. A write is atomic: when `writeContent` rejects, no file remains.
 * An export file replaces the previous one of its format.
 */
export interface Documents {
  writeExportFile(name: string, format: ExportFormat, writeContent: WriteContent): Promise<ExportFile>;
  moveToExportFile(sourceUri: string, name: string, format: ExportFormat): Promise<ExportFile>;
  shareFile(file: ExportFile): Promise<void>;
  /** Resolves to a temporary copy of the chosen file, or to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  readBase64(uri: string): Promise<string>;
  removeTemporaryFile(uri: string): Promise<void>;
  /** Removes export files and the copies that pickers, the image resizer and the printer leave. */
  clearTemporaryFiles(): Promise<void>;
  /** Resolves to null when the `MediaStore` has no file for `key`. */
  openMediaFile(key: string): Promise<InputFile | null>;
  writeMediaFile(key: string, writeContent: WriteContent): Promise<void>;
  getFreeBytes(): Promise<number>;
}

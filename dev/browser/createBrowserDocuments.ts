import { getDocumentAsync } from 'expo-document-picker';

import type { ExportFile } from '@/services/Documents';

import { FakeDocuments } from '../fakes/FakeDocuments';
import { MemoryFile } from '../fakes/MemoryFile';

const OBJECT_URL_LIFETIME_MS = 60_000;

/** Shares a file as a download, and picks one through a file input. */
class BrowserDocuments extends FakeDocuments {
  override async shareFile(file: ExportFile) {
    if (this.shareError) throw this.shareError;
    const content = await this.readFile(file.uri);
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content.getBytes()]));
    // The browser printer returns HTML in place of a PDF.
    link.download = file.format === 'pdf' ? `${file.name}.html` : file.name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
  }

  override async pickFile() {
    const { assets } = await getDocumentAsync({ base64: false });
    const asset = assets?.[0];
    this.fileToPick = asset ? { name: asset.name, content: await this.readFile(asset.uri) } : null;
    return super.pickFile();
  }

  override async readFile(uri: string) {
    if (this.temporaryFiles.has(uri)) return super.readFile(uri);
    const response = await fetch(uri);
    return new MemoryFile(new Uint8Array(await response.arrayBuffer()));
  }
}

export function createBrowserDocuments(mediaUrisByKey: Map<string, string>): FakeDocuments {
  return new BrowserDocuments(mediaUrisByKey);
}

import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { ExportFormat } from '@/domain/backup/files';

import type { Documents, ExportFile, WriteContent } from '../Documents';
import { getMediaDirectory } from './mediaDirectory';
import { toInputFile } from './toInputFile';

const SHARE_OPTIONS: Record<ExportFormat, { mimeType: string; UTI: string }> = {
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
};

const EXPORT_DIRECTORY_NAME = 'exports';
/** The names after the first are the cache directories of the Expo modules. */
const TEMPORARY_DIRECTORY_NAMES = [
  EXPORT_DIRECTORY_NAME,
  'DocumentPicker',
  'ImagePicker',
  'ImageManipulator',
  'Print',
];

function removeIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Writes `partialFile` and moves it to `destination` once it is complete. */
async function writeAtomically(
  destination: File,
  partialFile: File,
  writeContent: WriteContent,
): Promise<void> {
  partialFile.create({ intermediates: true, overwrite: true });
  try {
    const handle = partialFile.open(FileMode.WriteOnly);
    try {
      await writeContent({
        async writeRange(offset, bytes) {
          handle.offset = offset;
          handle.writeBytes(bytes);
        },
      });
    } finally {
      handle.close();
    }
    await partialFile.move(destination, { overwrite: true });
  } catch (error) {
    removeIfPresent(partialFile);
    throw error;
  }
}

/** Removes the previous export of `format`, and returns an empty directory for the next. */
function resetExportDirectory(format: ExportFormat): Directory {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME, format);
  removeIfPresent(directory);
  directory.create({ intermediates: true });
  return directory;
}

function toExportFile(file: File, format: ExportFormat): ExportFile {
  return { uri: file.uri, name: file.name, format, byteLength: file.size };
}

export function createDeviceDocuments(): Documents {
  return {
    async writeExportFile(name, format, writeContent) {
      const destination = new File(resetExportDirectory(format), name);
      await writeAtomically(destination, new File(`${destination.uri}.partial`), writeContent);
      return toExportFile(destination, format);
    },

    async moveToExportFile(sourceUri, name, format) {
      const destination = new File(resetExportDirectory(format), name);
      await new File(sourceUri).move(destination);
      return toExportFile(destination, format);
    },

    shareFile: ({ uri, format }) => shareAsync(uri, SHARE_OPTIONS[format]),

    async pickFile() {
      // No MIME filter: cloud drives and mail apps often label a backup application/octet-stream.
      const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
      const asset = assets?.[0];
      return asset ? { ...toInputFile(new File(asset.uri)), uri: asset.uri, name: asset.name } : null;
    },

    readBase64: (uri) => new File(uri).base64(),

    async removeTemporaryFile(uri) {
      removeIfPresent(new File(uri));
    },

    async clearTemporaryFiles() {
      for (const name of TEMPORARY_DIRECTORY_NAMES) removeIfPresent(new Directory(Paths.cache, name));
    },

    async openMediaFile(key) {
      const file = new File(getMediaDirectory(), key);
      return file.exists ? toInputFile(file) : null;
    },

    async writeMediaFile(key, writeContent) {
      const partialFile = new File(Paths.cache, EXPORT_DIRECTORY_NAME, `${key}.partial`);
      await writeAtomically(new File(getMediaDirectory(), key), partialFile, writeContent);
    },

    getFreeBytes: async () => Paths.availableDiskSpace,
  };
}

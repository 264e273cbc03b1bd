import { type File, FileMode } from 'expo-file-system';

import type { InputFile } from '@/types/inputFile';

/** Each read opens its own handle, so callers have nothing to close. `File.slice` would load the whole file. */
export function toInputFile(file: File): InputFile {
  return {
    byteLength: file.size,
    async readRange(offset, length) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
  };
}

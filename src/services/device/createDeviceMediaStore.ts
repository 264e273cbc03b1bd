import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';

import type { MediaStore } from '../MediaStore';
import { getMediaDirectory } from './mediaDirectory';

const EXTENSION_PATTERN = /\.[a-z0-9]{1,5}$/i;

/** Keys are file names, because the iOS container path changes when the app is updated. */
export function createDeviceMediaStore(): MediaStore {
  async function remove(key: string) {
    const file = new File(getMediaDirectory(), key);
    if (file.exists) file.delete();
  }

  return {
    async put(uri) {
      const key = randomUUID() + (EXTENSION_PATTERN.exec(uri)?.[0].toLowerCase() ?? '');
      try {
        await new File(uri).copy(new File(getMediaDirectory(), key));
      } catch (error) {
        // A full disk can leave a partial copy.
        await remove(key);
        throw error;
      }
      return key;
    },
    async get(key) {
      const file = new File(getMediaDirectory(), key);
      return file.exists ? file.uri : null;
    },
    remove,
    removeAll: async () => getMediaDirectory().delete(),
    getUsedBytes: async () => getMediaDirectory().size ?? 0,
  };
}

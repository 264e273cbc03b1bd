import * as SecureStore from 'expo-secure-store';

import type { SecureStorage } from '../SecureStorage';

/** Some iOS releases refuse values above 2,048 bytes. Stored values are ASCII. */
const CHUNK_LENGTH = 1800;

/** The default accessibility fails in a background task while the iPhone is locked. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

interface Header {
  slot: 0 | 1;
  chunkCount: number;
}

async function readHeader(key: string): Promise<Header | null> {
  const headerText = await SecureStore.getItemAsync(key, OPTIONS);
  return headerText === null ? null : (JSON.parse(headerText) as Header);
}

function getChunkKeys(key: string, { slot, chunkCount }: Header): string[] {
  return Array.from({ length: chunkCount }, (_, chunkIndex) => `${key}.${slot}.${chunkIndex}`);
}

/**
 * Stores a value as chunks plus a header. A write fills the unused slot and then replaces the header,
 * so an interrupted write leaves the previous value intact.
 */
export function createDeviceSecureStorage(): SecureStorage {
  return {
    async getItem(key) {
      const header = await readHeader(key);
      if (!header) return null;
      const chunks = await Promise.all(
        getChunkKeys(key, header).map((chunkKey) => SecureStore.getItemAsync(chunkKey, OPTIONS)),
      );
      return chunks.join('');
    },
    async setItem(key, value) {
      const previousHeader = await readHeader(key);
      const header: Header = {
        slot: previousHeader?.slot === 0 ? 1 : 0,
        chunkCount: Math.ceil(value.length / CHUNK_LENGTH),
      };
      for (const [chunkIndex, chunkKey] of getChunkKeys(key, header).entries()) {
        const chunk = value.slice(chunkIndex * CHUNK_LENGTH, (chunkIndex + 1) * CHUNK_LENGTH);
        await SecureStore.setItemAsync(chunkKey, chunk, OPTIONS);
      }
      await SecureStore.setItemAsync(key, JSON.stringify(header), OPTIONS);
      for (const chunkKey of previousHeader ? getChunkKeys(key, previousHeader) : []) {
        await SecureStore.deleteItemAsync(chunkKey, OPTIONS);
      }
    },
  };
}

import type { MediaStore } from '@/services/MediaStore';

/** Keeps the URI of each file in memory; `data:` URIs make it self-contained. */
export class FakeMediaStore implements MediaStore {
  shouldFailPuts = false;
  delayMs = 0;

  constructor(
    private readonly generateId: () => string,
    readonly urisByKey = new Map<string, string>(),
  ) {}

  async put(uri: string) {
    if (this.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, this.delayMs));
    if (this.shouldFailPuts) throw new Error('Simulated MediaStore.put failure');
    const key = `${this.generateId()}.jpg`;
    this.urisByKey.set(key, uri);
    return key;
  }

  async get(key: string) {
    return this.urisByKey.get(key) ?? null;
  }

  async remove(key: string) {
    this.urisByKey.delete(key);
  }

  async removeAll() {
    this.urisByKey.clear();
  }

  async getUsedBytes() {
    return [...this.urisByKey.values()].reduce((sum, uri) => sum + uri.length, 0);
  }
}

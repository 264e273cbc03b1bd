import { createStore, entries, type UseStore } from 'idb-keyval';

/** A `Map` whose changes are copied to IndexedDB, so that they survive a page reload. */
export class PersistentMap extends Map<string, string> {
  private readonly changedKeys = new Set<string>();

  private constructor(private readonly runTransaction: UseStore) {
    super();
  }

  static async open(name: string): Promise<PersistentMap> {
    const store = createStore(`fieldstop-${name}`, 'values');
    const map = new PersistentMap(store);
    for (const [key, value] of await entries<string, string>(store)) Map.prototype.set.call(map, key, value);
    return map;
  }

  override set(key: string, value: string): this {
    this.markChanged(key);
    return super.set(key, value);
  }

  override delete(key: string): boolean {
    this.markChanged(key);
    return super.delete(key);
  }

  override clear(): void {
    for (const key of [...this.keys()]) this.delete(key);
  }

  private markChanged(key: string): void {
    if (this.changedKeys.size === 0)
      void this.runTransaction('readwrite', (store) => this.writeChanges(store));
    this.changedKeys.add(key);
  }

  private writeChanges(store: IDBObjectStore): void {
    for (const key of this.changedKeys) {
      if (this.has(key)) store.put(this.get(key), key);
      else store.delete(key);
    }
    this.changedKeys.clear();
  }
}

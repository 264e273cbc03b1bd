import { createStore } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/services/KeyValueStorage';
import {
  COLLECTION_NAMES,
  type CollectionName,
  type RecordOf,
  type RecordReference,
} from '@/types/collections';

import { createSerialQueue } from '../createSerialQueue';
import { defineStore } from '../defineStore';
import { memoizeAsync } from '../memoizeAsync';
import { decodeStoredRecord, encodeStoredRecord, getStorageKey, type StoredRecord } from './storedRecord';

/** AsyncStorage deduplicates the keys of one call in quadratic time, and a batch is decoded in one task. */
const BATCH_SIZE = 100;

export interface CollectionState<Item> {
  status: 'loading' | 'ready' | 'error';
  /** Records that are not deleted, in no defined order. An unchanged record keeps its identity. */
  items: readonly Item[];
  byId: ReadonlyMap<string, Item>;
  /** Stored values that failed validation. They are never overwritten. */
  unreadableCount: number;
}

export type RecordState = { [C in CollectionName]: CollectionState<RecordOf<C>> };

function mapCollections<Value>(create: (collection: CollectionName) => Value): Record<CollectionName, Value> {
  const entries = COLLECTION_NAMES.map((collection) => [collection, create(collection)]);
  return Object.fromEntries(entries) as Record<CollectionName, Value>;
}

/** Loads collections on demand, serialises writes, and publishes a change only after it is stored. */
class RecordDatabase {
  readonly store = createStore<RecordState>(() =>
    mapCollections(() => ({
      status: 'loading',
      items: [],
      byId: new Map<string, never>(),
      unreadableCount: 0,
    })),
  );

  private readonly entries = mapCollections(() => new Map<string, StoredRecord>());
  private readonly unreadableIds = mapCollections(() => new Set<string>());
  private readonly loaders = mapCollections((collection) =>
    memoizeAsync(() => this.readCollection(collection)),
  );
  private readonly enqueue = createSerialQueue();
  // A collection is loaded before its first write, so this list stays current for unloaded collections.
  private readonly getInitialKeys = memoizeAsync(() => this.storage.getAllKeys());

  constructor(private readonly storage: KeyValueStorage) {}

  async load(collections: readonly CollectionName[] = COLLECTION_NAMES): Promise<void> {
    // Sequential, because AsyncStorage merges the multiGet calls of one tick.
    for (const collection of new Set(collections)) await this.loaders[collection]();
  }

  /** Loads `collections`, then runs `task` while no other transaction runs. */
  async runTransaction<Result>(
    collections: readonly CollectionName[],
    task: () => Promise<Result>,
  ): Promise<Result> {
    await this.load(collections);
    return this.enqueue(task);
  }

  getEntry({ collection, id }: RecordReference): StoredRecord | undefined {
    return this.entries[collection].get(id);
  }

  /** Returns the records and tombstones of the loaded `collections`. */
  getEntries(collections: readonly CollectionName[] = COLLECTION_NAMES): StoredRecord[] {
    return collections.flatMap((collection) => Array.from(this.entries[collection].values()));
  }

  isUnreadable({ collection, id }: RecordReference): boolean {
    return this.unreadableIds[collection].has(id);
  }

  /** Stores `entries`. Call it inside a transaction. Batches written before a failure stay written. */
  async write(
    entries: readonly StoredRecord[],
    onProgress?: (writtenCount: number) => void | Promise<void>,
  ): Promise<void> {
    const changedCollections = new Set<CollectionName>();
    try {
      for (let offset = 0; offset < entries.length; offset += BATCH_SIZE) {
        const batch = entries.slice(offset, offset + BATCH_SIZE);
        await this.storage.multiSet(batch.map((entry) => [getStorageKey(entry), encodeStoredRecord(entry)]));
        for (const entry of batch) {
          if (this.getEntry(entry)?.record !== entry.record) changedCollections.add(entry.collection);
          this.entries[entry.collection].set(entry.id, entry);
        }
        await onProgress?.(offset + batch.length);
      }
    } finally {
      changedCollections.forEach((collection) => this.publish(collection));
    }
  }

  private async readCollection(collection: CollectionName): Promise<void> {
    const keyPrefix = getStorageKey({ collection, id: '' });
    try {
      const keys = (await this.getInitialKeys()).filter((key) => key.startsWith(keyPrefix));
      for (let offset = 0; offset < keys.length; offset += BATCH_SIZE) {
        for (const [key, text] of await this.storage.multiGet(keys.slice(offset, offset + BATCH_SIZE))) {
          const id = key.slice(keyPrefix.length);
          const entry = decodeStoredRecord({ collection, id }, text);
          if (entry) this.entries[collection].set(id, entry);
          else this.unreadableIds[collection].add(id);
        }
      }
    } catch (error) {
      this.store.setState((state) => ({ [collection]: { ...state[collection], status: 'error' } }));
      throw error;
    }
    this.publish(collection);
  }

  private publish(collection: CollectionName): void {
    const byId = new Map<string, RecordOf<CollectionName>>();
    this.entries[collection].forEach(({ record }, id) => {
      if (record) byId.set(id, record);
    });
    const unreadableCount = this.unreadableIds[collection].size;
    this.store.setState({
      [collection]: { status: 'ready', items: Array.from(byId.values()), byId, unreadableCount },
    });
  }
}

export const getRecordDatabase = defineStore(({ storage }) => new RecordDatabase(storage));

import type { z } from 'zod/v3';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/services/KeyValueStorage';

import { createSerialQueue } from './createSerialQueue';
import { memoizeAsync } from './memoizeAsync';
import { parseStoredJson } from './parseStoredJson';

export interface PersistedState<Value> {
  value: Value;
  isLoaded: boolean;
  /** Reads the stored value once. */
  load(): Promise<void>;
  /** Writes the changed fields, then publishes them. Rejects, with the state unchanged, when the write fails. */
  update(changes: Partial<Value> | ((value: Value) => Partial<Value>)): Promise<void>;
}

interface PersistedStoreOptions<Value> {
  storage: Pick<KeyValueStorage, 'getItem' | 'setItem'>;
  key: string;
  schema: z.ZodType<Value, z.ZodTypeDef, unknown>;
  defaults: Value;
}

/**
 * Creates a store for one object of device-local state, such as preferences. Only changed fields are
 * stored, so the others keep following `defaults`. A stored value that fails `schema` reads as `defaults`.
 */
export function createPersistedStore<Value extends object>({
  storage,
  key,
  schema,
  defaults,
}: PersistedStoreOptions<Value>): StoreApi<PersistedState<Value>> {
  const enqueue = createSerialQueue();
  let storedFields: object = {};

  return createStore<PersistedState<Value>>((set, get) => ({
    value: defaults,
    isLoaded: false,
    load: memoizeAsync(async () => {
      const fields = { ...parseStoredJson(await storage.getItem(key)) };
      const parsed = schema.safeParse({ ...defaults, ...fields });
      if (parsed.success) storedFields = fields;
      set({ value: parsed.data ?? defaults, isLoaded: true });
    }),
    update: (changes) =>
      enqueue(async () => {
        await get().load();
        const changedFields = typeof changes === 'function' ? changes(get().value) : changes;
        const nextFields = { ...storedFields, ...changedFields };
        await storage.setItem(key, JSON.stringify(nextFields));
        storedFields = nextFields;
        set({ value: { ...get().value, ...changedFields } });
      }),
  }));
}

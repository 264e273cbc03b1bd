import { useEffect } from 'react';
import { useStore } from 'zustand';

import { getRecordDatabase, type RecordState } from '@/store/records/RecordDatabase';
import type { CollectionName, RecordOf } from '@/types/collections';

import { useServices } from './useServices';

/** Starts loading `collection`, and subscribes to a part of the record state. */
export function useRecordState<Selection>(
  collection: CollectionName,
  select: (state: RecordState) => Selection,
): Selection {
  const services = useServices();
  const database = getRecordDatabase(services);
  useEffect(() => {
    // A failure also sets the collection's status to `error`, which RecordGate shows.
    database.load([collection]).catch(services.logError);
  }, [collection, database, services]);
  return useStore(database.store, select);
}

export function useCollection<C extends CollectionName>(collection: C): RecordState[C] {
  return useRecordState(collection, (state) => state[collection]);
}

/** Returns one record, and re-renders only when that record changes. */
export function useRecord<C extends CollectionName>(
  collection: C,
  id: string | undefined,
): RecordOf<C> | undefined {
  return useRecordState(collection, (state) =>
    id === undefined ? undefined : state[collection].byId.get(id),
  );
}

import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useStore } from 'zustand';

import { getRecordDatabase } from '@/store/records/RecordDatabase';
import { COLLECTION_NAMES } from '@/types/collections';

import { useServices } from '../useServices';

/** Each figure is null until it is known. */
export function useStorageUsage(): { imageBytes: number | null; recordCount: number | null } {
  const services = useServices();
  const database = getRecordDatabase(services);
  const [imageBytes, setImageBytes] = useState<number | null>(null);

  useFocusEffect(
    useCallback(() => {
      services.mediaStore.getUsedBytes().then(setImageBytes, services.logError);
      database.load().catch(services.logError);
    }, [database, services]),
  );

  const recordCount = useStore(database.store, (state) =>
    COLLECTION_NAMES.every((collection) => state[collection].status === 'ready')
      ? COLLECTION_NAMES.reduce((count, collection) => count + state[collection].items.length, 0)
      : null,
  );
  return { imageBytes, recordCount };
}

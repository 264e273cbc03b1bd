import { useEffect } from 'react';
import { useStore } from 'zustand';

import { removeExpiredMedia } from '@/store/records/deleteRecords';
import { getRecordDatabase } from '@/store/records/RecordDatabase';

import { useServices } from './useServices';

/** Removes the files of old deletions once something else has loaded `collection`, so start-up never waits. */
export function useExpiredMediaRemoval(collection: 'gear' | 'photos'): void {
  const services = useServices();
  const isLoaded = useStore(
    getRecordDatabase(services).store,
    (state) => state[collection].status === 'ready',
  );
  useEffect(() => {
    if (isLoaded) removeExpiredMedia(services, collection).catch(services.logError);
  }, [collection, isLoaded, services]);
}

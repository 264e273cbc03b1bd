import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { useRecord } from '@/hooks/useRecords';
import type { CollectionName, RecordOf } from '@/types/collections';

import { NotFoundScreen } from './NotFoundScreen';
import { RecordGate } from './RecordGate';

interface RecordRouteProps<C extends CollectionName> {
  collection: C;
  id: string | undefined;
  /** Other collections that the screen needs before its first render. */
  alsoLoad?: readonly CollectionName[];
  children(record: RecordOf<C>): ReactNode;
}

/** Renders the screen of one record, or its loading, error or not-found state. */
export function RecordRoute<C extends CollectionName>({
  collection,
  id,
  alsoLoad = [],
  children,
}: RecordRouteProps<C>) {
  const record = useRecord(collection, id);
  const isFocused = useIsFocused();
  const [lastRecord, setLastRecord] = useState(record);
  if (record && record !== lastRecord) setLastRecord(record);
  // A screen that deleted its record keeps showing it during the exit transition.
  const shownRecord = isFocused ? record : lastRecord;
  return (
    <RecordGate collections={[collection, ...alsoLoad]}>
      {shownRecord ? children(shownRecord) : <NotFoundScreen />}
    </RecordGate>
  );
}

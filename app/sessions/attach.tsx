import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';

import { AttachScreen } from '@/components/journal/AttachScreen';
import { RecordGate } from '@/components/ui/RecordGate';

export default function AttachRoute() {
  const { sheetId, photoIds } = useLocalSearchParams<{ sheetId?: string; photoIds?: string }>();
  const params = useMemo(() => ({ sheetId, photoIds }), [photoIds, sheetId]);
  return (
    <RecordGate collections={['sessions', 'gear', photoIds ? 'photos' : 'sheets']}>
      <AttachScreen params={params} />
    </RecordGate>
  );
}

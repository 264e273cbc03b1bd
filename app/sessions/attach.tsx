import { useLocalSearchParams } from 'expo-router';

import { AttachScreen } from '@/components/journal/AttachScreen';
import { RecordGate } from '@/components/ui/RecordGate';

export default function AttachRoute() {
  const { sheetId, photoIds } = useLocalSearchParams<{ sheetId?: string; photoIds?: string }>();
  return (
    <RecordGate collections={['sessions', 'gear', photoIds ? 'photos' : 'sheets']}>
      <AttachScreen params={{ sheetId, photoIds }} />
    </RecordGate>
  );
}

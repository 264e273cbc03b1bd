import { useLocalSearchParams } from 'expo-router';

import { SessionScreen } from '@/components/journal/SessionScreen';
import { RecordRoute } from '@/components/ui/RecordRoute';

export default function SessionRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordRoute collection="sessions" id={id} alsoLoad={['gear', 'sheets', 'photos']}>
      {(session) => <SessionScreen session={session} />}
    </RecordRoute>
  );
}

import { useLocalSearchParams } from 'expo-router';

import { ImportScreen } from '@/components/photos/ImportScreen';
import { RecordRoute } from '@/components/ui/RecordRoute';

export default function ImportRoute() {
  const { sessionId } = useLocalSearchParams<{ sessionId?: string }>();
  if (!sessionId) return <ImportScreen />;
  return (
    <RecordRoute collection="sessions" id={sessionId}>
      {(session) => <ImportScreen session={session} />}
    </RecordRoute>
  );
}

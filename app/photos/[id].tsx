import { useLocalSearchParams } from 'expo-router';

import { PhotoDetail } from '@/components/photos/PhotoDetail';
import { RecordRoute } from '@/components/ui/RecordRoute';

export default function PhotoRoute() {
  const { id, sessionId, list } = useLocalSearchParams<{
    id: string;
    sessionId?: string;
    list?: 'gallery';
  }>();
  return (
    <RecordRoute collection="photos" id={id}>
      {(photo) => <PhotoDetail photo={photo} listParams={{ sessionId, list }} />}
    </RecordRoute>
  );
}

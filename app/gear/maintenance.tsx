import { useLocalSearchParams } from 'expo-router';

import { MaintenanceEditor } from '@/components/gear/MaintenanceEditor';
import { RecordRoute } from '@/components/ui/RecordRoute';

export default function MaintenanceRoute() {
  const { gearId, id } = useLocalSearchParams<{ gearId?: string; id?: string }>();
  return (
    <RecordRoute collection="gear" id={gearId} alsoLoad={['maintenance']}>
      {(item) => <MaintenanceEditor item={item} eventId={id} />}
    </RecordRoute>
  );
}

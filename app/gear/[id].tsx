import { useLocalSearchParams } from 'expo-router';

import { GearDetail } from '@/components/gear/GearDetail';
import { RecordRoute } from '@/components/ui/RecordRoute';

export default function GearDetailRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordRoute collection="gear" id={id} alsoLoad={['maintenance']}>
      {(item) => <GearDetail item={item} />}
    </RecordRoute>
  );
}

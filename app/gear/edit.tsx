import { useLocalSearchParams } from 'expo-router';

import { GearEditor } from '@/components/gear/GearEditor';
import { NewGearScreen } from '@/components/gear/NewGearScreen';
import { RecordRoute } from '@/components/ui/RecordRoute';
import { GEAR_KINDS } from '@/types/gear';

export default function EditGearRoute() {
  const { id, kind, catalogId } = useLocalSearchParams<{ id?: string; kind?: string; catalogId?: string }>();
  if (id === undefined)
    return <NewGearScreen kind={GEAR_KINDS.find((other) => other === kind)} catalogId={catalogId} />;
  return (
    <RecordRoute collection="gear" id={id}>
      {(item) => <GearEditor item={item} />}
    </RecordRoute>
  );
}

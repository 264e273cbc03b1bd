import { useLocalSearchParams } from 'expo-router';

import { SheetScreen } from '@/components/sheets/SheetScreen';
import { RecordRoute } from '@/components/ui/RecordRoute';

export default function SheetRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordRoute collection="sheets" id={id} alsoLoad={['requests', 'gear']}>
      {(sheet) => <SheetScreen sheet={sheet} />}
    </RecordRoute>
  );
}

import { useLocalSearchParams } from 'expo-router';

import { SheetEditor } from '@/components/sheets/SheetEditor';
import { RecordRoute } from '@/components/ui/RecordRoute';

export default function SheetEditRoute() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  if (id === undefined) return <SheetEditor />;
  return (
    <RecordRoute collection="sheets" id={id}>
      {(sheet) => <SheetEditor sheet={sheet} />}
    </RecordRoute>
  );
}

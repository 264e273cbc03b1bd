import { LensFinderScreen } from '@/components/gear/LensFinderScreen';
import { RecordGate } from '@/components/ui/RecordGate';

export default function LensFinderRoute() {
  return (
    <RecordGate collections={['gear']}>
      <LensFinderScreen />
    </RecordGate>
  );
}

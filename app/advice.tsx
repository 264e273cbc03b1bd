import { AdviceScreen } from '@/components/assistant/AdviceScreen';
import { RecordGate } from '@/components/ui/RecordGate';

export default function AdviceRoute() {
  return (
    <RecordGate collections={['gear']}>
      <AdviceScreen />
    </RecordGate>
  );
}

import { AssistantScreen } from '@/components/assistant/AssistantScreen';
import { RecordGate } from '@/components/ui/RecordGate';

export default function AssistantRoute() {
  return (
    <RecordGate collections={['gear']}>
      <AssistantScreen />
    </RecordGate>
  );
}

import { useLocalSearchParams } from 'expo-router';

import { ProScreen } from '@/components/pro/ProScreen';
import { parseProReason } from '@/domain/pro/proReason';

export default function ProRoute() {
  const { reason } = useLocalSearchParams<{ reason?: string }>();
  return <ProScreen reason={parseProReason(reason)} />;
}

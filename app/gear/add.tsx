import { useLocalSearchParams } from 'expo-router';

import { AddGearScreen } from '@/components/gear/AddGearScreen';
import { GEAR_KINDS } from '@/types/gear';

export default function AddGearRoute() {
  const params = useLocalSearchParams<{ kind?: string }>();
  return <AddGearScreen kind={GEAR_KINDS.find((kind) => kind === params.kind)} />;
}

import { useLocalSearchParams } from 'expo-router';

import { JournalScreen } from '@/components/journal/JournalScreen';

export default function JournalRoute() {
  const { section } = useLocalSearchParams<{ section?: string }>();
  return <JournalScreen sectionParam={section} />;
}

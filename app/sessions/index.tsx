import { useLocalSearchParams } from 'expo-router';

import { SessionList } from '@/components/journal/SessionList';
import { StackScreen } from '@/components/ui/Screen';
import { parseFilterParams, type SessionFilterParams } from '@/domain/journal/filterSessions';
import { t } from '@/i18n';

export default function FilteredSessionsRoute() {
  const params = useLocalSearchParams<SessionFilterParams>();
  return (
    <StackScreen title={t('journal.section.sessions')} isScrollable={false}>
      <SessionList screenType="stack" initialFilter={parseFilterParams(params)} />
    </StackScreen>
  );
}

import { useMemo } from 'react';

import { createSessionIndex } from '@/domain/journal/sessionIndex';
import { openFilteredSessions } from '@/hooks/journal/sessionRoutes';
import { useCollection } from '@/hooks/useRecords';
import { t } from '@/i18n';

import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SectionLabel } from '../ui/SectionLabel';
import { SessionRow } from './SessionRow';

const SHOWN_SESSION_COUNT = 3;

/** The latest sessions that used a gear item, and a link to all of them. Renders nothing when there are none. */
export function LinkedSessions({ gearId }: { gearId: string }) {
  const { items } = useCollection('sessions');
  const entries = useMemo(
    () => createSessionIndex(items.filter(({ gearIds }) => gearIds.includes(gearId))),
    [gearId, items],
  );
  if (entries.length === 0) return null;
  return (
    <>
      <SectionLabel>{t('journal.linked.label')}</SectionLabel>
      <ListGroup>
        {entries.slice(0, SHOWN_SESSION_COUNT).map(({ session }) => (
          <SessionRow key={session.id} session={session} />
        ))}
        <ListRow
          title={t('journal.linked.showAll')}
          value={t('journal.sessionCount', { count: entries.length })}
          onPress={() => openFilteredSessions({ gearId })}
        />
      </ListGroup>
    </>
  );
}

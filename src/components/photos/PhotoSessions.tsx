import { router } from 'expo-router';

import { hasLinks } from '@/domain/journal/sessionLinks';
import { useCollection } from '@/hooks/useRecords';
import { t } from '@/i18n';

import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SectionLabel } from '../ui/SectionLabel';
import { openAttachToSession } from './photoRoutes';

/** Lists the sessions that hold all of `photoIds`, and offers to add them to another. */
export function PhotoSessions({ photoIds }: { photoIds: string[] }) {
  const sessions = useCollection('sessions').items.filter((session) =>
    hasLinks(session, { photoIds, sheetIds: [] }),
  );
  return (
    <>
      <SectionLabel>{t('photo.session.label')}</SectionLabel>
      <ListGroup>
        {sessions.map(({ id, title, place }) => (
          <ListRow
            key={id}
            icon="book-outline"
            title={title}
            subtitle={place.label}
            onPress={() => router.push({ pathname: '/sessions/[id]', params: { id } })}
          />
        ))}
        <ListRow
          icon="add"
          title={t('photo.session.attach')}
          subtitle={t('photo.session.attachDescription')}
          onPress={() => openAttachToSession(photoIds)}
        />
      </ListGroup>
    </>
  );
}

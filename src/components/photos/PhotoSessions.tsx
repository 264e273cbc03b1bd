import { router } from 'expo-router';

import { useCollection } from '@/hooks/useRecords';
import { t } from '@/i18n';

import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SectionLabel } from '../ui/SectionLabel';
import { openAttachToSession } from './photoRoutes';

export function PhotoSessions({ photoId }: { photoId: string }) {
  const sessions = useCollection('sessions').items.filter(({ photoIds }) => photoIds.includes(photoId));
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
          onPress={() => openAttachToSession([photoId])}
        />
      </ListGroup>
    </>
  );
}

import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { goBack } from '@/hooks/navigation';
import { useGalleryFilter } from '@/hooks/photos/useGalleryPhotos';
import { usePhotoGear } from '@/hooks/photos/usePhotoGear';
import { useCollection } from '@/hooks/useRecords';
import { t } from '@/i18n';
import { type ImportOutcome, isRetryable } from '@/store/photos/importPhotos';
import { radius, spacing } from '@/theme/metrics';
import type { Session } from '@/types/session';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { StackScreen } from '../ui/Screen';
import { SectionLabel } from '../ui/SectionLabel';
import { GearBanner } from './GearBanner';
import { PhotoSessions } from './PhotoSessions';
import { PhotoThumbnail } from './PhotoThumbnail';

const PREVIEW_COUNT = 4;

interface ImportSummaryProps {
  outcomes: readonly ImportOutcome[];
  session: Session | undefined;
  onRetry(): void;
}

export function ImportSummary({ outcomes, session, onRetry }: ImportSummaryProps) {
  const [, setGalleryFilter] = useGalleryFilter();
  const { byId } = useCollection('photos');
  const photoIds = new Set(outcomes.flatMap((outcome) => ('photoId' in outcome ? [outcome.photoId] : [])));
  const photos = [...photoIds].flatMap((photoId) => byId.get(photoId) ?? []);
  const { suggestions } = usePhotoGear(photos);

  const countOutcomes = (status: ImportOutcome['status']) =>
    outcomes.filter((outcome) => outcome.status === status).length;
  const importedCount = countOutcomes('imported');
  const duplicateCount = countOutcomes('duplicate');
  const cancelledCount = countOutcomes('cancelled');
  const failures = outcomes.filter((outcome) => outcome.status === 'failed');
  const retryCount = outcomes.filter(isRetryable).length;
  const notes = [
    duplicateCount > 0 && t('photo.batch.duplicates', { count: duplicateCount }),
    cancelledCount > 0 && t('photo.batch.cancelled', { count: cancelledCount }),
    session && photos.length > 0 && `${t('photo.session.added', { title: session.title })}.`,
  ].filter(Boolean);

  function openGallery() {
    // A filter left from earlier could hide the new photos.
    setGalleryFilter({});
    router.dismissTo({ pathname: '/journal', params: { section: 'gallery' } });
  }

  const footer = (
    <>
      {retryCount > 0 && (
        <Button variant="secondary" label={t('photo.batch.retry', { count: retryCount })} onPress={onRetry} />
      )}
      {session || photos.length === 0 ? (
        <Button label={t('common.done')} onPress={goBack} />
      ) : (
        <Button label={t('photo.batch.viewGallery')} onPress={openGallery} />
      )}
    </>
  );

  return (
    <StackScreen title={t('photo.batch.title')} dismissal="close" footer={footer}>
      <Card>
        <View style={styles.headline}>
          {importedCount > 0 && <Icon name="checkmark-circle" size={28} color="success" />}
          <AppText variant="heading" role="heading" style={styles.filled}>
            {importedCount > 0
              ? t('photo.batch.imported', { count: importedCount })
              : t('photo.batch.noneImported')}
          </AppText>
        </View>
        {notes.length > 0 && <AppText color="textSecondary">{notes.join(' ')}</AppText>}
        {photos.length > 0 && (
          <View style={styles.previews}>
            {Array.from({ length: PREVIEW_COUNT }, (_, index) => photos[index]).map((photo, index) => (
              <View key={index} style={styles.filled}>
                {photo && <PhotoThumbnail photo={photo} style={styles.preview} />}
              </View>
            ))}
          </View>
        )}
      </Card>
      <GearBanner suggestions={suggestions} />
      {!session && photos.length > 0 && <PhotoSessions photoIds={photos.map(({ id }) => id)} />}
      {failures.length > 0 && (
        <>
          <SectionLabel>{t('photo.batch.failed', { count: failures.length })}</SectionLabel>
          <ListGroup>
            {failures.map(({ image, reason }) => (
              <ListRow
                key={image.uri}
                leading={<Icon name="alert-circle" size={24} color="danger" />}
                title={image.fileName ?? t('photo.unnamedFile')}
                subtitle={t(`photo.batch.failure.${reason}`)}
              />
            ))}
          </ListGroup>
        </>
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  filled: { flex: 1 },
  previews: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.xs },
  preview: { aspectRatio: 1, borderRadius: radius.md },
});

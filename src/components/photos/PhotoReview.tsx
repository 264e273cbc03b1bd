import { StyleSheet } from 'react-native';

import { goBack } from '@/hooks/navigation';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useMediaUri } from '@/hooks/useMediaUri';
import { usePhotoGear } from '@/hooks/photos/usePhotoGear';
import { useIsPro } from '@/hooks/usePro';
import { useReviewedPhoto } from '@/hooks/photos/useReviewedPhoto';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { t } from '@/i18n';
import type { AnalysedPhoto } from '@/store/photos/analysePhoto';
import { appendPhotoToSession } from '@/store/photos/photoLinks';
import { radius } from '@/theme/metrics';
import type { Session } from '@/types/session';

import { useLockSheet } from '../pro/useLockSheet';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { IconButton } from '../ui/IconButton';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { ImageFrame } from '../ui/MediaImage';
import { StackScreen } from '../ui/Screen';
import { GearBanner } from './GearBanner';
import { LightBadge } from './LightBadge';
import { PhotoExposure } from './PhotoExposure';
import { PhotoFields } from './PhotoFields';
import { openAttachToSession, openPhoto } from './photoRoutes';
import { SheetButton } from './SheetButton';

type Destination = 'gallery' | 'session';

interface PhotoReviewProps {
  analysedPhoto: AnalysedPhoto;
  /** The session that the import was opened from. */
  session: Session | undefined;
  onPickAnother(): void;
}

/** Shows one picked photo. Nothing is stored until the user adds it to the gallery or to a session. */
export function PhotoReview({ analysedPhoto, session, onPickAnother }: PhotoReviewProps) {
  const services = useServices();
  const showToast = useToast();
  const isPro = useIsPro();
  const showLockSheet = useLockSheet();
  const { photo, storedPhoto, store, linkGear } = useReviewedPhoto(analysedPhoto);
  const { suggestions, getGearNames } = usePhotoGear([photo]);
  const gearNames = getGearNames(photo);

  const [addPhoto, isAdding] = useAsyncAction(async (destination: Destination) => {
    const { id, uri } = await store();
    if (session) await appendPhotoToSession(services, session.id, id);
    // Without its image the photo stays on screen, where the banner offers a retry.
    if (uri === null) return;

    if (session) {
      showToast({ message: t('photo.session.added', { title: session.title }) });
      goBack();
    } else if (destination === 'session') {
      openAttachToSession([id]);
    } else {
      showToast({ message: t('photo.gallery.added') });
    }
  });
  const storedImageUri = useMediaUri(storedPhoto?.uri);
  const [addImage, isAddingImage] = useAsyncAction(store);
  const retryDestination = session || !isPro ? 'session' : 'gallery';
  const isInGallery = storedPhoto !== undefined && (isPro || !storedPhoto.isSessionOnly);

  const footer = session ? (
    <ButtonRow>
      <SheetButton photo={photo} cameraName={gearNames.body} variant="secondary" />
      <Button label={t('photo.session.add')} isLoading={isAdding} onPress={() => addPhoto('session')} />
    </ButtonRow>
  ) : (
    <ButtonRow>
      {isInGallery ? (
        <Button
          variant="secondary"
          icon="checkmark"
          label={t('photo.gallery.view')}
          onPress={() => openPhoto(photo.id)}
        />
      ) : (
        <Button
          variant="secondary"
          icon={isPro ? undefined : 'lock-closed'}
          label={t('photo.gallery.add')}
          isLoading={isAdding}
          onPress={() => (isPro ? addPhoto('gallery') : showLockSheet('gallery'))}
        />
      )}
      <SheetButton photo={photo} cameraName={gearNames.body} variant="primary" />
    </ButtonRow>
  );

  return (
    <StackScreen
      title={t('photo.title')}
      dismissal="close"
      actions={<IconButton icon="images-outline" label={t('photo.source.another')} onPress={onPickAnother} />}
      footer={footer}
    >
      <ImageFrame uri={analysedPhoto.image.uri} explainsPlaceholder style={styles.preview}>
        <LightBadge ev100={photo.ev100} />
      </ImageFrame>
      {storedPhoto?.uri === null && (
        <Banner
          tone="error"
          title={t('photo.missingImage.title')}
          message={t('photo.missingImage.message')}
          action={{
            label: t('common.retry'),
            isLoading: isAdding,
            onPress: () => addPhoto(retryDestination),
          }}
        />
      )}
      {storedPhoto?.uri && storedImageUri === null && (
        <Banner
          title={t('photo.imageElsewhere.title')}
          message={t('photo.imageElsewhere.message')}
          action={{ label: t('photo.imageElsewhere.add'), isLoading: isAddingImage, onPress: addImage }}
        />
      )}
      <PhotoExposure photo={photo} />
      {analysedPhoto.isTruncated && (
        <Banner tone="warning" title={t('photo.truncatedTitle')} message={t('photo.truncatedMessage')} />
      )}
      <GearBanner suggestions={suggestions} onLinked={linkGear} />
      <PhotoFields photo={photo} gearNames={gearNames} />
      {!session && (
        <ListGroup>
          <ListRow
            icon="book-outline"
            title={t('photo.session.attach')}
            subtitle={t('photo.session.attachDescription')}
            onPress={() => addPhoto('session')}
          />
        </ListGroup>
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({ preview: { aspectRatio: 3 / 2, borderRadius: radius.card } });

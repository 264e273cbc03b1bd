import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN } from '@/constants/layout';
import { goBack } from '@/hooks/navigation';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDeleteWithUndo } from '@/hooks/useDeleteWithUndo';
import { usePhotoGear } from '@/hooks/photos/usePhotoGear';
import { type PhotoListParams, usePhotoPaging } from '@/hooks/photos/usePhotoPaging';
import { useServices } from '@/hooks/useServices';
import { t } from '@/i18n';
import { updateRecord } from '@/store/records/editRecords';
import type { Photo } from '@/types/photo';

import { PhotoSceneCard } from '../scene/PhotoSceneCard';
import { Banner } from '../ui/Banner';
import { IconButton } from '../ui/IconButton';
import { StackScreen } from '../ui/Screen';
import { StarRatingInput } from '../ui/StarRating';
import { GearBanner } from './GearBanner';
import { LinkedGear } from './LinkedGear';
import { PhotoExposure } from './PhotoExposure';
import { PhotoFields } from './PhotoFields';
import { PhotoHero } from './PhotoHero';
import { PhotoSessions } from './PhotoSessions';
import { SheetButton } from './SheetButton';

function showPhoto(id: string | undefined): void {
  if (id !== undefined) router.setParams({ id });
}

export function PhotoDetail({ photo, listParams }: { photo: Photo; listParams: PhotoListParams }) {
  const services = useServices();
  const deleteWithUndo = useDeleteWithUndo();
  const { index, count, previousId, nextId } = usePhotoPaging(photo.id, listParams);
  const { suggestions, getGearNames } = usePhotoGear([photo]);
  const gearNames = getGearNames(photo);

  const [setRating] = useAsyncAction((rating: number | undefined) =>
    updateRecord(services, 'photos', photo.id, { rating }),
  );
  const [deletePhoto] = useAsyncAction(async () => {
    if (!(await deleteWithUndo([{ collection: 'photos', id: photo.id }], t('photo.deleted', { count: 1 }))))
      return;
    const neighbourId = nextId ?? previousId;
    if (neighbourId === undefined) goBack();
    else showPhoto(neighbourId);
  });

  // The rating sits between the arrows, so that a shoot can be rated with one thumb.
  const footer = (
    <View style={styles.ratingBar}>
      {count > 1 && (
        <IconButton
          variant="plain"
          icon="chevron-back"
          label={t('photo.detail.previous')}
          disabled={!previousId}
          onPress={() => showPhoto(previousId)}
        />
      )}
      <StarRatingInput label={t('photo.detail.rating')} rating={photo.rating} onChange={setRating} />
      {count > 1 && (
        <IconButton
          variant="plain"
          icon="chevron-forward"
          label={t('photo.detail.next')}
          disabled={!nextId}
          onPress={() => showPhoto(nextId)}
        />
      )}
    </View>
  );

  return (
    <StackScreen
      title={count > 1 ? t('photo.position', { number: index + 1, total: count }) : t('photo.title')}
      actions={<IconButton icon="trash-outline" label={t('photo.detail.delete')} onPress={deletePhoto} />}
      footer={footer}
    >
      <PhotoHero
        photo={photo}
        onSwipe={(direction) => showPhoto(direction === 'next' ? nextId : previousId)}
      />
      {photo.uri === null && photo.fingerprint !== undefined && (
        <Banner
          tone="warning"
          title={t('photo.missingImage.title')}
          message={t('photo.missingImage.storedMessage')}
          action={{ label: t('photo.missingImage.importAgain'), onPress: () => router.push('/import') }}
        />
      )}
      <PhotoExposure photo={photo} />
      <GearBanner suggestions={suggestions} />
      <PhotoSceneCard photo={photo} />
      <PhotoFields photo={photo} gearNames={gearNames} />
      <SheetButton photo={photo} cameraName={gearNames.body} variant="secondary" />
      <LinkedGear photo={photo} />
      <PhotoSessions photoIds={[photo.id]} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  // Seven 44-point targets are wider than a 320-point screen minus its margins.
  ratingBar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    marginHorizontal: -SCREEN_MARGIN,
  },
});

import { type SceneFields, useScenePhoto } from '@/hooks/scene/useScenePhoto';
import { t } from '@/i18n';
import type { AnalysedPhoto } from '@/store/photos/analysePhoto';

import { openPhoto } from '../photos/photoRoutes';
import { Button } from '../ui/Button';

interface SceneGalleryButtonProps {
  photo: AnalysedPhoto;
  sceneFields: SceneFields;
}

export function SceneGalleryButton({ photo, sceneFields }: SceneGalleryButtonProps) {
  const { galleryPhoto, hasChanges, savePhoto, isSaving } = useScenePhoto(photo, sceneFields);
  if (galleryPhoto && !hasChanges) {
    return (
      <Button
        variant="secondary"
        label={t('photo.gallery.view')}
        onPress={() => openPhoto(galleryPhoto.id)}
      />
    );
  }
  return (
    <Button
      variant="secondary"
      label={t(galleryPhoto ? 'scene.gallery.update' : 'photo.gallery.add')}
      isLoading={isSaving}
      onPress={savePhoto}
    />
  );
}

import { getChangedFields } from '@/domain/records/getChangedFields';
import type { SceneLabel } from '@/domain/scene/sceneLabels';
import { t } from '@/i18n';
import type { AnalysedPhoto } from '@/store/photos/analysePhoto';
import { updateRecord } from '@/store/records/editRecords';
import type { Photo } from '@/types/photo';

import { useReviewedPhoto } from '../photos/useReviewedPhoto';
import { useAsyncAction } from '../useAsyncAction';
import { useServices } from '../useServices';
import { useToast } from '../useToast';

export interface SceneFields {
  /** Undefined while the subject is undecided. */
  sceneLabel: SceneLabel | undefined;
  /** Undefined unless `sceneLabel` was detected. */
  sceneConfidence: number | undefined;
  narrative: string;
}

/** Stores `analysedPhoto` with `sceneFields`. When the same file is already stored, its record is updated. */
export function useScenePhoto(analysedPhoto: AnalysedPhoto, sceneFields: SceneFields) {
  const services = useServices();
  const showToast = useToast();
  const { storedPhoto, store } = useReviewedPhoto(analysedPhoto);
  const galleryPhoto = storedPhoto?.uri ? storedPhoto : undefined;

  const [savePhoto, isSaving] = useAsyncAction(async () => {
    const { id, uri } = await store();
    await updateRecord(services, 'photos', id, sceneFields);
    if (uri === null) showToast({ message: t('scene.gallery.imageNotSaved'), tone: 'error' });
    else showToast({ message: t(galleryPhoto ? 'scene.gallery.updated' : 'photo.gallery.added') });
  });

  return {
    /** Undefined until both the record and its image are stored. */
    galleryPhoto,
    hasChanges: Object.keys(getChangedFields<Partial<Photo>>(storedPhoto ?? {}, sceneFields)).length > 0,
    savePhoto,
    isSaving,
  };
}

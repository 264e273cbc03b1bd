import { router } from 'expo-router';

import { createSheetFromPhoto } from '@/domain/photos/createSheetFromPhoto';
import { formatTakenDate } from '@/domain/photos/formatPhoto';
import { t } from '@/i18n';
import { addRecord } from '@/store/records/editRecords';
import type { PhotoDraft } from '@/types/photo';

import { useAsyncAction } from '../useAsyncAction';
import { useRecordState } from '../useRecords';
import { useServices } from '../useServices';

function createSheetName(photo: PhotoDraft, cameraName: string | null): string {
  const parts = [cameraName, photo.takenAt && formatTakenDate(photo.takenAt)].filter(Boolean);
  return parts.join(' · ') || t('photo.sheet.defaultName');
}

/** `openSheet` opens the sheet that was made from `photo`, and creates it first if there is none. */
export function usePhotoSheet(photo: PhotoDraft, cameraName: string | null) {
  const services = useServices();
  const existingSheet = useRecordState('sheets', ({ sheets }) =>
    sheets.items.find(({ sourcePhotoId }) => sourcePhotoId === photo.id),
  );
  const [openSheet, isCreating] = useAsyncAction(async () => {
    const sheet =
      existingSheet ??
      (await addRecord(services, 'sheets', createSheetFromPhoto(photo, createSheetName(photo, cameraName))));
    router.push({ pathname: '/sheets/[id]', params: { id: sheet.id } });
  });
  return { hasSheet: existingSheet !== undefined, openSheet, isCreating };
}

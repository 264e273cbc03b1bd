import { t } from '@/i18n';
import {
  attachImages,
  detachImage,
  discardAttachment,
  getPendingAttachmentStore,
  type AttachmentField,
  type PickedAttachment,
} from '@/store/gearAttachments';
import { runRecoverablePick } from '@/store/photos/pendingPickStore';

import { useUndoableDeletion } from '../useDeleteWithUndo';
import { useDialogs } from '../useDialogs';
import { useAppStore, useServices } from '../useServices';
import { useErrorToast, useToast } from '../useToast';

/**
 * Returns a function that asks for the camera or the library, and resolves to the picked images. With the
 * `gearId` of a saved item, a pick that outlives the Android activity is attached to that item.
 */
export function useAttachmentPicker(
  gearId?: string,
): (field: AttachmentField) => Promise<PickedAttachment[]> {
  const services = useServices();
  const { imageSource, systemSettings } = services;
  const dialogs = useDialogs();
  const showToast = useToast();
  const showError = useErrorToast();

  async function capturePhoto() {
    const result = await imageSource.capturePhoto();
    if (result.status === 'refused') {
      const action = { label: t('common.openSettings'), onPress: () => void systemSettings.open() };
      showToast({ message: t('gear.attachments.cameraRefused'), action });
    }
    return result.status === 'captured' ? [result.image] : [];
  }

  return async (field) => {
    const source = await dialogs.choose({
      title: t(`gear.attachments.${field}.add`),
      choices: [
        { value: 'camera', label: t('gear.attachments.camera'), icon: 'camera-outline' },
        { value: 'library', label: t('gear.attachments.library'), icon: 'images-outline' },
      ],
    });
    if (!source) return [];
    const openPicker =
      source === 'camera' ? capturePhoto : () => imageSource.pickFromLibrary({ allowsMultiple: true });
    try {
      const images = await (gearId === undefined
        ? openPicker()
        : runRecoverablePick(
            services,
            { pathname: '/gear/[id]', params: { id: gearId, field } },
            openPicker,
          ));
      return images.map(({ uri }) => ({ field, uri }));
    } catch (error) {
      showError(error, t('gear.attachments.pickFailed'));
      return [];
    }
  };
}

/** The images of a saved item that are being stored or have failed, and the actions on its images. */
export function useGearAttachments(gearId: string) {
  const services = useServices();
  const pickAttachments = useAttachmentPicker(gearId);
  const runDeletion = useUndoableDeletion();
  const pending = useAppStore(getPendingAttachmentStore, (state) => state.pending).filter(
    (attachment) => attachment.gearId === gearId,
  );
  const failed = pending.filter(({ hasFailed }) => hasFailed);
  return {
    pending,
    failedCount: failed.length,
    add: async (field: AttachmentField) => attachImages(services, gearId, await pickAttachments(field)),
    retry: () => attachImages(services, gearId, failed),
    discard: (attachment: PickedAttachment) => discardAttachment(services, gearId, attachment),
    remove: (field: AttachmentField, key: string) =>
      runDeletion(() => detachImage(services, gearId, field, key), t(`gear.attachments.${field}.removed`)),
  };
}

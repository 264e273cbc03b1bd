import { hasCameraSettings } from '@/domain/photos/createSheetFromPhoto';
import { usePhotoSheet } from '@/hooks/photos/usePhotoSheet';
import { t } from '@/i18n';
import type { PhotoDraft } from '@/types/photo';

import { Button, type ButtonVariant } from '../ui/Button';

interface SheetButtonProps {
  photo: PhotoDraft;
  cameraName: string | null;
  variant: ButtonVariant;
}

export function SheetButton({ photo, cameraName, variant }: SheetButtonProps) {
  const { hasSheet, openSheet, isCreating } = usePhotoSheet(photo, cameraName);
  return (
    <Button
      variant={variant}
      label={t(hasSheet ? 'photo.sheet.view' : 'photo.sheet.create')}
      disabled={!hasCameraSettings(photo)}
      isLoading={isCreating}
      onPress={openSheet}
    />
  );
}

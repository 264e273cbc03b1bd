import { useKeepAwake } from 'expo-keep-awake';

import { t } from '@/i18n';
import type { PickedImage } from '@/services/ImageSource';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ProgressBar } from '../ui/ProgressBar';
import { StackScreen } from '../ui/Screen';

interface ImportProgressProps {
  images: readonly PickedImage[];
  completedCount: number;
  isCancelling: boolean;
  onCancel(): void;
}

export function ImportProgress({ images, completedCount, isCancelling, onCancel }: ImportProgressProps) {
  // A locked phone suspends the import.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const currentIndex = Math.min(completedCount, images.length - 1);
  return (
    <StackScreen
      title={t('photo.batch.title')}
      dismissal="close"
      footer={
        <Button
          variant="secondary"
          label={t(isCancelling ? 'photo.batch.cancelling' : 'common.cancel')}
          isLoading={isCancelling}
          onPress={onCancel}
        />
      }
    >
      <EmptyState
        icon="images-outline"
        title={t('photo.batch.progress', { number: currentIndex + 1, total: images.length })}
        message={t('photo.batch.progressHint')}
      >
        <ProgressBar fraction={completedCount / images.length} label={t('photo.batch.progressLabel')} />
        <AppText variant="secondary" align="center" numberOfLines={1} ellipsizeMode="middle">
          {images[currentIndex]?.fileName ?? t('photo.unnamedFile')}
        </AppText>
      </EmptyState>
    </StackScreen>
  );
}

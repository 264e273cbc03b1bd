import { useAsyncAction } from '@/hooks/useAsyncAction';
import type { SceneSession } from '@/hooks/scene/useSceneAnalysis';
import { useServices } from '@/hooks/useServices';
import { t } from '@/i18n';
import type { SceneFailureReason } from '@/store/scene/analyzeScenePhoto';

import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { StackScreen } from '../ui/Screen';
import { SceneFeatureList } from './SceneFeatureList';

function SourceButtons({ session: { isCameraRefused, busySource, pick } }: { session: SceneSession }) {
  return (
    <>
      {!isCameraRefused && (
        <Button
          icon="camera-outline"
          label={t('scene.source.camera')}
          isLoading={busySource === 'camera'}
          disabled={busySource === 'library'}
          onPress={() => pick('camera')}
        />
      )}
      <Button
        variant={isCameraRefused ? 'primary' : 'secondary'}
        icon="images-outline"
        label={t('photo.source.library')}
        isLoading={busySource === 'library'}
        disabled={busySource === 'camera'}
        onPress={() => pick('library')}
      />
    </>
  );
}

function CameraRefusedBanner({ session: { cameraPermission, pick } }: { session: SceneSession }) {
  const { systemSettings } = useServices();
  const [openSettings] = useAsyncAction(() => systemSettings.open(), 'scene.errors.settings');
  const action =
    cameraPermission === 'blocked'
      ? { label: t('common.openSettings'), onPress: openSettings }
      : { label: t('scene.camera.allow'), onPress: () => pick('camera') };
  return (
    <Banner
      icon="camera-outline"
      title={t('scene.camera.refusedTitle')}
      message={t('scene.camera.refusedMessage')}
      action={{ ...action, variant: 'tinted' }}
    />
  );
}

/** The choice of a source, at first and after a file that could not be analysed. */
export function SceneStart({
  session,
  failureReason,
}: {
  session: SceneSession;
  failureReason?: SceneFailureReason;
}) {
  return (
    <StackScreen title={t('scene.title')} dismissal="close" footer={<SourceButtons session={session} />}>
      {session.isCameraRefused && <CameraRefusedBanner session={session} />}
      {failureReason ? (
        <EmptyState
          icon="alert"
          title={t('photo.unreadableTitle')}
          message={t(
            failureReason === 'undecodable'
              ? 'scene.errors.undecodable'
              : `photo.unreadable.${failureReason}`,
          )}
        />
      ) : (
        <EmptyState
          icon="scan-outline"
          isCompact
          title={t('scene.start.title')}
          message={t('scene.start.message')}
        >
          <SceneFeatureList />
        </EmptyState>
      )}
    </StackScreen>
  );
}

import { openProScreen } from '@/hooks/navigation';
import type { PhotoSource } from '@/hooks/photos/usePhotoImport';
import { useIsPro } from '@/hooks/usePro';
import { t } from '@/i18n';
import type { Session } from '@/types/session';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { StackScreen } from '../ui/Screen';
import { PhotoSourceButtons } from './PhotoSourceButtons';

interface ImportStartProps {
  session: Session | undefined;
  isBusy: boolean;
  onPick(source: PhotoSource): void;
}

export function ImportStart({ session, isBusy, onPick }: ImportStartProps) {
  const isPro = useIsPro();
  return (
    <StackScreen
      title={t(session ? 'photo.source.sessionTitle' : 'photo.source.title')}
      dismissal="close"
      footer={<PhotoSourceButtons isBusy={isBusy} onPick={onPick} />}
    >
      <EmptyState
        icon="image-outline"
        title={
          session ? t('photo.source.sessionHeading', { title: session.title }) : t('photo.source.heading')
        }
        message={t(session ? 'photo.source.sessionMessage' : 'photo.source.message')}
      >
        <AppText variant="secondary" align="center">
          {isPro ? `${t('photo.source.formats')}\n${t('photo.source.multiple')}` : t('photo.source.formats')}
        </AppText>
        {!isPro && (
          <Button
            variant="plain"
            size="small"
            icon="lock-closed"
            label={t('photo.source.multipleLocked')}
            onPress={() => openProScreen('gallery')}
          />
        )}
      </EmptyState>
    </StackScreen>
  );
}

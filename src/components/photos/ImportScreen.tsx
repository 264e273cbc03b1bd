import { useDialogs } from '@/hooks/useDialogs';
import { type PhotoSource, usePhotoImport } from '@/hooks/photos/usePhotoImport';
import { t } from '@/i18n';
import type { Session } from '@/types/session';

import { AppText } from '../ui/AppText';
import { EmptyState } from '../ui/EmptyState';
import { StackScreen } from '../ui/Screen';
import { ImportProgress } from './ImportProgress';
import { ImportStart } from './ImportStart';
import { ImportSummary } from './ImportSummary';
import { PhotoReview } from './PhotoReview';
import { PhotoSourceButtons } from './PhotoSourceButtons';

/** With `session`, the stored photos are appended to that session. */
export function ImportScreen({ session }: { session?: Session }) {
  const dialogs = useDialogs();
  const { state, isBusy, pick, retry, cancel } = usePhotoImport(session?.id);

  async function pickAnother() {
    const source = await dialogs.choose<PhotoSource>({
      title: t('photo.source.another'),
      choices: [
        { value: 'library', icon: 'images-outline', label: t('photo.source.library') },
        {
          value: 'files',
          icon: 'folder-open-outline',
          label: t('photo.source.files'),
          description: t('photo.source.filesDescription'),
        },
      ],
    });
    if (source) await pick(source);
  }

  switch (state.status) {
    case 'importing':
      return <ImportProgress {...state} onCancel={cancel} />;
    case 'finished':
      return <ImportSummary outcomes={state.outcomes} session={session} onRetry={retry} />;
    case 'analysed':
      return (
        <PhotoReview
          key={state.photo.draft.id}
          analysedPhoto={state.photo}
          session={session}
          onPickAnother={pickAnother}
        />
      );
    case 'failed':
      return (
        <StackScreen
          title={t('photo.source.title')}
          dismissal="close"
          footer={<PhotoSourceButtons isBusy={isBusy} onPick={pick} />}
        >
          <EmptyState
            icon="alert"
            title={t('photo.unreadableTitle')}
            message={t(`photo.unreadable.${state.reason}`)}
          >
            <AppText variant="secondaryStrong" align="center">
              {state.image.fileName}
            </AppText>
          </EmptyState>
        </StackScreen>
      );
    case 'idle':
      return <ImportStart session={session} isBusy={isBusy} onPick={pick} />;
  }
}

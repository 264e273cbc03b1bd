import { goBack, openProScreen } from '@/hooks/navigation';
import { useRestorePurchase } from '@/hooks/usePurchase';
import { useRestore } from '@/hooks/dataTransfer/useRestore';
import { useStopPrompt } from '@/hooks/dataTransfer/useStopPrompt';
import { t } from '@/i18n';

import { Banner } from '../ui/Banner';
import { Button, type ButtonVariant } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { StackScreen } from '../ui/Screen';
import { BackupFileCard } from './BackupFileCard';
import { ProgressScreen } from './ProgressScreen';
import { hasChanges, RestoreChanges } from './RestoreChanges';

const RESTORE_ICON = 'download-outline';

export function RestoreScreen() {
  const title = t('dataTransfer.restore.title');
  const { state, percentage, fileName, isChoosing, chooseFile, applyBackup, cancelStep } = useRestore();
  const [restorePurchase, isRestoringPurchase] = useRestorePurchase();
  useStopPrompt(state.status === 'restoring');

  function renderChooseButton(variant: ButtonVariant) {
    const label = t(
      state.status === 'idle' ? 'dataTransfer.restore.choose' : 'dataTransfer.restore.chooseAnother',
    );
    return <Button variant={variant} label={label} isLoading={isChoosing} onPress={chooseFile} />;
  }

  switch (state.status) {
    case 'idle':
      return (
        <StackScreen title={title} footer={renderChooseButton('primary')}>
          <EmptyState
            icon={RESTORE_ICON}
            title={t('dataTransfer.restore.startTitle')}
            message={t('dataTransfer.restore.startMessage')}
          />
        </StackScreen>
      );
    case 'checking':
    case 'restoring': {
      const heading = t(`dataTransfer.restore.${state.status}`);
      return (
        <ProgressScreen
          title={title}
          icon={RESTORE_ICON}
          heading={heading}
          percentage={percentage}
          onCancel={cancelStep}
        />
      );
    }
    case 'refused':
      return (
        <StackScreen title={title} footer={renderChooseButton('primary')}>
          <EmptyState
            icon="alert"
            title={t('dataTransfer.restore.refusedTitle')}
            message={t('dataTransfer.restore.nothingChanged')}
          >
            <Banner tone="error" title={fileName} message={state.cause} />
          </EmptyState>
        </StackScreen>
      );
    case 'overLimit':
      return (
        <StackScreen title={title} footer={renderChooseButton('plain')}>
          <EmptyState
            icon="lock-closed"
            title={t('dataTransfer.restore.overLimitTitle')}
            message={t('dataTransfer.restore.overLimitMessage')}
          >
            <Button label={t('pro.seePro')} onPress={() => openProScreen(state.limitKind)} />
            <Button
              variant="secondary"
              label={t('settings.purchase.restore')}
              isLoading={isRestoringPurchase}
              onPress={restorePurchase}
            />
          </EmptyState>
        </StackScreen>
      );
    case 'preview': {
      const canRestore = hasChanges(state.summary);
      const footer = (
        <>
          {canRestore && (
            <Button label={t('dataTransfer.restore.confirm')} onPress={() => applyBackup(state.backup)} />
          )}
          {renderChooseButton(canRestore ? 'plain' : 'secondary')}
        </>
      );
      return (
        <StackScreen title={title} footer={footer}>
          <BackupFileCard fileName={fileName} exportedAt={state.backup.exportedAt} />
          <RestoreChanges heading={t('dataTransfer.restore.previewHeading')} summary={state.summary} />
          {!canRestore && (
            <EmptyState
              icon="checkmark"
              title={t('dataTransfer.restore.upToDateTitle')}
              message={t('dataTransfer.restore.upToDateMessage')}
            />
          )}
        </StackScreen>
      );
    }
    case 'interrupted':
      return (
        <StackScreen
          title={title}
          footer={
            <Button label={t('dataTransfer.restore.resume')} onPress={() => applyBackup(state.backup)} />
          }
        >
          <EmptyState
            icon="pause"
            title={t('dataTransfer.restore.interruptedTitle')}
            message={t('dataTransfer.restore.interruptedMessage')}
          >
            {state.cause !== null && <Banner tone="error" message={state.cause} />}
          </EmptyState>
        </StackScreen>
      );
    case 'restored':
      return (
        <StackScreen title={title} footer={<Button label={t('common.done')} onPress={goBack} />}>
          <EmptyState isCompact icon="checkmark" title={t('dataTransfer.restore.doneTitle')}>
            <RestoreChanges heading={t('dataTransfer.restore.resultHeading')} summary={state.summary} />
          </EmptyState>
        </StackScreen>
      );
  }
}

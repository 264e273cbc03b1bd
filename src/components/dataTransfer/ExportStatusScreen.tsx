import { formatByteCount } from '@/domain/backup/formatByteCount';
import type { ExportState } from '@/hooks/dataTransfer/useExport';
import { t } from '@/i18n';
import type { ExportFile } from '@/services/Documents';
import type { ExportResult } from '@/store/dataTransfer/exportFiles';

import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { EmptyState } from '../ui/EmptyState';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { ProgressBar } from '../ui/ProgressBar';
import { StackScreen } from '../ui/Screen';
import { FORMAT_ICONS } from './formatIcons';
import { ProgressScreen } from './ProgressScreen';

interface ExportStatusScreenProps {
  title: string;
  state: ExportState;
  percentage: number;
  onShare(file: ExportFile): void;
  onDismiss(): void;
}

function ReadyFile({ file, missingImageCount, unreadableCount }: ExportResult) {
  const heading = t(`dataTransfer.export.ready.${file.format}`);
  return (
    <EmptyState isCompact icon="checkmark" title={heading} message={t('dataTransfer.export.readyMessage')}>
      <ListGroup>
        <ListRow
          icon={FORMAT_ICONS[file.format]}
          title={file.name}
          subtitle={formatByteCount(file.byteLength)}
        >
          <ProgressBar fraction={1} label={heading} />
        </ListRow>
      </ListGroup>
      {missingImageCount > 0 && (
        <Banner
          tone="warning"
          message={t('dataTransfer.export.missingImages', { count: missingImageCount })}
        />
      )}
      {unreadableCount > 0 && (
        <Banner tone="warning" message={t('dataTransfer.export.unreadable', { count: unreadableCount })} />
      )}
    </EmptyState>
  );
}

/** Replaces the screen that started an export, until the user dismisses it. */
export function ExportStatusScreen({
  title,
  state,
  percentage,
  onShare,
  onDismiss,
}: ExportStatusScreenProps) {
  if (state.status === 'running') {
    return (
      <ProgressScreen
        title={title}
        icon={FORMAT_ICONS[state.format]}
        heading={t(`dataTransfer.export.running.${state.format}`)}
        percentage={percentage}
        onCancel={onDismiss}
      />
    );
  }

  if (state.status === 'failed') {
    const footer = (
      <ButtonRow>
        <Button variant="secondary" label={t('common.cancel')} onPress={onDismiss} />
        <Button label={t('common.retry')} onPress={state.retry} />
      </ButtonRow>
    );
    return (
      <StackScreen title={title} footer={footer}>
        <EmptyState icon="alert" title={t('dataTransfer.export.failedTitle')} message={state.message} />
      </StackScreen>
    );
  }

  const footer = (
    <ButtonRow>
      <Button variant="secondary" label={t('common.done')} onPress={onDismiss} />
      <Button
        icon="share-outline"
        label={t('dataTransfer.export.share')}
        onPress={() => onShare(state.result.file)}
      />
    </ButtonRow>
  );
  return (
    <StackScreen title={title} footer={footer}>
      <ReadyFile {...state.result} />
    </StackScreen>
  );
}

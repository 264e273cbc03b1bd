import { useState } from 'react';

import type { ExportFormat } from '@/domain/backup/files';
import type { ReportProgress } from '@/domain/backup/progress';
import { t } from '@/i18n';
import type { ExportFile } from '@/services/Documents';
import type { Services } from '@/services/Services';
import { getBackupHistoryStore } from '@/store/dataTransfer/backupHistoryStore';
import type { ExportResult } from '@/store/dataTransfer/exportFiles';

import { useAsyncAction } from '../useAsyncAction';
import { useServices } from '../useServices';
import { useProgressTask } from './useProgressTask';

type CreateFile = (services: Services, reportProgress: ReportProgress) => Promise<ExportResult>;

export type ExportState =
  | { status: 'running'; format: ExportFormat }
  | { status: 'ready'; result: ExportResult }
  | { status: 'failed'; message: string; retry(): void };

/** Creates an export file and opens the share sheet. `state` is null while no export is shown. */
export function useExport() {
  const services = useServices();
  const { percentage, runTask, cancelTask } = useProgressTask();
  const [state, setState] = useState<ExportState | null>(null);

  const [shareFile] = useAsyncAction(async (file: ExportFile) => {
    await services.documents.shareFile(file);
    if (file.format !== 'zip') return;
    // The backup itself succeeded, so a failure to store its date is only logged.
    const { update } = getBackupHistoryStore(services).getState();
    await update({ lastBackupAt: services.clock.now() }).catch(services.logError);
  }, 'dataTransfer.export.shareFailed');

  async function startExport(format: ExportFormat, createFile: CreateFile): Promise<void> {
    setState({ status: 'running', format });
    const outcome = await runTask((reportProgress) => createFile(services, reportProgress));
    if (outcome.status === 'failed') {
      const message = outcome.cause ?? t('dataTransfer.export.failedMessage');
      setState({ status: 'failed', message, retry: () => void startExport(format, createFile) });
    } else if (outcome.status === 'completed') {
      setState({ status: 'ready', result: outcome.result });
      services.haptics.playSuccess();
      await shareFile(outcome.result.file);
    }
  }

  function dismissExport() {
    cancelTask();
    setState(null);
  }

  return { state, percentage, startExport, shareFile, dismissExport };
}

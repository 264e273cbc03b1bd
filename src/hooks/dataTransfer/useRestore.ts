import { useEffect, useEffectEvent, useState } from 'react';

import { readBackupFile, type ValidatedBackup } from '@/domain/backup/readBackupFile';
import type { LimitKind } from '@/domain/records/freeLimits';
import { t } from '@/i18n';
import type { PickedFile } from '@/services/Documents';
import { previewRestore, restoreBackup, type RestoreSummary } from '@/store/dataTransfer/restoreBackup';
import { getEntitlementStore } from '@/store/entitlementStore';

import { openProScreen } from '../navigation';
import { useAsyncAction } from '../useAsyncAction';
import { useServices } from '../useServices';
import { useProgressTask } from './useProgressTask';

type RestoreState =
  | { status: 'idle' }
  | { status: 'checking' }
  | { status: 'refused'; cause: string }
  | { status: 'overLimit'; backup: ValidatedBackup; limitKind: LimitKind }
  | { status: 'preview' | 'restored'; backup: ValidatedBackup; summary: RestoreSummary }
  | { status: 'restoring'; backup: ValidatedBackup }
  /** `cause` is null after a cancellation. */
  | { status: 'interrupted'; backup: ValidatedBackup; cause: string | null };

const VALIDATION_END = 0.9;

/** The steps of a restore: pick a file, validate it, preview the changes, apply them. */
export function useRestore() {
  const services = useServices();
  const { percentage, runTask, cancelTask } = useProgressTask();
  const [file, setFile] = useState<PickedFile | null>(null);
  const [state, setState] = useState<RestoreState>({ status: 'idle' });

  // The picker's copy is as large as the backup.
  useEffect(() => {
    if (file) return () => void services.documents.removeTemporaryFile(file.uri).catch(services.logError);
  }, [file, services]);

  function showRefusal(cause: string | null) {
    setState({ status: 'refused', cause: cause ?? t('dataTransfer.restore.readFailed') });
  }

  function showLimit(backup: ValidatedBackup, limitKind: LimitKind) {
    setState({ status: 'overLimit', backup, limitKind });
    openProScreen(limitKind);
  }

  async function showPreview(backup: ValidatedBackup) {
    setState({ status: 'checking' });
    const outcome = await runTask((report) => previewRestore(services, backup, report), {
      start: VALIDATION_END,
    });
    if (outcome.status === 'completed') setState({ status: 'preview', backup, summary: outcome.result });
    else if (outcome.status === 'overLimit') showLimit(backup, outcome.error.limitKind);
    else if (outcome.status === 'failed') showRefusal(outcome.cause);
  }

  async function checkFile(pickedFile: PickedFile) {
    setFile(pickedFile);
    setState({ status: 'checking' });
    const outcome = await runTask((report) => readBackupFile(pickedFile, report), { end: VALIDATION_END });
    if (outcome.status === 'completed') await showPreview(outcome.result);
    else if (outcome.status === 'failed') showRefusal(outcome.cause);
  }

  const [chooseFile, isChoosing] = useAsyncAction(async () => {
    const pickedFile = await services.documents.pickFile();
    if (pickedFile) await checkFile(pickedFile);
  }, 'dataTransfer.restore.pickFailed');

  async function applyBackup(backup: ValidatedBackup) {
    setState({ status: 'restoring', backup });
    const outcome = await runTask((report) => restoreBackup(services, backup, report));
    if (outcome.status === 'completed') {
      setState({ status: 'restored', backup, summary: outcome.result });
      services.haptics.playSuccess();
    } else if (outcome.status === 'overLimit') {
      showLimit(backup, outcome.error.limitKind);
    } else if (outcome.status === 'failed') {
      setState({
        status: 'interrupted',
        backup,
        cause: outcome.cause ?? t('dataTransfer.restore.writeFailed'),
      });
    }
  }

  function cancelStep() {
    cancelTask();
    setState(
      state.status === 'restoring'
        ? { status: 'interrupted', backup: state.backup, cause: null }
        : { status: 'idle' },
    );
  }

  const resumeAfterPurchase = useEffectEvent(() => {
    if (state.status === 'overLimit') void showPreview(state.backup);
  });
  useEffect(
    () => getEntitlementStore(services).subscribe(({ value }) => value.pro && resumeAfterPurchase()),
    [services],
  );

  return { state, percentage, fileName: file?.name ?? '', isChoosing, chooseFile, applyBackup, cancelStep };
}

import { useCallback } from 'react';

import { t } from '@/i18n';
import { deleteRecords, type Deletion } from '@/store/records/deleteRecords';
import type { RecordReference } from '@/types/collections';

import { useServices } from './useServices';
import { useErrorToast, useToast } from './useToast';

/** Returns a function that runs `performDeletion`, offers Undo with `message`, and resolves to its success. */
export function useUndoableDeletion(): (
  performDeletion: () => Promise<Deletion>,
  message: string,
) => Promise<boolean> {
  const { logError } = useServices();
  const showToast = useToast();
  const showError = useErrorToast();

  return useCallback(
    async (performDeletion, message) => {
      function undo(deletion: Deletion) {
        deletion
          .undo()
          .catch((error: unknown) => showError(error, t('common.errors.undo'), () => undo(deletion)));
      }

      try {
        const deletion = await performDeletion();
        showToast({
          message,
          action: { label: t('common.undo'), onPress: () => undo(deletion) },
          onExpire: () => void deletion.finalize().catch(logError),
        });
        return true;
      } catch (error) {
        showError(error, t('common.errors.delete'));
        return false;
      }
    },
    [logError, showError, showToast],
  );
}

/** Returns a function that deletes records, offers Undo with `message`, and resolves to its success. */
export function useDeleteWithUndo(): (
  references: readonly RecordReference[],
  message: string,
) => Promise<boolean> {
  const services = useServices();
  const runDeletion = useUndoableDeletion();
  return useCallback(
    (references, message) => runDeletion(() => deleteRecords(services, references), message),
    [runDeletion, services],
  );
}

import { router } from 'expo-router';
import { useCallback } from 'react';

import { t } from '@/i18n';
import type { RecordReference } from '@/types/collections';
import type { SettingsSheet } from '@/types/sheet';

import { useAsyncAction } from '../useAsyncAction';
import { useDeleteWithUndo } from '../useDeleteWithUndo';
import { useServices } from '../useServices';

export function openSheet(id: string): void {
  router.navigate({ pathname: '/sheets/[id]', params: { id } });
}

/** Without `id`, opens a blank sheet. */
export function openSheetEditor(id?: string): void {
  router.navigate({ pathname: '/sheets/edit', params: { id } });
}

export function openAttachToSession(sheetId: string): void {
  router.navigate({ pathname: '/sessions/attach', params: { sheetId } });
}

/** Returns a function that deletes a sheet and its request, offers Undo, and resolves to its success. */
export function useDeleteSheet(): (sheet: SettingsSheet) => Promise<boolean> {
  const deleteWithUndo = useDeleteWithUndo();
  return useCallback(
    ({ id, requestId }) => {
      const references: RecordReference[] = [{ collection: 'sheets', id }];
      if (requestId) references.push({ collection: 'requests', id: requestId });
      return deleteWithUndo(references, t('sheets.deleted'));
    },
    [deleteWithUndo],
  );
}

export function useShareText(): (text: string) => Promise<void> {
  const { textSharing } = useServices();
  const [shareText] = useAsyncAction((text: string) => textSharing.share(text), 'sheets.shareFailed');
  return shareText;
}

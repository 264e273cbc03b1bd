import { useCallback, useMemo } from 'react';

import { createSessionIndex, type SessionEntry } from '@/domain/journal/sessionIndex';
import { resolveIds } from '@/domain/journal/sessionLinks';
import { getLocalDate } from '@/domain/time/timeZone';
import { t } from '@/i18n';
import type { SessionEditorParams } from '@/store/sessionDraftStore';
import type { CollectionName, RecordOf } from '@/types/collections';

import { useCurrentTime } from '../useCurrentTime';
import { useDeleteWithUndo } from '../useDeleteWithUndo';
import { useCollection, useRecord } from '../useRecords';
import { useServices } from '../useServices';

/** Returns every session, newest first. */
export function useSessionIndex(): SessionEntry[] {
  const { items } = useCollection('sessions');
  return useMemo(() => createSessionIndex(items), [items]);
}

/** Returns the records that `ids` name, without the deleted ones. */
export function useLinkedRecords<C extends CollectionName>(
  collection: C,
  ids: readonly string[],
): RecordOf<C>[] {
  const byId: ReadonlyMap<string, RecordOf<C>> = useCollection(collection).byId;
  return useMemo(() => resolveIds(ids, byId), [byId, ids]);
}

/** Returns the sheet and the photos that the route parameters name. */
export function useLinkSources({ sheetId, photoIds }: SessionEditorParams) {
  const sheet = useRecord('sheets', sheetId);
  const ids = useMemo(() => photoIds?.split(',') ?? [], [photoIds]);
  return { sheet, photos: useLinkedRecords('photos', ids) };
}

/** Returns the phone's date. */
export function useToday(): string {
  return getLocalDate(useCurrentTime(), useServices().clock.getTimeZone());
}

/** Returns a function that deletes a session, but none of its linked records, and offers Undo. */
export function useDeleteSession(): (id: string) => Promise<boolean> {
  const deleteWithUndo = useDeleteWithUndo();
  return useCallback(
    (id) => deleteWithUndo([{ collection: 'sessions', id }], t('journal.deleted')),
    [deleteWithUndo],
  );
}

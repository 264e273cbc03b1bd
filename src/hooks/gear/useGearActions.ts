import { router } from 'expo-router';
import { useCallback } from 'react';

import { formatMoney } from '@/domain/gear/formatMoney';
import { t } from '@/i18n';
import { deleteRecords } from '@/store/records/deleteRecords';
import { loadRecords } from '@/store/records/editRecords';
import type { RecordReference } from '@/types/collections';
import type { GearItem, GearKind } from '@/types/gear';

import { useUndoableDeletion } from '../useDeleteWithUndo';
import { useServices } from '../useServices';

export function openGearCatalog(kind?: GearKind): void {
  router.navigate({ pathname: '/gear/add', params: { kind } });
}

export function openGearEditor(id: string): void {
  router.navigate({ pathname: '/gear/edit', params: { id } });
}

/** Returns a function that deletes an item with its maintenance log, and offers Undo. */
export function useDeleteGear(): (item: GearItem) => Promise<boolean> {
  const services = useServices();
  const runDeletion = useUndoableDeletion();
  return useCallback(
    ({ id, model }) =>
      runDeletion(
        async () => {
          const events = (await loadRecords(services, 'maintenance')).filter(({ gearId }) => gearId === id);
          const eventReferences = events.map((event): RecordReference => ({
            collection: 'maintenance',
            id: event.id,
          }));
          return deleteRecords(services, [{ collection: 'gear', id }, ...eventReferences]);
        },
        t('gear.deleted', { name: model }),
      ),
    [runDeletion, services],
  );
}

export function useMoneyFormat(): (amount: number, currency: string) => string {
  const { languageTag } = useServices().locale;
  return (amount, currency) => formatMoney(amount, currency, languageTag);
}

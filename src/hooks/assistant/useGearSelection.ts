import { createGearDraft } from '@/domain/catalog/createGearDraft';
import { isMountCompatible } from '@/domain/gear/optics';
import { t } from '@/i18n';
import { addRecord } from '@/store/records/editRecords';
import type { CatalogEntry } from '@/types/catalog';
import type { GearItem } from '@/types/gear';

import { useAsyncAction } from '../useAsyncAction';
import { usePreference } from '../usePreferences';
import { useServices } from '../useServices';
import { useToast } from '../useToast';
import { useAssistantGear } from './useAssistantGear';

/** Extends `useAssistantGear` with actions that select an owned item or add one from the catalogue. */
export function useGearSelection() {
  const services = useServices();
  const gear = useAssistantGear();
  const currency = usePreference('currency');
  const showToast = useToast();

  function selectItem(item: GearItem) {
    if (item.kind === 'lens') return gear.selectGear({ lensId: item.id });
    const keepsLens = gear.lens && isMountCompatible(item, gear.lens);
    gear.selectGear({ bodyId: item.id, lensId: keepsLens ? gear.lens?.id : undefined });
  }

  const [addFromCatalog] = useAsyncAction(async (entry: CatalogEntry) => {
    const ownedItem = [...gear.bodies, ...gear.lenses].find(({ catalogId }) => catalogId === entry.id);
    if (ownedItem) return selectItem(ownedItem);
    selectItem(await addRecord(services, 'gear', createGearDraft(entry, currency)));
    showToast({ message: t('assistant.gear.added') });
  });

  return { ...gear, selectItem, addFromCatalog };
}

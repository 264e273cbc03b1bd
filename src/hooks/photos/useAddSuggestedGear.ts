import type { GearSuggestion } from '@/domain/photos/photoGear';
import { formatGearName } from '@/domain/gear/gearNames';
import { FreeLimitError } from '@/domain/records/freeLimits';
import { t } from '@/i18n';
import { linkGearToPhotos } from '@/store/photos/photoLinks';
import { addRecord } from '@/store/records/editRecords';
import type { GearDraft } from '@/types/catalog';
import type { GearItem } from '@/types/gear';

import { useAsyncAction } from '../useAsyncAction';
import { useServices } from '../useServices';
import { useToast } from '../useToast';

export interface GearAddition {
  suggestion: GearSuggestion;
  /** A stored item is only linked. */
  gear: GearDraft | GearItem;
}

/**
 * Returns a function that adds gear to the inventory and links it to the stored photos that name it. An item past
 * its free limit opens the Pro screen, and does not hold back the others.
 */
export function useAddSuggestedGear(onLinked?: (gearId: string) => void) {
  const services = useServices();
  const showToast = useToast();

  return useAsyncAction(async (additions: readonly GearAddition[]) => {
    const addedNames: string[] = [];
    let limitError: FreeLimitError | undefined;
    for (const { suggestion, gear } of additions) {
      try {
        const item = 'id' in gear ? gear : await addRecord(services, 'gear', gear);
        await linkGearToPhotos(services, item.id, suggestion);
        onLinked?.(item.id);
        if (item !== gear) addedNames.push(formatGearName(item));
      } catch (error) {
        if (!(error instanceof FreeLimitError)) throw error;
        limitError ??= error;
      }
    }
    const [name] = addedNames;
    if (name) showToast({ message: t('photo.gear.added', { count: addedNames.length, name }) });
    if (limitError) throw limitError;
  });
}

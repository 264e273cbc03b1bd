import { useMemo } from 'react';

import { resolveGearChoice } from '@/domain/exposure/gearChoice';
import { getAssistantStore, getStoredGearChoiceStore } from '@/store/assistantStore';

import { usePersistedValue } from '../usePersistedValue';
import { useCollection } from '../useRecords';
import { useAppStore } from '../useServices';

/** Returns the body, lens and support that the user chose last, and the items to choose from. */
export function useAssistantGear() {
  const { items } = useCollection('gear');
  const storedChoice = usePersistedValue(getStoredGearChoiceStore).value;
  const currentChoice = useAppStore(getAssistantStore, (state) => state.gearChoice);
  const selectGear = useAppStore(getAssistantStore, (state) => state.selectGear);
  const { bodyId, lensId, support } = { ...storedChoice, ...currentChoice };
  return useMemo(
    () => ({ ...resolveGearChoice(items, { bodyId, lensId }), support, selectGear }),
    [bodyId, items, lensId, selectGear, support],
  );
}

import { useCallback } from 'react';

import type { ProFeature } from '@/domain/pro/proReason';
import { getEntitlementStore } from '@/store/entitlementStore';

import { openProScreen } from './navigation';
import { useAppStore } from './useServices';

export function useIsPro(): boolean {
  return useAppStore(getEntitlementStore, (state) => state.value.pro);
}

/** Returns a function that is true for a Pro user, and otherwise opens the Pro screen for `feature`. */
export function useRequirePro(): (feature: ProFeature) => boolean {
  const isPro = useIsPro();
  return useCallback(
    (feature) => {
      if (!isPro) openProScreen(feature);
      return isPro;
    },
    [isPro],
  );
}

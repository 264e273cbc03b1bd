import { router } from 'expo-router';
import { useCallback } from 'react';

import { getAssistantStore, type AssistantPrefill } from '@/store/assistantStore';

import { useAppStore } from '../useServices';

/** Closes the screens above the tabs, so that the tabs are not stacked a second time. */
export function openAssistantForm(): void {
  if (router.canDismiss()) router.dismissTo('/assistant');
  else router.navigate('/assistant');
}

/** Returns a function that replaces the assistant's inputs, then opens its form or its result. */
export function useOpenAssistant(): (inputs: AssistantPrefill, destination: 'form' | 'result') => void {
  const prefill = useAppStore(getAssistantStore, (state) => state.prefill);
  return useCallback(
    (inputs, destination) => {
      prefill(inputs);
      if (destination === 'form') openAssistantForm();
      else router.navigate('/advice');
    },
    [prefill],
  );
}

import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useRef } from 'react';

import { t } from '@/i18n';

import { useDialogs } from './useDialogs';

/**
 * While `isDirty`, asks before Back, swipe-back or Close removes the screen.
 * Returns a function to call after a successful save, before navigating away.
 */
export function useDiscardPrompt(isDirty: boolean, onDiscard?: () => void): () => void {
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const isSavedRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (!isSavedRef.current) {
      const shouldDiscard = await dialogs.confirm({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
      });
      if (!shouldDiscard) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return useCallback(() => {
    isSavedRef.current = true;
  }, []);
}

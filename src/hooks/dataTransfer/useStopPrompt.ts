import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import { t } from '@/i18n';

import { useDialogs } from '../useDialogs';

/** While `isRunning`, asks before Back or swipe-back removes the screen and so cancels its task. */
export function useStopPrompt(isRunning: boolean): void {
  const navigation = useNavigation();
  const dialogs = useDialogs();
  usePreventRemove(isRunning, async ({ data }) => {
    const shouldStop = await dialogs.confirm({
      title: t('dataTransfer.stop.title'),
      message: t('dataTransfer.stop.message'),
      confirmLabel: t('dataTransfer.stop.confirm'),
      cancelLabel: t('dataTransfer.stop.cancel'),
      isDestructive: true,
    });
    if (shouldStop) navigation.dispatch(data.action);
  });
}

import type { ProFeature } from '@/domain/pro/proReason';
import { openProScreen } from '@/hooks/navigation';
import { useDialogs } from '@/hooks/useDialogs';
import { t } from '@/i18n';

import { translateProReason } from './translateProReason';

/** Returns a function that explains a locked `feature` in a sheet, which leads on to the Pro screen. */
export function useLockSheet(): (feature: ProFeature) => Promise<void> {
  const dialogs = useDialogs();
  return async (feature) => {
    const isInterested = await dialogs.confirm({
      ...translateProReason(feature),
      eyebrow: t('pro.name'),
      confirmLabel: t('pro.seePro'),
      cancelLabel: t('pro.notNow'),
    });
    if (isInterested) openProScreen(feature);
  };
}

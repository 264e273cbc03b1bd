import { router } from 'expo-router';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { hasSerialNumber } from '@/domain/backup/insurance/renderReportItem';
import { formatGearName } from '@/domain/gear/gearNames';
import { useDialogs } from '@/hooks/useDialogs';
import { t } from '@/i18n';
import type { GearItem } from '@/types/gear';

import { Banner } from '../ui/Banner';

/** Points out the `items` without a serial number, and opens the editor of one of them. */
export function MissingSerialBanner({ items }: { items: readonly GearItem[] }) {
  const dialogs = useDialogs();
  // Above the keyboard, the banner would cover the fields of a small phone.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const incompleteItems = items.filter((item) => !hasSerialNumber(item));
  if (incompleteItems.length === 0 || isKeyboardVisible) return null;

  async function openEditor() {
    const choices = incompleteItems.map((item) => ({ value: item.id, label: formatGearName(item) }));
    const id =
      choices.length === 1
        ? choices[0]?.value
        : await dialogs.choose({ title: t('dataTransfer.insurance.chooseItem'), choices });
    if (id) router.navigate({ pathname: '/gear/edit', params: { id } });
  }

  return (
    <Banner
      tone="warning"
      title={t('dataTransfer.insurance.missingSerials', { count: incompleteItems.length })}
      action={{
        variant: 'plain',
        label: t('common.add'),
        accessibilityLabel: t('dataTransfer.insurance.addSerial'),
        onPress: openEditor,
      }}
    />
  );
}

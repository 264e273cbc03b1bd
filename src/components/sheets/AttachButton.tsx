import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { t } from '@/i18n';

import { Button } from '../ui/Button';

/** Shortens its label where it would not fit beside the screen's main button. */
export function AttachButton({ onPress }: { onPress(): void }) {
  const isCompact = useIsCompactLayout();
  return (
    <Button
      label={t(isCompact ? 'sheets.attachShort' : 'sheets.attach')}
      accessibilityLabel={t('sheets.attach')}
      variant="secondary"
      onPress={onPress}
    />
  );
}

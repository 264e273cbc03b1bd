import type { ReactNode } from 'react';

import type { ProFeature } from '@/domain/pro/proReason';
import { openProScreen } from '@/hooks/navigation';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { t } from '@/i18n';
import type { IconName } from '@/theme/icons';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { translateProReason } from './translateProReason';

interface LockedFeatureProps {
  feature: ProFeature;
  icon: IconName;
  /** An illustration of what the feature gives. */
  children?: ReactNode;
}

/** The body of a Pro screen for a free user. */
export function LockedFeature({ feature, icon, children }: LockedFeatureProps) {
  // In a compact layout, a button below `children` would be off the screen.
  const isButtonFirst = useIsCompactLayout();
  return (
    <EmptyState icon={icon} isCompact={!!children} {...translateProReason(feature)}>
      {!isButtonFirst && children}
      <Button icon="lock-closed" label={t('pro.seePro')} onPress={() => openProScreen(feature)} />
      {isButtonFirst && children}
    </EmptyState>
  );
}

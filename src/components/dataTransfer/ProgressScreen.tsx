import { useKeepAwake } from 'expo-keep-awake';

import { t } from '@/i18n';
import type { IconName } from '@/theme/icons';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ProgressBar } from '../ui/ProgressBar';
import { StackScreen } from '../ui/Screen';

interface ProgressScreenProps {
  title: string;
  icon: IconName;
  heading: string;
  percentage: number;
  onCancel(): void;
}

export function ProgressScreen({ title, icon, heading, percentage, onCancel }: ProgressScreenProps) {
  // A locked phone suspends JavaScript, and a large backup takes longer than the auto-lock delay.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <StackScreen
      title={title}
      footer={<Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />}
    >
      <EmptyState icon={icon} title={heading} message={t('dataTransfer.keepOpen')}>
        <AppText variant="figure" align="center" aria-hidden>
          {t('dataTransfer.percentage', { percentage })}
        </AppText>
        <ProgressBar fraction={percentage / 100} label={heading} />
      </EmptyState>
    </StackScreen>
  );
}

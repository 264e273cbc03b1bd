import { StyleSheet, View } from 'react-native';

import { describeLeadTime } from '@/domain/reminders/describeReminder';
import { useServices } from '@/hooks/useServices';
import { t, translateMessage } from '@/i18n';
import { spacing } from '@/theme/metrics';
import { MAX_MINUTES_BEFORE } from '@/types/reminder';

import { AppText } from '../ui/AppText';
import { FieldFrame, useFieldBoxStyles } from '../ui/FieldFrame';
import { IconButton } from '../ui/IconButton';
import { SegmentedControl } from '../ui/SegmentedControl';
import { clamp } from '@/domain/math/clamp';

const STEP_MINUTES = 5;
const PRESET_MINUTES = [10, 20, 30, 60];

/** Sets `minutesBefore` in steps of 5 minutes, or to a preset in one tap. */
export function LeadTimeField({ value, onChange }: { value: number; onChange(minutesBefore: number): void }) {
  const { haptics } = useServices();
  const boxStyles = useFieldBoxStyles();

  function changeBy(minuteCount: number): void {
    haptics.playTick();
    onChange(clamp(value + minuteCount, 0, MAX_MINUTES_BEFORE));
  }

  return (
    <FieldFrame label={t('reminders.lead.label')}>
      <View style={[boxStyles.box, styles.stepper]}>
        <IconButton
          icon="remove"
          label={t('reminders.lead.decrease')}
          disabled={value === 0}
          onPress={() => changeBy(-STEP_MINUTES)}
        />
        <AppText variant="subheading" align="center" aria-live="polite" style={styles.value}>
          {translateMessage(describeLeadTime(value))}
        </AppText>
        <IconButton
          icon="add"
          label={t('reminders.lead.increase')}
          disabled={value === MAX_MINUTES_BEFORE}
          onPress={() => changeBy(STEP_MINUTES)}
        />
      </View>
      <SegmentedControl
        accessibilityLabel={t('reminders.lead.label')}
        choices={PRESET_MINUTES.map((count) => ({
          value: count,
          label: t('reminders.lead.preset', { count }),
        }))}
        value={value}
        onChange={onChange}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  stepper: { paddingHorizontal: spacing.sm, paddingVertical: 6 },
  value: { flex: 1, fontVariant: ['tabular-nums'] },
});

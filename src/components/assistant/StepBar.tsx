import { View } from 'react-native';

import { MIN_TOUCH_SIZE, SCREEN_MARGIN } from '@/constants/layout';
import type { AssistantStep } from '@/domain/exposure/assistantDraft';
import { t } from '@/i18n';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';

import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

/** More steps than this fit a narrow phone only at the widths of their labels. */
const MAX_EQUAL_STEP_COUNT = 5;

interface StepBarProps {
  steps: readonly AssistantStep[];
  currentStep: AssistantStep;
  onSelect(step: AssistantStep): void;
}

export function StepBar({ steps, currentStep, onSelect }: StepBarProps) {
  const styles = useStyles();
  const currentIndex = steps.indexOf(currentStep);
  return (
    <View role="tablist" style={styles.bar}>
      {steps.map((step, index) => (
        <Touchable
          key={step}
          role="tab"
          aria-label={t('assistant.stepLabel', { step: t(`assistant.step.${step}`) })}
          aria-selected={step === currentStep}
          onPress={() => onSelect(step)}
          style={[styles.step, steps.length <= MAX_EQUAL_STEP_COUNT && styles.equalStep]}
        >
          <View
            style={[
              styles.line,
              index < currentIndex && styles.passedLine,
              index === currentIndex && styles.currentLine,
            ]}
          />
          <AppText
            variant={step === currentStep ? 'secondaryStrong' : 'secondary'}
            color={step === currentStep ? 'text' : 'textSecondary'}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.2}
          >
            {t(`assistant.step.${step}`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { flexDirection: 'row', gap: spacing.xs, paddingHorizontal: SCREEN_MARGIN },
  step: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    gap: 6,
  },
  equalStep: { flexBasis: 0 },
  line: { height: 4, borderRadius: radius.pill, backgroundColor: colors.border },
  passedLine: { backgroundColor: colors.accentMuted },
  currentLine: { backgroundColor: colors.accent },
}));

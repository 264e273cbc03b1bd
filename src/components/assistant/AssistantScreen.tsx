import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { CARD_GAP, SCREEN_MARGIN } from '@/constants/layout';
import { ASSISTANT_STEPS } from '@/domain/exposure/assistantDraft';
import { useAssistant } from '@/hooks/assistant/useAssistant';
import { useRequirePro } from '@/hooks/usePro';
import { t } from '@/i18n';
import { spacing } from '@/theme/metrics';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { TabScreen } from '../ui/Screen';
import { ExpertStep } from './ExpertStep';
import { GearStep } from './GearStep';
import { IntentStep } from './IntentStep';
import { LightStep } from './LightStep';
import { MotionStep } from './MotionStep';
import { PreviewBar } from './PreviewBar';
import { StepBar } from './StepBar';
import { SubjectStep } from './SubjectStep';

const STEP_COMPONENTS = {
  subject: SubjectStep,
  light: LightStep,
  motion: MotionStep,
  intent: IntentStep,
  gear: GearStep,
  expert: ExpertStep,
};

/** Keeps a focused field and its hint above the preview bar, which rises with the keyboard. */
const KEYBOARD_CLEARANCE = 150;

export function AssistantScreen() {
  const assistant = useAssistant();
  const requirePro = useRequirePro();
  const { inputs, isPro, selectStep, changeDraft } = assistant;
  const isExpert = inputs.expert !== undefined;
  const steps = ASSISTANT_STEPS.filter((name) => isExpert || name !== 'expert');
  const step = steps.includes(assistant.step) ? assistant.step : 'gear';
  const nextStep = steps[steps.indexOf(step) + 1];
  const StepContent = STEP_COMPONENTS[step];

  function toggleExpertMode() {
    if (!requirePro('expert')) return;
    changeDraft({ expert: isExpert ? undefined : {} });
    if (!isExpert) selectStep('expert');
  }

  return (
    <TabScreen
      title={t('assistant.title')}
      isScrollable={false}
      actions={
        <Chip
          role={isPro ? 'checkbox' : 'button'}
          label={t('assistant.step.expert')}
          accessibilityLabel={
            isPro ? t('assistant.expertMode') : t('assistant.locked', { feature: t('assistant.expertMode') })
          }
          icon={isPro ? 'options-outline' : 'lock-closed'}
          isSelected={isExpert}
          onPress={toggleExpertMode}
        />
      }
      footer={<PreviewBar assistant={assistant} />}
    >
      <StepBar steps={steps} currentStep={step} onSelect={selectStep} />
      <KeyboardAwareScrollView
        key={step}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      >
        <AppText variant="heading" role="heading">
          {t(`assistant.question.${step}`)}
        </AppText>
        <StepContent assistant={assistant} />
        {nextStep && (
          <Button
            label={t('assistant.next', { step: t(`assistant.step.${nextStep}`) })}
            size="small"
            variant="tinted"
            icon="arrow-forward"
            onPress={() => selectStep(nextStep)}
            style={styles.next}
          />
        )}
      </KeyboardAwareScrollView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: CARD_GAP, paddingHorizontal: SCREEN_MARGIN, paddingVertical: spacing.sm },
  next: { alignSelf: 'flex-end' },
});

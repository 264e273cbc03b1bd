import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';

import { useActiveLocation } from '@/hooks/locations/useActiveLocation';
import { useAssistantGear } from '@/hooks/assistant/useAssistantGear';
import { useFinishIntroduction } from '@/hooks/useFinishIntroduction';
import { t } from '@/i18n';
import { spacing } from '@/theme/metrics';

import { GearPicker } from '../assistant/GearPicker';
import { LocationPrompt } from '../locations/LocationPrompt';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { IconBadge } from '../ui/IconBadge';
import { StepFrame } from './StepFrame';
import { SunsetIllustration } from './SunsetIllustration';

const FEATURES = [
  { name: 'advice', icon: 'aperture-outline' },
  { name: 'planner', icon: 'sunny-outline' },
  { name: 'privacy', icon: 'lock-closed-outline' },
] as const;

function IntroductionStep({ onNext }: { onNext(): void }) {
  const finishIntroduction = useFinishIntroduction();

  function openRestore() {
    finishIntroduction('/');
    router.push('/restore');
  }

  return (
    <StepFrame
      stepIndex={0}
      footer={
        <>
          <Button label={t('onboarding.introduction.start')} onPress={onNext} />
          <Button
            label={t('onboarding.introduction.restore')}
            variant="plain"
            size="small"
            onPress={openRestore}
          />
        </>
      }
    >
      <SunsetIllustration />
      <AppText variant="title" role="heading" style={styles.title}>
        {t('onboarding.introduction.title')}
      </AppText>
      {FEATURES.map(({ name, icon }) => (
        <View key={name} style={styles.feature}>
          <IconBadge icon={icon} />
          <View style={styles.featureTexts}>
            <AppText variant="bodyStrong">{t(`onboarding.introduction.${name}.title`)}</AppText>
            <AppText variant="secondary">{t(`onboarding.introduction.${name}.message`)}</AppText>
          </View>
        </View>
      ))}
    </StepFrame>
  );
}

function LocationStep({ onNext }: { onNext(): void }) {
  return (
    <StepFrame
      stepIndex={1}
      footer={<Button label={t('onboarding.location.later')} variant="plain" onPress={onNext} />}
    >
      <View style={styles.centred}>
        <LocationPrompt />
      </View>
    </StepFrame>
  );
}

function GearStep() {
  const finishIntroduction = useFinishIntroduction();
  const { body, lens } = useAssistantGear();
  const footer =
    (body ?? lens) ? (
      <Button label={t('onboarding.gear.finish')} onPress={() => finishIntroduction('/assistant')} />
    ) : (
      <Button label={t('onboarding.gear.later')} variant="plain" onPress={() => finishIntroduction('/')} />
    );
  return (
    <StepFrame stepIndex={2} footer={footer}>
      <EmptyState
        isCompact
        icon="camera-outline"
        title={t('onboarding.gear.title')}
        message={t('onboarding.gear.message')}
      >
        <GearPicker />
        <Button
          icon="image-outline"
          variant="secondary"
          label={t('onboarding.gear.photo')}
          onPress={() => router.navigate('/import')}
        />
      </EmptyState>
    </StepFrame>
  );
}

export function WelcomeScreen() {
  const [stepIndex, setStepIndex] = useState(0);
  // A known location completes the location step.
  const hasLocation = useActiveLocation().location !== null;

  useFocusEffect(
    useCallback(() => {
      if (stepIndex === 0) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setStepIndex(hasLocation ? 0 : stepIndex - 1);
        return true;
      });
      return () => subscription.remove();
    }, [hasLocation, stepIndex]),
  );

  if (stepIndex === 0) return <IntroductionStep onNext={() => setStepIndex(1)} />;
  return stepIndex === 1 && !hasLocation ? <LocationStep onNext={() => setStepIndex(2)} /> : <GearStep />;
}

const styles = StyleSheet.create({
  title: { marginVertical: spacing.sm },
  feature: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  featureTexts: { flex: 1 },
  centred: { flexGrow: 1, justifyContent: 'center' },
});

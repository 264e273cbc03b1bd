import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { describeGear, describeLight } from '@/domain/exposure/describeInputs';
import { formatExposureSummary } from '@/domain/exposure/formatExposure';
import type { Assistant } from '@/hooks/assistant/useAssistant';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { t, translateMessage } from '@/i18n';
import { spacing } from '@/theme/metrics';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';

/** The answer so far, with its first warning, and the way to the full result. */
export function PreviewBar({ assistant: { inputs, advice, gear } }: { assistant: Assistant }) {
  const isCompact = useIsCompactLayout();
  const [warning] = advice.warnings;
  return (
    <Card style={styles.card}>
      <View aria-live="polite" style={styles.texts}>
        <AppText
          variant={warning ? 'secondaryStrong' : 'secondary'}
          color={warning && 'accentText'}
          numberOfLines={1}
        >
          {warning
            ? translateMessage(warning.title)
            : t('assistant.preview.caption', {
                light: describeLight(inputs),
                gear: describeGear(gear.body, gear.lens),
              })}
        </AppText>
        <AppText variant={isCompact ? 'calloutStrong' : 'subheading'} maxFontSizeMultiplier={1.2}>
          {formatExposureSummary(advice.settings)}
        </AppText>
      </View>
      <Button
        label={t('assistant.preview.open')}
        size="small"
        onPress={() => router.navigate('/advice')}
        style={!isCompact && styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: 10, paddingRight: 10 },
  texts: { flex: 1, gap: spacing.xxs },
  button: { minHeight: 48, paddingHorizontal: 20 },
});

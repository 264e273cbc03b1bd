import { StyleSheet, View } from 'react-native';

import { SUBJECT_ICONS } from '@/components/assistant/subjectIcons';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconBadge';
import { useOpenAssistant } from '@/hooks/assistant/useOpenAssistant';
import type { Sky } from '@/hooks/home/useSky';
import { useSuggestion } from '@/hooks/home/useSuggestion';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { spacing } from '@/theme/metrics';

import { describeShotPlan, describeSuggestion } from './describeSuggestion';

export function SuggestionCard({ sky }: { sky: Sky }) {
  const timeFormat = useTimeFormat(sky.location.timeZone);
  const openAssistant = useOpenAssistant();
  const result = useSuggestion(sky);
  if (!result) return null;

  const { suggestion, inputs } = result;
  const title = describeSuggestion(suggestion, inputs.subject, sky.now, timeFormat);
  const detail = describeShotPlan(result);
  return (
    <Card
      accessibilityLabel={`${title}. ${detail}`}
      onPress={() => openAssistant(inputs, 'result')}
      style={styles.card}
    >
      <IconBadge icon={SUBJECT_ICONS[inputs.subject]} size={44} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="secondary">{detail}</AppText>
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingRight: spacing.md },
  text: { flex: 1, gap: spacing.xxs },
});

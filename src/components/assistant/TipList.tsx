import { StyleSheet, View } from 'react-native';

import type { AdviceTip } from '@/domain/exposure/types';
import { t, translateMessage } from '@/i18n';
import type { IconName } from '@/theme/icons';
import { spacing } from '@/theme/metrics';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';

const TIP_ICONS: Record<AdviceTip['type'], IconName> = {
  genericGear: 'camera-outline',
  hyperfocal: 'infinite-outline',
  pinpointStars: 'sparkles-outline',
  portraitFocalLength: 'person-outline',
  depthOfField: 'layers-outline',
  flicker: 'bulb-outline',
  tripod: 'timer-outline',
  inBodyStabilisation: 'hand-left-outline',
  lightDirection: 'sunny-outline',
  bracketing: 'copy-outline',
  weather: 'umbrella-outline',
};

export function TipList({ tips }: { tips: readonly AdviceTip[] }) {
  if (tips.length === 0) return null;
  return (
    <Card label={t('assistant.result.tips')} style={styles.card}>
      {tips.map(({ type, message }) => (
        <View key={type} style={styles.tip}>
          <Icon name={TIP_ICONS[type]} color="accentText" />
          <AppText variant="callout" style={styles.text}>
            {translateMessage(message)}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  tip: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});

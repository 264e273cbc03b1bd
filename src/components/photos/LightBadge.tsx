import { StyleSheet, View } from 'react-native';

import { describeEv100 } from '@/domain/exposure/describeEv100';
import { formatEv } from '@/domain/exposure/formatExposure';
import { t, translateMessage } from '@/i18n';
import { spacing } from '@/theme/metrics';

import { Badge } from '../ui/Badge';

const MIN_DAYLIGHT_EV100 = 8.5;
const MIN_LAMPLIGHT_EV100 = 2.5;

function getLightIcon(ev100: number) {
  if (ev100 >= MIN_DAYLIGHT_EV100) return 'sunny';
  return ev100 >= MIN_LAMPLIGHT_EV100 ? 'bulb' : 'moon';
}

/** The EV and its meaning, in the bottom corner of a photo. */
export function LightBadge({ ev100 }: { ev100: number | null }) {
  if (ev100 === null) return null;
  const label = t('photo.light.reading', {
    ev: formatEv(ev100),
    description: translateMessage(describeEv100(ev100)),
  });
  return (
    <View style={styles.corner}>
      <Badge variant="overlay" icon={getLightIcon(ev100)} label={label} />
    </View>
  );
}

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: spacing.md,
    alignItems: 'flex-start',
  },
});

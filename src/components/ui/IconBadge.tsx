import { View } from 'react-native';

import type { IconName } from '@/theme/icons';
import { radius } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';

import { Icon } from './Icon';

/** An icon on a tinted disc, for the start of a row or card. */
export function IconBadge({ icon, size = 40 }: { icon: IconName; size?: number }) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, { width: size, height: size }]}>
      <Icon name={icon} size={size / 2} color="accentText" />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    borderRadius: radius.pill,
    backgroundColor: colors.accentSurface,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));

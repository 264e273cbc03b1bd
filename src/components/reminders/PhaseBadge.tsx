import { View } from 'react-native';

import { radius } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';
import type { Reminder } from '@/types/reminder';

import { Icon } from '../ui/Icon';

/** A disc in the colour of the golden or the blue hour. */
export function PhaseBadge({ phase, isMuted = false }: { phase: Reminder['phase']; isMuted?: boolean }) {
  const styles = useStyles();
  const iconColor = phase === 'golden' ? 'onAccent' : 'surface';
  return (
    <View style={[styles.badge, isMuted ? styles.muted : styles[phase]]}>
      <Icon name={phase === 'golden' ? 'sunny' : 'moon'} color={isMuted ? 'textSecondary' : iconColor} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  golden: { backgroundColor: colors.accent },
  blue: { backgroundColor: colors.blueHour },
  muted: { backgroundColor: colors.fill },
}));

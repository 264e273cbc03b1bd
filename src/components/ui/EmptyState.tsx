import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { IconName } from '@/theme/icons';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';

import { AppText } from './AppText';
import { Icon } from './Icon';

/** Below this window height, divided by the font scale, the large halo pushes the actions off the screen. */
const MIN_HEIGHT_FOR_LARGE_HALO = 700;

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** For a state that shares the screen with other content. */
  isCompact?: boolean;
  /** The next actions, as buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, isCompact, children }: EmptyStateProps) {
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  const haloSize = isCompact || height / fontScale < MIN_HEIGHT_FOR_LARGE_HALO ? 96 : 160;
  const discSize = (haloSize * 2) / 3;
  return (
    <View style={styles.container}>
      <View style={[styles.halo, { width: haloSize, height: haloSize }]}>
        <View style={[styles.disc, { width: discSize, height: discSize }]}>
          <Icon name={icon} size={discSize / 2} color="onAccent" />
        </View>
      </View>
      <AppText variant="heading" role="heading" align="center">
        {title}
      </AppText>
      {!!message && (
        <AppText color="textSecondary" align="center" style={styles.message}>
          {message}
        </AppText>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xl,
  },
  halo: {
    marginBottom: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.accentSurface,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
    alignItems: 'center',
    justifyContent: 'center',
  },
  message: { maxWidth: 330 },
  actions: { alignSelf: 'stretch', gap: spacing.md, marginTop: spacing.lg },
}));

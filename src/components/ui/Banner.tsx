import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { IconName } from '@/theme/icons';
import { radius, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon } from './Icon';

const TONES = {
  info: { background: 'fill', foreground: 'textSecondary', icon: 'information-circle' },
  accent: { background: 'accentSurface', foreground: 'accentText', icon: null },
  warning: { background: 'accentSurface', foreground: 'accentText', icon: 'warning' },
  error: { background: 'dangerSurface', foreground: 'danger', icon: 'alert-circle' },
} as const;

/** At a font scale of 1. The action moves below a text that would be narrower. */
const MIN_CONTENT_WIDTH = 165;
/** Limits the growth of `MIN_CONTENT_WIDTH`, so that a short action stays beside large text. */
const MAX_WIDTH_SCALE = 1.3;

interface BannerProps {
  tone?: keyof typeof TONES;
  icon?: IconName;
  title?: string;
  message?: string;
  /** Beside the text where it fits, else below it. */
  action?: ButtonProps;
}

export function Banner({ tone = 'info', icon, title, message, action }: BannerProps) {
  const { colors } = useTheme();
  const flexBasis = MIN_CONTENT_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_WIDTH_SCALE);
  const { background, foreground, icon: toneIcon } = TONES[tone];
  const iconName = icon ?? toneIcon;
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      <View role={tone === 'error' ? 'alert' : undefined} style={[styles.content, { flexBasis }]}>
        {iconName && <Icon name={iconName} color={foreground} />}
        <View style={styles.texts}>
          {!!title && <AppText variant="calloutStrong">{title}</AppText>}
          {!!message && <AppText variant="callout">{message}</AppText>}
        </View>
      </View>
      {action && <Button size="small" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    rowGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
  },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: { flex: 1 },
  action: { maxWidth: '100%' },
});

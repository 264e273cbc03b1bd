import { View } from 'react-native';

import { usePreference, useUpdatePreferences } from '@/hooks/usePreferences';
import { t } from '@/i18n';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';
import { THEME_PREFERENCES } from '@/types/preferences';

import { AppText } from '../ui/AppText';
import { Footnote } from '../ui/Footnote';
import { Icon } from '../ui/Icon';
import { SectionLabel } from '../ui/SectionLabel';
import { Touchable } from '../ui/Touchable';

const THEME_ICONS = {
  system: 'phone-portrait-outline',
  light: 'sunny-outline',
  dark: 'moon-outline',
  night: 'telescope-outline',
} as const;

export function ThemeSection() {
  const styles = useStyles();
  const selectedTheme = usePreference('theme');
  const updatePreferences = useUpdatePreferences();
  return (
    <>
      <SectionLabel>{t('settings.theme.heading')}</SectionLabel>
      <View role="radiogroup" aria-label={t('settings.theme.heading')} style={styles.tiles}>
        {THEME_PREFERENCES.map((theme) => (
          <Touchable
            key={theme}
            role="radio"
            aria-checked={theme === selectedTheme}
            onPress={() => updatePreferences({ theme })}
            style={[styles.tile, theme === selectedTheme && styles.selectedTile]}
          >
            <Icon name={THEME_ICONS[theme]} size={26} color="accentText" />
            <AppText
              variant="calloutStrong"
              color={theme === selectedTheme ? 'accentText' : 'text'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.2}
            >
              {t(`settings.theme.${theme}`)}
            </AppText>
          </Touchable>
        ))}
      </View>
      <Footnote>{t('settings.theme.hint')}</Footnote>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tiles: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 6,
    paddingVertical: 14,
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderColor: colors.cardBorder,
    backgroundColor: colors.surface,
  },
  selectedTile: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
}));

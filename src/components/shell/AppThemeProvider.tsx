import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { usePreference } from '@/hooks/usePreferences';
import { useServices } from '@/hooks/useServices';
import { ThemeContext } from '@/theme/ThemeContext';
import { THEMES } from '@/theme/themes';

export function AppThemeProvider({ children }: { children: ReactNode }) {
  const { systemTheme, logError } = useServices();
  const preference = usePreference('theme');
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[preference === 'system' ? systemThemeName : preference];
  const isDark = theme.colorScheme === 'dark';

  useEffect(() => {
    systemTheme.setColorScheme(preference === 'system' ? null : THEMES[preference].colorScheme);
  }, [preference, systemTheme]);
  useEffect(() => {
    systemTheme.setBackgroundColor(theme.colors.background).catch(logError);
  }, [logError, systemTheme, theme]);

  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: theme.colors.background } };
  }, [isDark, theme]);

  return (
    <ThemeContext value={theme}>
      {/* The status bar cannot be red, so the night theme hides it. */}
      <StatusBar style={isDark ? 'light' : 'dark'} hidden={theme.name === 'night'} />
      <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>
    </ThemeContext>
  );
}

import { useSegments } from 'expo-router';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getBottomMargin, getTabContentInset, MIN_TOUCH_SIZE, SCREEN_MARGIN } from '@/constants/layout';
import { useAppStore } from '@/hooks/useServices';
import { getToastStore } from '@/store/toastStore';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles, ThemeContext, useTheme } from '@/theme/ThemeContext';
import { THEMES } from '@/theme/themes';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const NOTICE_DURATION_MS = 3500;
/** For a toast with an action or an error, which takes longer to read and answer. */
const EXTENDED_DURATION_MS = 8000;

/** Shows the toast that `useToast` requested, above the tab bar, the screen's footer and the keyboard. */
export function ToastHost() {
  const theme = useTheme();
  // A light toast has too little contrast with the cards and the tab bar around it.
  return (
    <ThemeContext.Provider value={theme.name === 'light' ? THEMES.dark : theme}>
      <ActiveToast />
    </ThemeContext.Provider>
  );
}

function ActiveToast() {
  const styles = useStyles();
  const { bottom: bottomInset } = useSafeAreaInsets();
  const isOnTab = useSegments()[0] === '(tabs)';
  const { toast, footerTop, expire, runAction } = useAppStore(getToastStore, (state) => state);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      expire,
      toast.action || toast.tone === 'error' ? EXTENDED_DURATION_MS : NOTICE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [expire, toast]);

  if (!toast) return null;
  const bottom = Math.max(
    footerTop + spacing.md,
    isOnTab ? getTabContentInset(bottomInset) : getBottomMargin(bottomInset),
  );
  const isError = toast.tone === 'error';
  return (
    <KeyboardStickyView style={[styles.container, { bottom }]}>
      <Animated.View entering={FadeInDown.duration(180)} style={[styles.toast, isError && styles.errorToast]}>
        {isError && <Icon name="alert-circle" color="danger" />}
        <View style={styles.message}>
          <AppText variant="calloutStrong" numberOfLines={4}>
            {toast.message}
          </AppText>
        </View>
        {toast.action && (
          <Touchable aria-label={toast.action.label} onPress={runAction} style={styles.action}>
            <AppText variant="bodyStrong" color="accentText">
              {toast.action.label}
            </AppText>
          </Touchable>
        )}
      </Animated.View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { position: 'absolute', left: SCREEN_MARGIN, right: SCREEN_MARGIN },
  toast: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raisedSurface,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
  errorToast: { borderColor: colors.danger },
  message: { flex: 1, paddingVertical: spacing.md },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));

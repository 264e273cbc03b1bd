import { LinearGradient } from 'expo-linear-gradient';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useWindowDimensions, View } from 'react-native';

import { getBottomMargin, MIN_TOUCH_SIZE, SCREEN_MARGIN, TAB_BAR_HEIGHT } from '@/constants/layout';
import { t } from '@/i18n';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles, useTheme } from '@/theme/ThemeContext';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const TABS = [
  { name: 'index', icon: 'sunny' },
  { name: 'journal', icon: 'book' },
  { name: 'assistant', icon: 'aperture' },
  { name: 'gear', icon: 'camera' },
  { name: 'more', icon: 'ellipsis-horizontal' },
] as const;

const EMPHASISED_TAB_NAME = 'assistant';
/** Below this window width, the selected tab's label does not fit beside four touch targets. */
const MIN_WIDTH_FOR_LABEL = 350;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const showsLabel = useWindowDimensions().width >= MIN_WIDTH_FOR_LABEL;
  const { background } = useTheme().colors;
  const bottom = getBottomMargin(insets.bottom);
  return (
    <>
      {/* Fades the content that scrolls below the bar. */}
      <LinearGradient
        colors={[`${background}00`, background]}
        locations={[0, 0.6]}
        style={[styles.fade, { height: bottom + TAB_BAR_HEIGHT }]}
      />
      <View role="tablist" style={[styles.bar, { bottom }]}>
        {TABS.map(({ name, icon }) => {
          const route = state.routes.find((candidate) => candidate.name === name);
          if (!route) return null;
          const isSelected = route === state.routes[state.index];
          const isEmphasised = name === EMPHASISED_TAB_NAME;
          const idleColor = isEmphasised ? 'accentText' : 'textSecondary';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={t(`common.tabs.${name}`)}
              aria-selected={isSelected}
              onPress={() => {
                // Lists listen to this event to scroll to their top.
                navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
                if (!isSelected) navigation.navigate(name);
              }}
              style={[styles.tab, isEmphasised && styles.emphasisedTab, isSelected && styles.selectedTab]}
            >
              <Icon
                name={isSelected ? icon : `${icon}-outline`}
                size={22}
                color={isSelected ? 'onAccent' : idleColor}
              />
              {isSelected && showsLabel && (
                <AppText variant="calloutStrong" color="onAccent" allowFontScaling={false}>
                  {t(`common.tabs.${name}`)}
                </AppText>
              )}
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  bar: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.raisedSurface,
    boxShadow: `0 6px 24px ${colors.shadow}`,
  },
  tab: {
    minWidth: MIN_TOUCH_SIZE + 2,
    height: MIN_TOUCH_SIZE + 2,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radius.pill,
  },
  emphasisedTab: { backgroundColor: colors.accentSurface },
  selectedTab: { paddingHorizontal: spacing.lg, backgroundColor: colors.accent },
}));

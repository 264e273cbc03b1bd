import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import {
  RefreshControl,
  ScrollView,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CARD_GAP, getTabContentInset, SCREEN_MARGIN } from '@/constants/layout';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { getSkyPalette } from '@/theme/skyGradient';
import { createThemedStyles, useTheme } from '@/theme/ThemeContext';

const SCROLL_EVENT_INTERVAL_MS = 32;

interface HomeLayoutProps {
  /** Extends under the status bar. */
  hero: ReactNode;
  onRefresh(): Promise<unknown>;
  children: ReactNode;
}

/** Home's scroll view. The status bar is light over the sky, and gets a backdrop once cards pass under it. */
export function HomeLayout({ hero, onRefresh, children }: HomeLayoutProps) {
  const styles = useStyles();
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [refresh, isRefreshing] = useAsyncAction(onRefresh);
  const [heroHeight, setHeroHeight] = useState(Infinity);
  const [isPastHero, setIsPastHero] = useState(false);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    setIsPastHero(nativeEvent.contentOffset.y + insets.top > heroHeight);
  }

  return (
    <View style={styles.screen}>
      {isFocused && !isPastHero && <StatusBar style="light" />}
      <ScrollView
        testID="home-scroll-view"
        onScroll={handleScroll}
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ paddingBottom: getTabContentInset(insets.bottom) }}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refresh}
            progressViewOffset={insets.top}
            tintColor={getSkyPalette(theme).text}
            colors={[theme.colors.accentText]}
            progressBackgroundColor={theme.colors.raisedSurface}
            style={styles.refreshControl}
          />
        }
      >
        <View onLayout={({ nativeEvent }) => setHeroHeight(nativeEvent.layout.height)}>{hero}</View>
        <View style={styles.cards}>{children}</View>
      </ScrollView>
      {isPastHero && <View style={[styles.statusBarBackdrop, { height: insets.top }]} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  // On iOS the spinner is otherwise drawn behind the sky that fills the overscroll.
  refreshControl: { zIndex: 1 },
  cards: { gap: CARD_GAP, paddingTop: CARD_GAP, paddingHorizontal: SCREEN_MARGIN },
  statusBarBackdrop: {
    position: 'absolute',
    top: 0,
    width: '100%',
    zIndex: 2,
    backgroundColor: colors.background,
  },
}));

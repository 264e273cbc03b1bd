import { Stack } from 'expo-router';

import { AppShell } from '@/components/shell/AppShell';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

/** A deep link opens above the tabs, so Back has somewhere to go. */
export const unstable_settings = { anchor: '(tabs)' };

/** From iOS 26, a swipe anywhere goes back by default, which competes with sliders and photo paging. */
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export default function RootLayout() {
  return (
    <AppShell>
      <Stack screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="pro" options={{ animation: 'slide_from_bottom' }} />
      </Stack>
    </AppShell>
  );
}

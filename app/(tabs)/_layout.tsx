import { Redirect } from 'expo-router';
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';

import { TabBar } from '@/components/shell/TabBar';
import { usePreference } from '@/hooks/usePreferences';

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

export default function TabLayout() {
  if (!usePreference('hasSeenIntroduction')) return <Redirect href="/welcome" />;
  return <Tabs tabBar={renderTabBar} screenOptions={{ headerShown: false }} />;
}

import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';

import { TabBar } from '@/components/shell/TabBar';

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

export default function TabLayout() {
  return <Tabs tabBar={renderTabBar} screenOptions={{ headerShown: false }} />;
}

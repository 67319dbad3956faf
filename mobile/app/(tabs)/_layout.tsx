import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { TabBar } from '@/components/ui/TabBar';

/** The router draws every tab again whenever a screen opens over them, so each tab's file wraps it in `memo`. */
export default function TabsLayout(): ReactElement {
  return <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }} />;
}

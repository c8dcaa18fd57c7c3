import { Tabs } from 'expo-router/js-tabs';

import { TabBar } from './TabBar';

export function MemberTabs() {
  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="index" />
    </Tabs>
  );
}

import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { TAB_ROUTES, TabBar, TabScene } from '@/features/shell';

export default function TabsLayout(): ReactElement {
  return (
    // A launch opens the index route, the lineup. Setup has no route of its own to open, so it leads to the team.
    <Tabs
      initialRouteName="team"
      backBehavior="none"
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={(props) => <TabBar {...props} />}
    >
      {Object.values(TAB_ROUTES).map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { TAB_ROUTES, TabBar, TabScene } from '@/features/shell';

export default function TabsLayout(): ReactElement {
  return (
    // A launch opens the index route, the lineup. `initialRouteName` applies only after setup.
    <Tabs
      initialRouteName="team"
      backBehavior="none"
      screenOptions={{ headerShown: false, lazy: false }}
      screenLayout={({ route, children }) => (
        <TabScene resetsWithTeam={route.name !== TAB_ROUTES.team}>{children}</TabScene>
      )}
      tabBar={(props) => <TabBar {...props} />}
    >
      {Object.values(TAB_ROUTES).map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

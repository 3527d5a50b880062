import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { TAB_ROUTES, TabBar, TabScene } from '@/features/shell';

export default function TabsLayout(): ReactElement {
  return (
    // A launch opens the index route, the lineup. `initialRouteName` applies only after setup.
    <Tabs
      initialRouteName="team"
      backBehavior="none"
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => (
        <TabScene resetsWithTeam={route.name !== TAB_ROUTES.team}>{children}</TabScene>
      )}
      tabBar={(props) => <TabBar {...props} />}
    >
      {/* The lineup is lazy: on iOS, a gesture that mounts in a hidden tab cannot cancel a press. */}
      {Object.values(TAB_ROUTES).map((name) => (
        <Tabs.Screen key={name} name={name} options={{ lazy: name === TAB_ROUTES.lineup }} />
      ))}
    </Tabs>
  );
}

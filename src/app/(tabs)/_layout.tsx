import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { TAB_ROUTES, TabBar, TabScene } from '@/features/shell';

/** Not prerendered: on iOS, a gesture that mounts in a detached screen cannot cancel a press. */
const GESTURE_ROUTES = [TAB_ROUTES.lineup, TAB_ROUTES.board];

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
      {Object.values(TAB_ROUTES).map((name) => (
        <Tabs.Screen key={name} name={name} options={{ lazy: GESTURE_ROUTES.includes(name) }} />
      ))}
    </Tabs>
  );
}

import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { AppProviders, StackScene } from '@/features/shell';
import { useTeamList } from '@/hooks/use-teams';

export { RootErrorBoundary as ErrorBoundary } from '@/features/shell';

/** Puts the tabs beneath a screen that is opened by a link. */
export const unstable_settings = { anchor: '(tabs)' };

const DETAIL_ROUTES = [
  '(tabs)',
  'settings',
  'archive',
  'season-table',
  'playing-time',
  'player/[playerId]',
  'event/[eventId]',
  'game/[gameId]/index',
  'game/[gameId]/log',
];

const MODAL_ROUTES = [
  'new-team',
  'team-details',
  'new-season',
  'uniform',
  'player-form',
  'formation-builder',
  'event-form',
  'import-roster',
  'import-calendar',
  'game/[gameId]/live',
  'game/[gameId]/ratings',
  'game/[gameId]/rotation',
];

// These stay cards in the stack: iOS cannot present a native modal while a sheet is closing.
// Swipe-back is off because it would compete with drags and sliders, and bypass the discard prompt.
const MODAL_OPTIONS = {
  animation: 'slide_from_bottom',
  animationDuration: 250,
  gestureEnabled: false,
} as const;

function RootStack(): ReactElement {
  const hasTeam = useTeamList().length > 0;
  return (
    <Stack
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <StackScene>{children}</StackScene>}
    >
      <Stack.Protected guard={hasTeam}>
        {DETAIL_ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} />
        ))}
        {MODAL_ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} options={MODAL_OPTIONS} />
        ))}
      </Stack.Protected>
      <Stack.Protected guard={!hasTeam}>
        <Stack.Screen name="setup" />
      </Stack.Protected>
    </Stack>
  );
}

export default function RootLayout(): ReactElement {
  return (
    <AppProviders>
      <RootStack />
    </AppProviders>
  );
}

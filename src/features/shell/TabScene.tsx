import { useIsFocused } from 'expo-router';
import { use, useState, type ReactElement, type ReactNode } from 'react';

import { ActiveTeamContext } from '@/hooks/use-teams';

import { ScreenErrorBoundary } from './ScreenErrorBoundary';

/** Holds a hidden tab at the team it last showed, so that a change renders only the visible tab. */
export function TabScene({ children }: { children: ReactNode }): ReactElement {
  const active = use(ActiveTeamContext);
  const isFocused = useIsFocused();
  const [shown, setShown] = useState(active);
  if (isFocused && shown !== active) setShown(active);
  return (
    <ActiveTeamContext value={shown}>
      <ScreenErrorBoundary key={shown?.team.id}>{children}</ScreenErrorBoundary>
    </ActiveTeamContext>
  );
}

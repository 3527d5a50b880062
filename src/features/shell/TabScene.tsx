import { useIsFocused } from 'expo-router';
import { startTransition, use, useEffect, useState, type ReactNode } from 'react';

import { ActiveTeamContext } from '@/hooks/use-teams';

import { ScreenErrorBoundary } from './ScreenErrorBoundary';

/** Leaves the first screen time to load its data before the other tabs render. */
const PRERENDER_DELAY_MS = 700;

interface TabSceneProps {
  /** If true, the tab's state and placeholder data are discarded when the team changes. */
  resetsWithTeam: boolean;
  children: ReactNode;
}

/**
 * Prerenders a tab in the background, so that its first opening is fast. A hidden tab keeps the
 * team that it last showed, so that a change renders only the visible tab.
 */
export function TabScene({ resetsWithTeam, children }: TabSceneProps): ReactNode {
  const active = use(ActiveTeamContext);
  const isFocused = useIsFocused();
  const [shown, setShown] = useState<typeof active>(null);
  if (isFocused && shown !== active) setShown(active);

  useEffect(() => {
    if (shown) return undefined;
    const timeout = setTimeout(() => startTransition(() => setShown(active)), PRERENDER_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [shown, active]);

  return (
    shown && (
      <ActiveTeamContext value={shown}>
        <ScreenErrorBoundary key={resetsWithTeam ? shown.team.id : undefined}>
          {children}
        </ScreenErrorBoundary>
      </ActiveTeamContext>
    )
  );
}

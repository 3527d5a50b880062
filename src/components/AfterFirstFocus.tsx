import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';

/** Keeps gestures out of a prerendered tab: on iOS, one that mounts hidden cannot cancel a press. */
export function AfterFirstFocus({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  const [hasBeenFocused, setHasBeenFocused] = useState(isFocused);
  if (isFocused && !hasBeenFocused) setHasBeenFocused(true);
  return hasBeenFocused && children;
}

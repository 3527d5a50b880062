import { useEffect } from 'react';
import { AppState } from 'react-native';
import useLatestCallback from 'use-latest-callback';

/** Calls `onLeave` when the app leaves the foreground, and when the caller unmounts. */
export function useLeaveListener(onLeave: () => void): void {
  const handleLeave = useLatestCallback(onLeave);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') handleLeave();
    });
    return () => {
      subscription.remove();
      handleLeave();
    };
  }, [handleLeave]);
}

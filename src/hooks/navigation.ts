import { router, useNavigation } from 'expo-router';
import { useEffect } from 'react';

/** Goes to the first tab if the screen was opened by a link and has no history. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** While `shouldIntercept` returns true, calls `onIntercept` instead of leaving the screen. */
export function useBackInterceptor(shouldIntercept: () => boolean, onIntercept: () => void): void {
  const navigation = useNavigation();
  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (!shouldIntercept()) return;
        event.preventDefault();
        onIntercept();
      }),
    [navigation, shouldIntercept, onIntercept],
  );
}

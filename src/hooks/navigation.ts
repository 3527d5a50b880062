import { router } from 'expo-router';

/** Goes to the first tab if the screen was opened by a link and has no history. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

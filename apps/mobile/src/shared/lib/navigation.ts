import { router } from 'expo-router';

export function navigateHome(): void {
  router.dismissTo('/');
}

/** A screen that was opened directly by its address has no history, so Back leads Home. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

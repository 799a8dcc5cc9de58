import { useFonts } from 'expo-font';
import { SplashScreen, Stack } from 'expo-router';
import { useEffect } from 'react';
import { useStoredSession } from '#features/account';
import { useCrashReporting } from '#features/crashes';
import { FONT_ASSETS, STACK_SCREEN_OPTIONS } from '#shared/config';
import { AppProviders } from '#shared/ui';

export { CrashScreen as ErrorBoundary } from '#features/crashes';

export default function RootLayout() {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isSessionRestored = useStoredSession();
  useCrashReporting(isSessionRestored);

  const isReady = isSessionRestored && (areFontsLoaded || fontError !== null);
  useEffect(() => {
    if (isReady) void SplashScreen.hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppProviders>
      <Stack screenOptions={STACK_SCREEN_OPTIONS} />
    </AppProviders>
  );
}

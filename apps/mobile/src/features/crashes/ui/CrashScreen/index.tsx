import { captureException } from '@sentry/react-native';
import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { navigateHome } from '#shared/lib';
import { AppProviders, MessageScreen } from '#shared/ui';

/** Replaces the whole app, providers included, after an error in a render. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  useEffect(() => void captureException(error), [error]);
  return (
    <AppProviders>
      <MessageScreen
        title="Something went wrong"
        description="Sorry about that. Your finished strokes are safe."
        onRetry={() => void retry()}
        onGoHome={() => void retry().then(navigateHome)}
      />
    </AppProviders>
  );
}

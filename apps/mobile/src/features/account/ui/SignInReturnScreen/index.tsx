import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { navigateBack } from '#shared/lib';
import { useSessionStore } from '#shared/model';
import { LoadingScreen } from '#shared/ui';
import { useCompleteSignIn } from '../../api/useSignIn';
import { forwardResultToOpener } from '../../lib/authWindow';

/** A popup that is still open after this long has lost its opener, and completes the sign-in itself. */
const OPENER_TIMEOUT_MS = 5_000;

export function SignInReturnScreen() {
  const { '#': fragment = '', ...query } = useLocalSearchParams<Record<string, string>>();
  const returnUrl = `?${new URLSearchParams(query).toString()}#${fragment}`;
  const { mutate: completeSignIn } = useCompleteSignIn();

  useEffect(() => {
    const delayMs = forwardResultToOpener() ? OPENER_TIMEOUT_MS : 0;
    const timer = setTimeout(() => {
      // A leftover browser tab can open this route long after the sign-in.
      if (useSessionStore.getState().session) return navigateBack();
      completeSignIn(returnUrl);
      router.dismissTo('/sign-in');
    }, delayMs);
    return () => clearTimeout(timer);
  }, [completeSignIn, returnUrl]);

  return <LoadingScreen message="Signing you in…" />;
}

import { maybeCompleteAuthSession } from 'expo-web-browser';

export function getRedirectUrls(): { redirectUri: string; returnUrl: string } {
  const url = `${window.location.origin}/auth/return`;
  return { redirectUri: url, returnUrl: url };
}

/** In the sign-in popup, posts the result to the window that opened it, which then closes the popup. */
export function forwardResultToOpener(): boolean {
  return maybeCompleteAuthSession().type === 'success';
}

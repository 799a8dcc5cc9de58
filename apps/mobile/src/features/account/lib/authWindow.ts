import { APP_SCHEME } from '@halfsies/shared';

/** Google redirects to an https page of the server, which hands the result on to the app's `returnUrl`. */
export function getRedirectUrls(serverUrl: string): { redirectUri: string; returnUrl: string } {
  return { redirectUri: `${serverUrl}/auth/handoff`, returnUrl: `${APP_SCHEME}://auth/return` };
}

/** On a phone the return route always runs in the app itself. */
export function forwardResultToOpener(): boolean {
  return false;
}

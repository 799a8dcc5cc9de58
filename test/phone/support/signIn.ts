import { waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { runInNewContext } from 'node:vm';
import { signIn, type TestUser } from '../../support/users';
import { emitNativeEvent, IS_ANDROID, pressButton, SERVER_URL } from './app';

const SESSION_KEY = 'halfsies.session';

/** Leaves the device as a previous sign-in would have. */
export async function storeSession(name: string): Promise<TestUser> {
  const user = await signIn(SERVER_URL, name);
  const session = { token: user.token, user: { id: user.id, displayName: user.displayName } };
  device.keychain.set(SESSION_KEY, JSON.stringify({ state: { session }, version: 1 }));
  return user;
}

export function readStoredToken(): string | undefined {
  return JSON.parse(device.keychain.get(SESSION_KEY) ?? '{}').state?.session?.token;
}

/** Runs the server's handoff script, and returns the URL that the system then delivers to the app. */
async function runHandoffPage(redirectUrl: string): Promise<string> {
  const { hash } = new URL(redirectUrl);
  let appUrl = '';
  runInNewContext(await (await fetch(`${SERVER_URL}/auth/handoff.js`)).text(), {
    URLSearchParams,
    navigator: { userAgent: IS_ANDROID ? 'Android' : 'iPhone' },
    location: { hash, replace: (url: string) => (appUrl = url) },
    history: { replaceState() {} },
    document: { getElementById: () => ({}) },
  });
  return appUrl.replace(/^intent(.*)#Intent;scheme=(\w+);.*$/, '$2$1');
}

export async function openSignInBrowser() {
  device.browser = null;
  await pressButton('Continue with Google');
  await waitFor(() => expect(device.browser).not.toBeNull());
}

/** Submits the provider's page, by default as a new account. Returns the URL that leads back to the app. */
export async function submitProviderForm(form: Record<string, string> = { name: randomUUID() }): Promise<string> {
  const response = await fetch(device.browser.url, {
    method: 'POST',
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    body: new URLSearchParams(form).toString(),
    redirect: 'manual',
  });
  return runHandoffPage(response.headers.get('location'));
}

/** Closes the browser with the result `url`, or without one as the user's Close button does. */
export function closeSignInBrowser(url?: string) {
  if (!IS_ANDROID) return device.browser.resolve(url ? { type: 'success', url } : { type: 'cancel' });
  if (url) emitNativeEvent('url', { url });
  emitNativeEvent('change', 'active');
}

export async function signInThroughBrowser() {
  await openSignInBrowser();
  closeSignInBrowser(await submitProviderForm());
}

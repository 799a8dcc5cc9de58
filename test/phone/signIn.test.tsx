import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { emitNativeEvent, findButton, IS_ANDROID, launchApp, pressButton } from './support/app';
import {
  closeSignInBrowser,
  openSignInBrowser,
  readStoredToken,
  signInThroughBrowser,
  storeSession,
  submitProviderForm,
} from './support/signIn';

const FAILURE_MESSAGE = 'Sign-in failed, try again';
const STALE_RETURN_URL = 'halfsies://auth/return?state=stale&id_token=stale';

describe('the return from the sign-in browser', () => {
  beforeEach(async () => {
    await launchApp();
    await openSignInBrowser();
  });

  test('a success leads to Home, with no screen left under it', async () => {
    closeSignInBrowser(await submitProviderForm({ name: 'Mina' }));

    expect(await screen.findByText('Mina')).toBeOnTheScreen();
    expect(router.canGoBack()).toBe(false);
  });

  test('closing the browser stays on Sign-in without an error', async () => {
    closeSignInBrowser();

    await findButton('Continue with Google');
    expect(screen.queryByText(FAILURE_MESSAGE)).toBeNull();
  });

  test('access_denied stays on Sign-in without an error', async () => {
    closeSignInBrowser(await submitProviderForm({ cancel: 'true' }));

    await findButton('Continue with Google');
    expect(screen.queryByText(FAILURE_MESSAGE)).toBeNull();
  });

  test('a return URL with another state fails', async () => {
    closeSignInBrowser((await submitProviderForm()).replace('state=', 'state=other'));

    await screen.findByText(FAILURE_MESSAGE);
    expect(readStoredToken()).toBeUndefined();
  });

  test('a stale return URL does not end the attempt', async () => {
    const url = await submitProviderForm();
    closeSignInBrowser(STALE_RETURN_URL);
    await screen.findByText(FAILURE_MESSAGE);

    emitNativeEvent('url', { url });

    expect(await findButton('Create room')).toBeOnTheScreen();
  });

  test('a deep link that follows a dismissal signs in', async () => {
    const url = await submitProviderForm();
    closeSignInBrowser();
    await findButton('Continue with Google');

    emitNativeEvent('url', { url });

    expect(await findButton('Create room')).toBeOnTheScreen();
  });

  test('signs in after the app was killed meanwhile', async () => {
    await launchApp({ url: await submitProviderForm(), isTaskRestored: IS_ANDROID });

    expect(await findButton('Create room')).toBeOnTheScreen();
  });
});

test('a stale return URL leads a signed-in user to Home', async () => {
  await storeSession('Mina');

  await launchApp({ url: STALE_RETURN_URL });

  expect(await findButton('Create room')).toBeOnTheScreen();
});

test('a stale return URL leads back to the screen that was open', async () => {
  await storeSession('Mina');
  await launchApp();
  await pressButton('Settings');
  await findButton('Delete account');

  await act(async () => emitNativeEvent('url', { url: STALE_RETURN_URL }));

  expect(await findButton('Delete account')).toBeOnTheScreen();
});

describe('secure storage', () => {
  test('alone restores the session after a restart', async () => {
    await launchApp();
    await signInThroughBrowser();
    await findButton('Create room');

    await launchApp();

    await findButton('Create room');
    expect([...device.asyncStorage.values()].join()).not.toContain(readStoredToken());
  });

  test('holds no token after sign-out', async () => {
    await storeSession('Mina');
    await launchApp();

    await pressButton('Sign out');

    await findButton('Continue with Google');
    expect(readStoredToken()).toBeUndefined();
  });

  test('a read error leads to Sign-in', async () => {
    await storeSession('Mina');
    device.keychainError = new Error('Could not decrypt the value');

    await launchApp();

    expect(await findButton('Continue with Google')).toBeOnTheScreen();
  });
});

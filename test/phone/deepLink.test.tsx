import { screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { signIn } from '../support/users';
import { emitNativeEvent, findButton, IS_ANDROID, launchApp, pressButton, SERVER_URL } from './support/app';
import { buildInviteUrl, launchIntoNewRoom, waitForCanvas } from './support/room';
import { openSignInBrowser, signInThroughBrowser, storeSession, submitProviderForm } from './support/signIn';

let code: string;
let url: string;

beforeEach(async () => {
  ({ code } = await (await signIn(SERVER_URL, 'Juniper')).createRoom());
  url = buildInviteUrl(code);
});

async function expectRoomAboveHome() {
  await waitForCanvas(code);
  await screen.findAllByText('Juniper');
  await pressButton('Leave');
  await pressButton('Keep my seat');
  await findButton('Create room');
  expect(router.canGoBack()).toBe(false);
}

describe('an invite link opens its room above Home', () => {
  test('on a cold start', async () => {
    await storeSession('Theo');

    await launchApp({ url });

    await expectRoomAboveHome();
  });

  test('while another room is open', async () => {
    await launchIntoNewRoom();

    emitNativeEvent('url', { url });

    await expectRoomAboveHome();
  });

  test('after sign-in, if it arrived on the Sign-in screen', async () => {
    await launchApp();
    await findButton('Continue with Google');

    emitNativeEvent('url', { url });
    await waitFor(() => expect([...device.asyncStorage.values()].join()).toContain(code));
    await signInThroughBrowser();

    await expectRoomAboveHome();
  });

  test('after a sign-in during which the app was killed', async () => {
    await launchApp({ url });
    await openSignInBrowser();

    await launchApp({ url: await submitProviderForm(), isTaskRestored: IS_ANDROID });

    await expectRoomAboveHome();
  });
});

test('an invite that one account has opened does not follow the next account in', async () => {
  await storeSession('Theo');
  await launchApp({ url });
  await expectRoomAboveHome();

  await pressButton('Sign out');

  await findButton('Continue with Google');
  expect([...device.asyncStorage.values()].join()).not.toContain(code);
});

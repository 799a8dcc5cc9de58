import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { createSocketConnection } from '@halfsies/sync';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { LOOPBACK_ADDRESS } from '../support/ports';
import type { TestUser } from '../support/users';
import { findButton, launchApp, pressButton, SERVER_URL } from './support/app';
import { buildInviteUrl } from './support/room';
import { storeSession } from './support/signIn';
import { errorSpy } from './support/silentConsole';

const Sentry = jest.requireActual('@sentry/react-native');
jest.doMock('@sentry/react-native', () => Sentry);

const ROOM_CODE = 'blue-owl-17';

const reports: string[] = [];
const receiver = createServer(async (request, response) => {
  reports.push(await text(request));
  response.end('{}');
});
let receiverDsn: string;
let user: TestUser;

beforeAll(async () => {
  await once(receiver.listen(0, LOOPBACK_ADDRESS), 'listening');
  receiverDsn = `http://key@${LOOPBACK_ADDRESS}:${receiver.address().port}/1`;
});
afterAll(() => void receiver.close());

beforeEach(async () => {
  reports.length = 0;
  user = await storeSession('Wilhelmina');
});
afterEach(() => Sentry.close());

/** The app's first connection throws inside an effect, with a message full of private values. */
async function launchIntoCrash(sentryDsn?: string) {
  const createConnection = jest
    .fn((token) => createSocketConnection({ url: SERVER_URL, token }))
    .mockImplementationOnce((token) => {
      throw new Error(`No socket for ${user.displayName} (${user.id}, ${token}) at ${buildInviteUrl(ROOM_CODE)}`);
    });
  await launchApp({ services: { sentryDsn, createConnection } });
  await screen.findByText('Something went wrong');
  // React logs each error that a boundary catches.
  errorSpy.mockClear();
}

async function turnReportsOff() {
  await launchApp({ services: { sentryDsn: receiverDsn } });
  await pressButton('Settings');
  fireEvent.press(await screen.findByRole('radio', { name: 'Off' }));
}

test('a report names the error, and no name, id, token or room code', async () => {
  await launchIntoCrash(receiverDsn);

  await waitFor(() => expect(reports).toHaveLength(1));
  expect(reports[0]).toContain('No socket for');
  for (const secret of [user.displayName, user.id, user.token, ROOM_CODE]) expect(reports[0]).not.toContain(secret);
});

test('a report tells Sentry not to record the IP address', async () => {
  await launchIntoCrash(receiverDsn);

  await waitFor(() => expect(reports).toHaveLength(1));
  expect(reports[0]).toContain('"infer_ip":"never"');
});

test('the native SDKs, whose reports cannot be scrubbed, record no crashes and no breadcrumbs', async () => {
  await launchApp({ services: { sentryDsn: receiverDsn } });
  await findButton('Create room');

  expect(Sentry.getClient().getOptions()).toMatchObject({ enableNativeCrashHandling: false, maxBreadcrumbs: 0 });
});

describe('no report is sent', () => {
  test('without a DSN', async () => {
    await launchIntoCrash();

    await Sentry.flush();
    expect(reports).toEqual([]);
  });

  test('once reports are turned off', async () => {
    await turnReportsOff();

    Sentry.captureException(new Error('Raised after the opt-out'));

    await Sentry.flush();
    expect(reports).toEqual([]);
  });

  test('on the launch after reports were turned off', async () => {
    await turnReportsOff();

    await launchIntoCrash(receiverDsn);

    await Sentry.flush();
    expect(reports).toEqual([]);
  });
});

test.each(['Retry', 'Back to Home'])('%s leads from the error screen to Home', async (label) => {
  await launchIntoCrash();

  await pressButton(label);

  expect(await findButton('Create room')).toBeOnTheScreen();
});

import { screen, waitFor } from '@testing-library/react-native';
import { countPoints } from '@halfsies/shared';
import { connectSocket, sendRequest } from '../support/sockets';
import { signIn, type TestUser } from '../support/users';
import { SERVER_URL } from './support/app';
import {
  drawLine,
  launchIntoNewRoom,
  OWN_ZONE_END,
  OWN_ZONE_START,
  PARTNER_ZONE_POINT,
  sendTouch,
  waitForStoredStrokes,
} from './support/room';

const DEFAULT_INK = [0xf0, 0x43, 0x6e, 0xff];
const SECOND_TOUCH = { id: 1, x: 150, y: 500 };

let user: TestUser;
let code: string;

beforeEach(async () => {
  ({ user, code } = await launchIntoNewRoom());
});

function readScreenPixel({ x, y }: { x: number; y: number }): number[] {
  return [...device.frame.readPixels(x, y, { ...device.frame.getImageInfo(), width: 1, height: 1 })];
}

function tapOwnZone() {
  sendTouch('down', OWN_ZONE_START);
  sendTouch('up', OWN_ZONE_START);
}

/** Changes are stored in order, so if this tap is the only stored stroke, nothing before it left one. */
async function expectNoEarlierStroke() {
  tapOwnZone();
  const [stroke] = await waitForStoredStrokes(user, code, 1);
  expect(countPoints(stroke.points)).toBe(1);
}

describe('touches', () => {
  test('a drag is painted on the screen and stored on the server', async () => {
    drawLine();

    await waitFor(() => expect(readScreenPixel(OWN_ZONE_END)).toEqual(DEFAULT_INK));
    expect(await waitForStoredStrokes(user, code, 1)).toMatchObject([{ brush: 'marker', status: 'done' }]);
  });

  test('a second finger cancels the stroke that the first began', async () => {
    const firstTouch = { ...OWN_ZONE_START, x: OWN_ZONE_START.x + 10 };
    sendTouch('down', OWN_ZONE_START);
    sendTouch('move', firstTouch);

    sendTouch('down', SECOND_TOUCH);
    sendTouch('up', firstTouch);
    sendTouch('up', SECOND_TOUCH);

    await expectNoEarlierStroke();
  });

  test('a touch that the system cancels leaves no stroke', async () => {
    const movedTouch = { ...OWN_ZONE_START, x: OWN_ZONE_START.x + 10 };
    sendTouch('down', OWN_ZONE_START);
    sendTouch('move', movedTouch);

    sendTouch('cancel', movedTouch);

    await expectNoEarlierStroke();
  });

  test('a palm does not interrupt a stylus', async () => {
    sendTouch('down', { ...OWN_ZONE_START, pointer: 'stylus' });

    // Android reports every touch of a gesture with the type of its first.
    sendTouch('down', { ...SECOND_TOUCH, pointer: 'stylus' });
    sendTouch('up', { ...OWN_ZONE_END, pointer: 'stylus' });

    await waitFor(() => expect(readScreenPixel(OWN_ZONE_END)).toEqual(DEFAULT_INK));
    expect(readScreenPixel(SECOND_TOUCH)).not.toEqual(DEFAULT_INK);
  });
});

describe('haptics', () => {
  test('crossing the divider gives one warning', async () => {
    drawLine(OWN_ZONE_START, PARTNER_ZONE_POINT);

    await screen.findByText('Draw in your half');
    expect(device.haptics).toEqual(['warning']);
  });

  test('the partner’s arrival gives a light impact', async () => {
    const partner = await signIn(SERVER_URL, 'Theo');
    await partner.joinRoom(code);
    const socket = await connectSocket(partner);
    device.cleanupCallbacks.push(() => socket.close());

    await sendRequest(socket, 'room:join', { code });

    await waitFor(() => expect(device.haptics).toEqual(['light']));
  });
});

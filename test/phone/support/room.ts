import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import type { TestUser } from '../../support/users';
import { STAGE_SIZE } from '../native/skia';
import { emitNativeEvent, findButton, launchApp } from './app';
import { storeSession } from './signIn';

/** The values of react-native-gesture-handler's native touch events. */
const EVENT_TYPES = { down: 1, move: 2, up: 3, cancel: 4 };
const POINTER_TYPES = { finger: 0, stylus: 1 };

type Touch = { x: number; y: number; id?: number; pointer?: keyof typeof POINTER_TYPES };

/** Stage positions in the host's "My half" view. */
export const OWN_ZONE_START = { x: 80, y: 300 };
export const OWN_ZONE_END = { x: 240, y: 300 };
export const PARTNER_ZONE_POINT = { x: 370, y: 300 };

export function buildInviteUrl(code: string): string {
  return `https://halfsies.example.com/room/${code}`;
}

/** Nothing measures views here, so this reports the stage's size as the native layout would. */
export async function waitForCanvas(code: string) {
  await findButton(`Copy code: ${code}`);
  const stage = screen.UNSAFE_root.find((node) => node.type.name === 'Stage');
  fireEvent(
    stage.find((node) => node.props.onLayout),
    'layout',
    { nativeEvent: { layout: STAGE_SIZE } },
  );
  await waitFor(() => expect(device.frame).not.toBeNull());
  // The gesture handler applies the callbacks of the latest render in a task of its own.
  await new Promise(setImmediate);
}

export async function launchIntoNewRoom(): Promise<{ user: TestUser; code: string }> {
  const user = await storeSession('Mina');
  const { code } = await user.createRoom();
  await launchApp({ url: buildInviteUrl(code) });
  await waitForCanvas(code);
  return { user, code };
}

export function sendTouch(type: keyof typeof EVENT_TYPES, { x, y, id = 0, pointer = 'finger' }: Touch) {
  emitNativeEvent('onGestureHandlerEvent', {
    handlerTag: getByGestureTestId('stage').handlerTag,
    eventType: EVENT_TYPES[type],
    pointerType: POINTER_TYPES[pointer],
    changedTouches: [{ id, x, y }],
  });
}

export function drawLine(start: Touch = OWN_ZONE_START, end: Touch = OWN_ZONE_END) {
  sendTouch('down', start);
  sendTouch('move', end);
  sendTouch('up', end);
}

export function waitForStoredStrokes(user: TestUser, code: string, count: number) {
  return waitFor(async () => {
    const strokes = await user.fetchAllStrokes(code);
    expect(strokes).toHaveLength(count);
    return strokes;
  });
}

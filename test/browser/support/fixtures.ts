import { test as base, expect } from '@playwright/test';
import { startTestServer } from '../../support/server';
import { connectSocket, sendRequest } from '../../support/sockets';
import { createDraft } from '../../support/strokes';
import { PHONE_CONTEXT_OPTIONS, WEB_ROOT } from './chromium';
import { Device } from './Device';
import { createStorageState, routeGoogleToProvider } from './session';

export { expect };

export const PAPER = '#FFFFFF';
export const DEFAULT_INK = '#F0436E';
export const SEEDED_INK = '#2563EB';

/** The browser itself logs failed requests and writes to a closing socket. */
const BROWSER_LOG_PATTERN = /^Failed to load resource|^WebSocket (connection to|is already in CLOSING)/;

/** A thick horizontal line across the middle of the user's zone, at height `y`. */
export function createLineDraft(room, y, overrides = {}) {
  const points = [room.zone === 'left' ? 300 : 1300, y, 0, 200, 0, 100, 200, 0, 100];
  return createDraft(room, { points, color: SEEDED_INK, size: 64, ...overrides });
}

export const test = base.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const server = await startTestServer({ webRoot: WEB_ROOT });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  /** Opens the app on a new device, signed in if `user` is given. Any console warning or error fails the test. */
  openDevice: async ({ browser, server }, provide) => {
    const contexts = [];
    const problems = [];
    await provide(async ({ user, path = '/', zone = 'left', origin = server.url, ...contextOptions } = {}) => {
      const storageState = user && createStorageState(user, origin);
      const context = await browser.newContext({ ...PHONE_CONTEXT_OPTIONS, storageState, ...contextOptions });
      contexts.push(context);
      context.on('weberror', (event) => problems.push(event.error().stack));
      context.on('console', (message) => {
        const isProblem = ['warning', 'error'].includes(message.type()) && !BROWSER_LOG_PATTERN.test(message.text());
        if (isProblem) problems.push(message.text());
      });
      if (!user) await routeGoogleToProvider(context, server.url);
      const page = await context.newPage();
      await page.goto(origin + path);
      return new Device(page, await context.newCDPSession(page), zone);
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(problems).toEqual([]);
  },

  /** Gives a member a screen with `openCanvas`, or a bare socket with `sendEvent`, which starts faster. */
  createMember: async ({ openDevice }, provide) => {
    const sockets = [];
    await provide((user, room) => {
      let socket;
      async function sendEvent(name, payload) {
        if (!socket) sockets.push((socket = await connectSocket(user)));
        expect(await sendRequest(socket, name, payload)).toMatchObject({ ok: true });
      }
      async function openCanvas(options) {
        const device = await openDevice({ user, zone: room.zone, path: `/room/${room.code}`, ...options });
        await device.waitForCanvas();
        return device;
      }
      return {
        user,
        room,
        sendEvent,
        openCanvas,
        storeLine: (y, overrides) => sendEvent('stroke:end', createLineDraft(room, y, overrides)),
        fetchStrokes: () => user.fetchAllStrokes(room.code),
      };
    });
    for (const socket of sockets) socket.close();
  },

  /** Ada, in a new room. */
  host: async ({ server, createMember }, provide) => {
    const user = await server.signIn('Ada');
    await provide(createMember(user, await user.createRoom()));
  },

  /** Ben, who has joined Ada's room. */
  guest: async ({ server, host, createMember }, provide) => {
    const user = await server.signIn('Ben');
    await provide(createMember(user, await user.joinRoom(host.room.code)));
  },
});

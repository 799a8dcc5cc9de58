import type { Room } from '@halfsies/shared';
import { expect, test } from 'vitest';
import { startTestServer, type TestServer } from '../../support/server';
import { startTcpProxy, type TcpProxy } from '../../support/tcpProxy';
import type { TestUser } from '../../support/users';
import { waitUntil } from '../../support/waitUntil';
import { TestDevice } from './testDevice';

export type StartDevice = (user: TestUser, room: Room) => Promise<TestDevice>;
type Devices = { host: TestDevice; guest: TestDevice };

type Fixtures = {
  /** Shared by the tests of a file. */
  server: TestServer;
  databaseProxy: TcpProxy;
  /** A server for one test, which reaches the database through `databaseProxy`. */
  ownServer: TestServer;
  startDevice: StartDevice;
  /** A host and a guest who have joined a new room on `server`. */
  devices: Devices;
};

export const serverTest = test.extend<Fixtures>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern.
    async ({}, runTest) => {
      const server = await startTestServer();
      await runTest(server);
      await server.stop();
    },
    { scope: 'file' },
  ],
  databaseProxy: async ({ server }, runTest) => {
    const proxy = await startTcpProxy(server.databaseUrl);
    await runTest(proxy);
    await proxy.stop();
  },
  ownServer: async ({ databaseProxy }, runTest) => {
    const server = await startTestServer({ databaseUrl: databaseProxy.url });
    await runTest(server);
    await server.stop();
  },
  startDevice: ({ onTestFinished }, runTest) =>
    runTest(async (user, room) => {
      const device = await TestDevice.start(user, room);
      onTestFinished(() => device.stop());
      return device;
    }),
  devices: async ({ server, startDevice }, runTest) => runTest(await startRoom(server, startDevice)),
});

export async function startRoom(server: TestServer, startDevice: StartDevice): Promise<Devices> {
  const [hostUser, guestUser] = await Promise.all([server.signIn('Host'), server.signIn('Guest')]);
  const hostRoom = await hostUser.createRoom();
  const guest = await startDevice(guestUser, await guestUser.joinRoom(hostRoom.code));
  const host = await startDevice(hostUser, hostRoom);
  await waitUntilJoined(host, guest);
  return { host, guest };
}

export async function waitUntilJoined(...devices: TestDevice[]) {
  for (const { session } of devices) await waitUntil(() => expect(session.state.getState().isPartnerOnline).toBe(true));
}

/** Waits until every device shows exactly what the server has stored. Returns the stored strokes in paint order. */
export async function waitForSamePicture(...devices: TestDevice[]) {
  for (const device of devices) await device.waitForEmptyOutbox();
  const storedStrokes = await devices[0]!.user.fetchAllStrokes(devices[0]!.room.code);
  for (const device of devices) await device.waitForPicture(storedStrokes);
  return storedStrokes;
}

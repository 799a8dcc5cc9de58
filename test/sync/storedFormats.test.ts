import { expect, test } from 'vitest';
import { getVisibleIds } from './support/drawing';
import { flushMicrotasks, startMemoryDevice, startMemoryRoom } from './support/memoryDevice';

const STORED_ID = '11111111-1111-4111-8111-111111111111';
const UNDONE_ID = '22222222-2222-4222-8222-222222222222';
const UNSENT_ID = '33333333-3333-4333-8333-333333333333';

/** Installed apps hold data like this. Never edit it: add a fixture for each new version. */
const VERSION_1_ITEMS = {
  'room/blue-owl-17/room': `{"version":1,"data":{"code":"blue-owl-17","status":"waiting","rev":2,"zone":"left",
    "seat":"seat-1","members":[{"zone":"left","online":true,"lastSeen":"2027-01-01T10:00:00.000Z","graceMs":0,
    "displayName":"Ada"}],"epoch":"epoch-1"}}`,
  'room/blue-owl-17/segment/a': `{"version":1,"data":{"seat":"seat-1","epoch":"epoch-1","revRanges":[[0,2]],"strokes":[
    {"id":"${STORED_ID}","zone":"left","brush":"neon","color":"#FF2E88","size":12,"opacity":1,"seed":7,
     "points":[10,20,0,1,2,16],"status":"done","mine":true,"createdAt":"2027-01-01T10:00:01.000Z","seq":1,"order":1,"rev":1},
    {"id":"${UNDONE_ID}","zone":"left","brush":"spray","color":"#000000","size":30,"opacity":1,"seed":8,
     "points":[30,40,0],"status":"done","mine":true,"createdAt":"2027-01-01T10:00:02.000Z","seq":2,"order":2,"rev":2}]}}`,
  'room/blue-owl-17/redo': `{"version":1,"data":["${UNDONE_ID}"]}`,
  'outbox/c': `{"version":1,"data":{"sequence":1798797603000,"seat":"seat-1","createdAt":"2027-01-01T10:00:03.000Z",
    "change":{"name":"stroke:end","payload":{"id":"${UNSENT_ID}","zone":"left","brush":"highlighter","color":"#FFC82E",
    "size":24,"opacity":0.35,"seed":9,"points":[50,60,0,-3,4,17],"code":"blue-owl-17","seat":"seat-1"}}}}`,
  'outbox/b': `{"version":1,"data":{"sequence":1798797604000,"seat":"seat-1","createdAt":"2027-01-01T10:00:04.000Z",
    "change":{"name":"stroke:status","payload":{"code":"blue-owl-17","id":"${UNDONE_ID}","status":"undone"}}}}`,
  'outbox/a': `{"version":1,"data":{"sequence":1798797605000,"seat":"seat-1","createdAt":"2027-01-01T10:00:05.000Z",
    "change":{"name":"stroke:cancel","payload":{"code":"blue-owl-17","id":"44444444-4444-4444-8444-444444444444"}}}}`,
};

async function openVersion1Disk() {
  const { server } = await startMemoryRoom();
  server.seats.left = 'seat-1';
  const items = new Map(Object.entries(VERSION_1_ITEMS));
  return { server, device: await startMemoryDevice(server, 'left', { items, isOnline: false }) };
}

test('version 1 of the room, its segments and the outbox opens offline', async () => {
  const { device } = await openVersion1Disk();

  expect(device.errors).toEqual([]);
  expect(device.client.state.getState().pendingCount).toBe(3);
  expect(device.session.state.getState()).toMatchObject({
    room: { seat: 'seat-1', members: [{ displayName: 'Ada' }] },
    strokes: {
      left: [
        { id: STORED_ID, brush: 'neon', points: [10, 20, 0, 1, 2, 16] },
        { id: UNSENT_ID, opacity: 0.35, points: [50, 60, 0, -3, 4, 17], createdAt: '2027-01-01T10:00:03.000Z' },
      ],
    },
  });
});

test('version 1 of the redo stack is read', async () => {
  const { device } = await openVersion1Disk();

  device.session.redo();
  await flushMicrotasks();

  expect(getVisibleIds(device.session)).toEqual([STORED_ID, UNDONE_ID, UNSENT_ID]);
});

test('a version 1 outbox entry is sent', async () => {
  const { server, device } = await openVersion1Disk();

  await device.setOnline(true);

  expect(server.strokes.get(UNSENT_ID)).toMatchObject({ brush: 'highlighter', points: [50, 60, 0, -3, 4, 17] });
});

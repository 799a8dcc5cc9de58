import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { RoomCopy } from '../../../packages/sync/src/copy/roomCopy';
import { DeviceStorage } from '../../../packages/sync/src/storage/deviceStorage';
import type { RunSql } from '../../support/database';
import { waitUntil } from '../../support/waitUntil';
import { getLiveIds } from '../support/drawing';
import type { TestDevice } from '../support/testDevice';
import type { StoredStroke } from './zoneModel';

/** Restores every link, waits for every outbox to drain, and returns the room's rows in paint order. */
export async function drainDevices(devices: TestDevice[], runSql: RunSql) {
  for (const device of devices) device.goOnline();
  // A device may notice a recent cut only now; it reconnects without its backoff delay.
  const subscriptions = devices.map((device) => device.connection.onStatusChange(() => device.goOnline()));
  for (const device of devices) await device.waitForEmptyOutbox();

  // The server commits in order, so this no-op is acknowledged only after the part of any interrupted stroke is stored.
  const { connection, room } = devices[0]!;
  await waitUntil(() => connection.sendRequest('stroke:cancel', { code: room.code, id: randomUUID() }));

  const storedStrokes = await runSql<StoredStroke>(
    'select id, zone, points, status, paint_order as "order", rev from strokes where room_code = $1 order by paint_order',
    [room.code],
  );
  for (const unsubscribe of subscriptions) unsubscribe();
  return storedStrokes;
}

/** Waits until the device's screen and disk both match `storedStrokes`. */
export async function verifyDevice(device: TestDevice, storedStrokes: StoredStroke[]) {
  await device.waitForPicture(storedStrokes);
  await waitUntil(() => expect(getLiveIds(device.session), 'live strokes').toEqual([]));

  const expectedLines = storedStrokes.map((stroke) =>
    formatRecord({ ...stroke, mine: stroke.zone === device.room.zone }),
  );
  await waitUntil(async () => {
    const copy = new RoomCopy(device.room.code, new DeviceStorage(device.storage, () => {}), randomUUID);
    await copy.loadFromDisk();
    const strokes = [...copy.strokes.values()].sort((first, second) => first.order - second.order);
    expect(strokes.map(formatRecord), 'copy on disk').toEqual(expectedLines);
    expect(copy.cursor, 'cursor on disk').toBe(Math.max(0, ...storedStrokes.map(({ rev }) => rev)));
    expect(device.storage.getKeys('outbox/'), 'outbox on disk').toEqual([]);
  });
}

function formatRecord({ id, status, order, rev, mine, points }: StoredStroke & { mine: boolean }) {
  return JSON.stringify({ id, status, order, rev, mine, points });
}

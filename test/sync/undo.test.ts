import { expect, test } from 'vitest';
import { beginTestStroke, drawStroke, drawStrokes, getVisibleIds } from './support/drawing';
import { flushMicrotasks, startMemoryDevice, startMemoryRoom } from './support/memoryDevice';

test("undo and redo change only the user's own strokes, on both devices", async () => {
  const { host, guest } = await startMemoryRoom();
  const hostIds = drawStrokes(host.session, 2);
  const guestIds = drawStrokes(guest.session, 2);
  await flushMicrotasks();

  host.session.undo();
  host.session.undo();
  expect(host.session.state.getState()).toMatchObject({ canUndo: false, canRedo: true });
  host.session.redo();
  await flushMicrotasks();

  for (const { session } of [host, guest]) {
    expect(getVisibleIds(session, 'left')).toEqual([hostIds[0]]);
    expect(getVisibleIds(session, 'right')).toEqual(guestIds);
  }
});

test('a new stroke clears the redo stack', async () => {
  const { host } = await startMemoryRoom();
  drawStroke(host.session);
  host.session.undo();

  const id = drawStroke(host.session);
  host.session.redo();

  expect(host.session.state.getState().canRedo).toBe(false);
  expect(getVisibleIds(host.session)).toEqual([id]);
});

test('a cancelled stroke keeps the redo stack', async () => {
  const { host } = await startMemoryRoom();
  const id = drawStroke(host.session);
  host.session.undo();

  beginTestStroke(host.session).writer.cancel();
  host.session.redo();

  expect(getVisibleIds(host.session)).toEqual([id]);
});

test('an unsent stroke can be undone offline and redone after a restart', async () => {
  const { host, guest } = await startMemoryRoom();
  await host.setOnline(false);
  const ids = drawStrokes(host.session, 3);
  host.session.undo();
  host.session.undo();
  await flushMicrotasks();

  const restartedHost = await host.restart({ isOnline: false });
  expect(getVisibleIds(restartedHost.session)).toEqual(ids.slice(0, 1));
  restartedHost.session.redo();
  await restartedHost.setOnline(true);

  expect(getVisibleIds(guest.session)).toEqual(ids.slice(0, 2));
});

test('a redone stroke returns to its paint order', async () => {
  const { server, host } = await startMemoryRoom();
  const tablet = await startMemoryDevice(server, 'left');
  const firstId = drawStroke(host.session);
  host.session.undo();
  const secondId = drawStroke(tablet.session);
  await flushMicrotasks();

  host.session.redo();

  expect(getVisibleIds(host.session)).toEqual([firstId, secondId]);
});

test("redo skips a stroke that the account's other device has redone", async () => {
  const { server, host } = await startMemoryRoom();
  const ids = drawStrokes(host.session, 2);
  const tablet = await startMemoryDevice(server, 'left');
  tablet.session.undo();
  host.session.undo();
  host.session.undo();
  await flushMicrotasks();
  tablet.session.redo();
  await flushMicrotasks();

  host.session.redo();

  expect(getVisibleIds(host.session)).toEqual(ids);
  expect(host.session.state.getState().canRedo).toBe(false);
});

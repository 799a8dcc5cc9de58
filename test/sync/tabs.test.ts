import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { drawStroke, drawStrokes, getVisibleIds } from './support/drawing';
import { flushMicrotasks, startMemoryDevice, startMemoryRoom } from './support/memoryDevice';

/** The host has the room open in two browser tabs, which share one storage. */
async function openTwoTabs() {
  const { server, host: firstTab, guest } = await startMemoryRoom();
  const secondTab = await startMemoryDevice(server, 'left', { items: firstTab.storage.items });
  return { server, firstTab, secondTab, guest };
}

test('strokes drawn offline in two tabs in the same millisecond all survive a restart', async () => {
  const { firstTab, secondTab, guest } = await openTwoTabs();
  await firstTab.setOnline(false);
  await secondTab.setOnline(false);
  const ids = [...drawStrokes(firstTab.session, 3), ...drawStrokes(secondTab.session, 3)];
  await flushMicrotasks();

  await firstTab.restart({ isOnline: true });

  expect(getVisibleIds(guest.session).toSorted()).toEqual(ids.toSorted());
});

test('a tab sends the strokes of a tab that was closed offline', async () => {
  const { firstTab, secondTab, guest } = await openTwoTabs();
  await firstTab.setOnline(false);
  await secondTab.setOnline(false);
  const ids = drawStrokes(firstTab.session, 3);
  await firstTab.client.close();

  await secondTab.setOnline(true);

  expect(getVisibleIds(guest.session)).toEqual(ids);
  expect(getVisibleIds(secondTab.session)).toEqual(ids);
});

test.each(['reloadOutbox', 'resync'] as const)("%s finds another tab's unsent stroke", async (methodName) => {
  const { firstTab, secondTab } = await openTwoTabs();
  await firstTab.setOnline(false);
  await secondTab.setOnline(false);
  vi.spyOn(secondTab.connection, 'reconnect').mockReturnValue();
  drawStroke(firstTab.session);
  await flushMicrotasks();

  secondTab.client[methodName]();
  await flushMicrotasks();

  expect(secondTab.client.state.getState().pendingCount).toBe(1);
  expect(secondTab.session.state.getState().hasUnsentChanges).toBe(true);
});

test('a tab does not repeat an undo that another tab has sent and redone', async () => {
  const { server, host: firstTab, guest } = await startMemoryRoom();
  await firstTab.setOnline(false);
  const id = drawStroke(firstTab.session);
  firstTab.session.undo();
  await flushMicrotasks();
  const secondTab = await startMemoryDevice(server, 'left', { items: firstTab.storage.items, isOnline: false });
  await firstTab.setOnline(true);
  firstTab.session.redo();
  await flushMicrotasks();

  await secondTab.setOnline(true);

  expect(getVisibleIds(guest.session)).toEqual([id]);
  expect(getVisibleIds(secondTab.session)).toEqual([id]);
});

test('the shared copy never claims a stroke that it lacks', async () => {
  const step = fc.record({
    tabIndex: fc.nat(1),
    action: fc.constantFrom('draw', 'undo', 'guestDraw', 'guestUndo', 'disconnect', 'connect', 'reload'),
    pointCount: fc.constantFrom(3, 3, 5_000),
  });
  const property = fc.asyncProperty(fc.array(step, { maxLength: 80, size: 'max' }), async (steps) => {
    const { server, firstTab, secondTab, guest } = await openTwoTabs();
    const tabs = [firstTab, secondTab];
    for (const { tabIndex, action, pointCount } of steps) {
      const tab = tabs[tabIndex]!;
      if (action === 'draw') drawStroke(tab.session, pointCount);
      if (action === 'undo') tab.session.undo();
      if (action === 'guestDraw') drawStroke(guest.session, pointCount);
      if (action === 'guestUndo') guest.session.undo();
      if (action === 'connect') await tab.setOnline(true);
      if (action === 'disconnect' || action === 'reload') await tab.setOnline(false);
      if (action === 'reload') tabs[tabIndex] = await startMemoryDevice(server, 'left', { items: tab.storage.items });
      await flushMicrotasks();
    }

    const { session } = await firstTab.restart({ isOnline: true });

    const expectedStrokes = [...server.strokes.values()].filter(({ status }) => status !== 'undone');
    for (const zone of ['left', 'right'] as const) {
      const expectedIds = expectedStrokes.filter((stroke) => stroke.zone === zone).map(({ id }) => id);
      expect(getVisibleIds(session, zone)).toEqual(expectedIds);
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 10 });
});

import { strokePageSchema } from '@halfsies/shared';
import { describe, expect, it } from 'vitest';
import { createDraft, seedStrokes } from '../support/strokes';
import {
  connectDevice,
  connectWatcher,
  createActiveRoom,
  createPoints,
  getIds,
  runConcurrently,
  startFileServer,
} from './fixtures';

const server = await startFileServer();

describe('stroke:end', () => {
  it('broadcasts the stored stroke to the other devices, each with its own `mine`', async () => {
    const { code, host, guest } = await createActiveRoom(server);
    const hostTablet = await connectWatcher(host, code);
    const draft = await host.storeStroke();
    await Promise.all([guest.flushBroadcasts(), hostTablet.flushBroadcasts()]);

    const expected = { ...draft, status: 'done', seq: 1, order: 1, rev: 1, createdAt: expect.any(String) };
    expect(guest.getPayloads('stroke:end')).toEqual([{ ...expected, mine: false }]);
    expect(hostTablet.getPayloads('stroke:end')).toEqual([{ ...expected, mine: true }]);
    expect(host.getPayloads('stroke:end')).toEqual([]);
  });

  it('needs neither room:join nor a callback', async () => {
    const { host, guest } = await createActiveRoom(server);
    const draft = createDraft(host.room);
    (await connectDevice(host)).socket.emit('stroke:end', draft);
    expect(await guest.waitForBroadcast('stroke:end')).toMatchObject(draft);
  });

  it.each([{ seed: 2 ** 32 - 1 }, { seed: -(2 ** 31) }, { opacity: 0.35 }, { color: '#aBcDeF' }])(
    'stores %o exactly',
    async (fields) => {
      const { host } = await createActiveRoom(server);
      await host.storeStroke(fields);
      expect(await host.fetchStrokes()).toMatchObject([fields]);
    },
  );

  it('numbers `seq` per author and `order` per room', async () => {
    const { host, guest } = await createActiveRoom(server);
    for (const author of [host, guest, host]) await author.storeStroke();
    expect(await host.fetchStrokes()).toMatchObject([
      { seq: 1, order: 1 },
      { seq: 1, order: 2 },
      { seq: 2, order: 3 },
    ]);
  });

  it("clamps the points to the author's zone", async () => {
    const { guest } = await createActiveRoom(server);
    await guest.storeStroke({ points: [1010, 10, 0, -500, -500, 16, 5000, 5000, 16] });
    expect(await guest.fetchStrokes()).toMatchObject([{ points: [1010, 10, 0, -10, -10, 16, 999, 1399, 16] }]);
  });

  it.each(['stroke:start', 'stroke:end'])("refuses the partner's zone in %s", async (name) => {
    const { host, guest } = await createActiveRoom(server);
    expect(await guest.sendEvent(name, createDraft(host.room))).toEqual({
      ok: false,
      code: 'wrong_zone',
      message: 'Draw in your half',
    });
  });

  it('stores a repeated stroke once', async () => {
    const { host, guest } = await createActiveRoom(server);
    const draft = createDraft(host.room);
    const acknowledgements = await runConcurrently(3, () => host.sendEvent('stroke:end', draft));
    await guest.flushBroadcasts();
    expect(acknowledgements).toMatchObject(Array(3).fill({ ok: true, rev: 1, order: 1 }));
    expect(guest.getPayloads('stroke:end')).toHaveLength(1);
  });

  it('acknowledges a later repeat with the fields of the first acknowledgement', async () => {
    const { host } = await createActiveRoom(server);
    const draft = createDraft(host.room);
    const expected = await host.sendEvent('stroke:end', draft);
    expect(await host.sendEvent('stroke:end', draft)).toEqual(expected);
  });

  it('does not reverse an undo when repeated', async () => {
    const { host } = await createActiveRoom(server);
    const draft = await host.storeStroke();
    await host.setStatus(draft.id, 'undone');
    expect(await host.sendEvent('stroke:end', draft)).toMatchObject({ ok: true, status: 'undone', rev: 2 });
  });
});

describe('stroke:status', () => {
  it('raises the rev by one for each change and not for a repeat', async () => {
    const { code, host, guest } = await createActiveRoom(server);
    const { id } = await host.storeStroke();
    const acknowledgements = await Promise.all(
      ['undone', 'undone', 'done'].map((status) => host.setStatus(id, status)),
    );
    await guest.flushBroadcasts();

    expect(acknowledgements.map(({ rev }) => rev)).toEqual([2, 2, 3]);
    expect(guest.getPayloads('stroke:status')).toEqual([
      { code, id, status: 'undone', rev: 2 },
      { code, id, status: 'done', rev: 3 },
    ]);
  });

  it('is acknowledged after the stroke:end that was sent before it', async () => {
    const { host } = await createActiveRoom(server);
    const revs: number[] = [];
    await runConcurrently(5, () => {
      const draft = createDraft(host.room);
      const requests = [host.sendEvent('stroke:end', draft), host.setStatus(draft.id, 'undone')];
      return Promise.all(requests.map((request) => request.then(({ rev }) => revs.push(rev))));
    });
    expect(revs).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
  });

  it('refuses an unknown stroke without failing the next change', async () => {
    const { host } = await createActiveRoom(server);
    const draft = createDraft(host.room);
    const acknowledgements = await Promise.all([
      host.setStatus(draft.id, 'undone'),
      host.sendEvent('stroke:end', draft),
    ]);
    expect(acknowledgements).toMatchObject([{ code: 'stroke_not_found' }, { ok: true, rev: 1 }]);
  });

  it("applies each socket's pipelined changes in order while both members write", async () => {
    const { host, guest } = await createActiveRoom(server);
    const drafts = Array.from({ length: 200 }, (_, index) => createDraft(index % 2 ? guest.room : host.room));
    const acknowledgements = await Promise.all(
      drafts.flatMap((draft) => {
        const author = draft.zone === 'left' ? host : guest;
        return [author.sendEvent('stroke:end', draft), author.setStatus(draft.id, 'undone')];
      }),
    );

    const revs = acknowledgements.map(({ rev }) => rev).sort((first, second) => first - second);
    expect(revs).toEqual(Array.from({ length: 400 }, (_, index) => index + 1));
    const undoneStrokes = (await host.fetchStrokes()).filter(({ status }) => status === 'undone');
    for (const zone of ['left', 'right']) {
      const isInZone = (stroke) => stroke.zone === zone;
      expect(getIds(undoneStrokes.filter(isInZone))).toEqual(getIds(drafts.filter(isInZone)));
    }
  });
});

describe('GET /rooms/:code/strokes', () => {
  it('returns only the strokes that changed after the given rev', async () => {
    const { code, host } = await createActiveRoom(server);
    const { id } = await host.storeStroke();
    await host.storeStroke();
    await host.setStatus(id, 'undone');
    const page = strokePageSchema.parse(await host.fetchStrokePage(code, 2));
    expect(page).toMatchObject({ strokes: [{ id, status: 'undone', order: 1, rev: 3 }], rev: 3, more: false });
  });

  it("returns the room's rev, seat and epoch when nothing changed", async () => {
    const { code, host } = await createActiveRoom(server);
    await host.storeStroke();
    const { seat, epoch } = host.room;
    expect(await host.fetchStrokePage(code, 1)).toEqual({ strokes: [], rev: 1, more: false, seat, epoch });
  });

  it.each([
    { strokeCount: 2_500, pointCount: 3 },
    { strokeCount: 30, pointCount: 5_000 },
  ])('splits $strokeCount strokes of $pointCount points into compressed pages', async ({ strokeCount, pointCount }) => {
    const { code, host } = await createActiveRoom(server);
    const points = createPoints(pointCount);
    const drafts = Array.from({ length: strokeCount }, () => createDraft(host.room, { points }));
    await seedStrokes(server.databaseUrl, code, drafts);

    const { headers, body } = await host.request('GET', `/rooms/${code}/strokes`);
    expect(headers.get('content-encoding')).toBe('gzip');
    expect(body.more).toBe(true);
    expect(await host.fetchStrokeIds()).toEqual(getIds(drafts));
  });

  it.each([
    { pointCount: 3, expectedCount: 2 },
    { pointCount: 5_000, expectedCount: 1 },
  ])('returns $expectedCount strokes of $pointCount points at limit=2', async ({ pointCount, expectedCount }) => {
    const { code, host } = await createActiveRoom(server);
    for (let index = 0; index < 3; index++) await host.storeStroke({ points: createPoints(pointCount) });
    const page = await host.fetchStrokePage(code, 0, 2);
    expect(page).toMatchObject({ rev: expectedCount, more: true });
    expect(page.strokes).toHaveLength(expectedCount);
  });
});

describe('reconciliation', () => {
  it('announces a rev whose broadcast never arrived', async () => {
    const { code, host, guest } = await createActiveRoom(server);
    await seedStrokes(server.databaseUrl, code, [createDraft(host.room)]);
    expect(await guest.waitForBroadcast('room:update')).toMatchObject({ code, zone: 'right', rev: 1 });
  });
});

import { expect, it, onTestFinished } from 'vitest';
import { startServerProcess } from '../support/server';
import { connectSocket } from '../support/sockets';
import { createDraft } from '../support/strokes';
import { waitUntil } from '../support/waitUntil';
import { createActiveRoom, getIds, runConcurrently, stopAfterTest } from './fixtures';

const PIPELINE_DEPTH = 5;

/** Sends strokes continuously, and resends the unacknowledged ones in order after each reconnect. */
async function startAuthor(server) {
  const user = await server.signIn('Author');
  const room = await user.createRoom();
  const acknowledged = [];
  const outbox = [];
  let isRunning = true;
  let socket;

  function sendDraft(draft) {
    socket.emit('stroke:end', draft, ({ order }) => {
      outbox.splice(outbox.indexOf(draft), 1);
      acknowledged.push({ id: draft.id, order });
      if (isRunning) sendDraft(enqueueDraft());
    });
  }

  function enqueueDraft() {
    outbox.push(createDraft(room));
    return outbox.at(-1);
  }

  async function connectAndResend() {
    socket = await waitUntil(() => connectSocket(user));
    socket.on('disconnect', connectAndResend);
    outbox.forEach(sendDraft);
  }

  while (outbox.length < PIPELINE_DEPTH) enqueueDraft();
  await connectAndResend();
  onTestFinished(() => void socket.off().close());

  return {
    async waitForProgress() {
      const expectedCount = acknowledged.length + 2 * PIPELINE_DEPTH;
      await waitUntil(() => expect(acknowledged.length).toBeGreaterThan(expectedCount));
    },
    async stopAndVerify() {
      isRunning = false;
      await waitUntil(() => expect(getIds(outbox)).toEqual([]));
      expect((await user.fetchAllStrokes(room.code)).map(({ id, order }) => ({ id, order }))).toEqual(acknowledged);
    },
  };
}

function terminateBackends(server) {
  return server.runSql(`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'halfsies'`);
}

it.each([
  { fault: 'SIGKILL', repeatCount: 2, injectFault: (server) => server.restart() },
  { fault: 'terminated database connections', repeatCount: 6, injectFault: terminateBackends },
])(
  'keeps every acknowledged stroke, once and in order, through $fault under load',
  { timeout: 90_000 },
  async ({ repeatCount, injectFault }) => {
    const server = await stopAfterTest(startServerProcess());
    const authors = await runConcurrently(12, () => startAuthor(server));
    const waitForProgress = () => Promise.all(authors.map((author) => author.waitForProgress()));

    for (let round = 0; round < repeatCount; round++) {
      await waitForProgress();
      await injectFault(server);
    }
    await waitForProgress();
    await Promise.all(authors.map((author) => author.stopAndVerify()));
  },
);

it('leaves nobody online after a crash', { timeout: 60_000 }, async () => {
  const server = await stopAfterTest(startServerProcess());
  const { code, host } = await createActiveRoom(server);
  await server.restart();
  expect((await host.joinRoom(code)).members).toMatchObject([{ online: false }, { online: false }]);
});

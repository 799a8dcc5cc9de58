import { execFile } from 'node:child_process';
import { rm } from 'node:fs/promises';
import { connect } from 'node:net';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { bundleServer } from '../../apps/server/scripts/bundle';
import { replaceDatabaseName } from '../../dev/server/database';
import { spawnServer, stopProcess } from '../support/childProcess';
import { createTestDatabase } from '../support/database';
import { findFreePort } from '../support/ports';
import { startServerProcess } from '../support/server';
import { createDraft } from '../support/strokes';
import { createTestUser } from '../support/users';
import { connectWatcher, startFileServer, stopAfterTest } from './fixtures';
import { createWebRoot, INDEX_HTML } from './webRoot';

const BUNDLE_FILE = `apps/server/dist/main-${process.pid}.js`;

// Issues the sessions that the production process reads from the same database.
const signInServer = await startFileServer();
const settings = {
  DATABASE_URL: signInServer.databaseUrl,
  PUBLIC_URL: 'https://halfsies.example',
  GOOGLE_CLIENT_ID: 'client-id',
  HOST: '127.0.0.1',
  WEB_ROOT: await createWebRoot(),
};

/** Runs an entry point that must refuse to start, and returns its message. */
async function getStartupMessage(nodeArguments: string[], env: object) {
  const { exitCode, stderr } = await new Promise((resolve) => {
    execFile(process.execPath, nodeArguments, { env, timeout: 25_000 }, (error, _stdout, stderr) =>
      resolve({ exitCode: error?.code, stderr }),
    );
  });
  expect(exitCode).toBe(1);
  expect(stderr).not.toMatch(/^\s+at /m);
  return stderr;
}

describe('the production entry', () => {
  beforeAll(() => bundleServer('apps/server/src/main.ts', BUNDLE_FILE));
  afterAll(() => Promise.all([rm(BUNDLE_FILE), rm(`${BUNDLE_FILE}.map`)]));

  async function startProductionServer() {
    const port = await findFreePort();
    const child = await spawnServer([BUNDLE_FILE], { ...settings, PORT: String(port) });
    onTestFinished(() => stopProcess(child, 'SIGKILL'));
    return { child, url: `http://127.0.0.1:${port}` };
  }

  it('fails to build when it includes a file from dev/', async () => {
    await expect(bundleServer('dev/server/main.ts', BUNDLE_FILE)).rejects.toThrow('dev/server/identityProvider.ts');
  });

  it('names every missing setting', async () => {
    expect(await getStartupMessage([BUNDLE_FILE], {})).toMatch(/DATABASE_URL.*PUBLIC_URL.*GOOGLE_CLIENT_ID/s);
  });

  it.each([
    ['a missing web build', { WEB_ROOT: 'missing' }, 'npm run build'],
    ['a port in use', { PORT: signInServer.port }, 'EADDRINUSE'],
    [
      'a missing database',
      { DATABASE_URL: replaceDatabaseName(settings.DATABASE_URL, 'halfsies_missing') },
      'Check DATABASE_URL',
    ],
  ])('explains %s', async (_description, overrides, expectedText) => {
    expect(await getStartupMessage([BUNDLE_FILE], { ...settings, ...overrides })).toContain(expectedText);
  });

  it('serves the web app and no development route', async () => {
    const { url } = await startProductionServer();
    expect(await (await fetch(url)).text()).toBe(INDEX_HTML);
    expect((await fetch(`${url}/dev/authorize`)).status).toBe(404);
    expect((await fetch(`${url}/dev/id-token`, { method: 'POST' })).status).toBe(404);
  });

  it('exits cleanly on SIGTERM while a connection is open and unused', async () => {
    const { child, url } = await startProductionServer();
    const connection = connect(Number(new URL(url).port), settings.HOST);
    onTestFinished(() => void connection.destroy());
    await fetch(`${url}/health`);
    await stopProcess(child, 'SIGTERM');
    expect(child.exitCode).toBe(0);
  });

  it('acknowledges accepted changes and stores live strokes on SIGTERM', async () => {
    const { child, url } = await startProductionServer();
    const user = await signInServer.signIn('Ada');
    const room = await user.createRoom();
    const device = await connectWatcher(createTestUser(url, user), room.code);
    const disconnectReason = new Promise((resolve) => device.socket.on('disconnect', resolve));
    const acknowledgements = Array.from({ length: 50 }, () => device.sendEvent('stroke:end', createDraft(room)));
    const liveStroke = await device.startStroke();

    await stopProcess(child, 'SIGTERM');
    expect(child.exitCode).toBe(0);
    expect(await disconnectReason).toBe('transport close');
    expect(await Promise.all(acknowledgements)).toMatchObject(Array(50).fill({ ok: true }));
    expect((await user.fetchAllStrokes(room.code))[50]).toMatchObject({ id: liveStroke.id, status: 'drawing' });
  });
});

describe('the development entry', () => {
  const nodeArguments = ['--import', 'tsx', 'dev/server/main.ts'];

  it('creates a missing database', async () => {
    const database = await createTestDatabase();
    await database.drop();
    onTestFinished(database.drop);
    const server = await stopAfterTest(startServerProcess({ databaseUrl: database.url }));
    expect((await server.signIn('Ada')).displayName).toBe('Ada');
  });

  it('says what to start when PostgreSQL is unreachable', async () => {
    const address = `127.0.0.1:${await findFreePort()}`;
    expect(await getStartupMessage(nodeArguments, { DATABASE_URL: `postgres://user:secret@${address}/halfsies` })).toBe(
      `Cannot reach PostgreSQL at ${address} (ECONNREFUSED). Start it, or set DATABASE_URL to a running server.\n`,
    );
  });

  it('says what to set when PostgreSQL rejects the credentials', async () => {
    const url = Object.assign(new URL(settings.DATABASE_URL), { username: 'halfsies_unknown_user' });
    expect(await getStartupMessage(nodeArguments, { DATABASE_URL: url.href })).toMatch(
      /rejected the credentials.*Set DATABASE_URL/,
    );
  });
});

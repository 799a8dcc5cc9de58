import { fileURLToPath } from 'node:url';
import type { Environment } from '../../apps/server/src/config';
import { createLogger } from '../../apps/server/src/lib/logger';
import { createIdentityProvider } from '../../dev/server/identityProvider';
import { parseDevConfig, startDevServer } from '../../dev/server/server';
import { spawnServer, stopProcess } from './childProcess';
import { createSqlRunner, createTestDatabase } from './database';
import { findFreePort, LOOPBACK_ADDRESS } from './ports';
import { signIn } from './users';

const DEV_ENTRY_FILE = fileURLToPath(new URL('../../dev/server/main.ts', import.meta.url));

type ServerOptions = {
  /** Default: a new database, which `stop` drops. */
  databaseUrl?: string;
  redisUrl?: string;
  /** Default: a free port. */
  port?: number;
  /** A web build to serve, with the production headers. */
  webRoot?: string;
  /** Any other settings. */
  environment?: Environment;
  /** Receives each line of the server's log. Default: the log is discarded. */
  onLogLine?: (line: string) => void;
};

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

async function allocateResources(options: ServerOptions) {
  const database = options.databaseUrl ? { url: options.databaseUrl, drop: undefined } : await createTestDatabase();
  const port = options.port ?? (await findFreePort());
  const url = `http://${LOOPBACK_ADDRESS}:${port}`;
  const environment: Environment = {
    DATABASE_URL: database.url,
    REDIS_URL: options.redisUrl,
    WEB_ROOT: options.webRoot,
    PORT: String(port),
    PUBLIC_URL: url,
    ...options.environment,
  };
  const handle = {
    url,
    port,
    databaseUrl: database.url,
    runSql: createSqlRunner(database.url),
    signIn: (name: string, subject?: string) => signIn(url, name, subject),
  };
  return { environment, handle, dropDatabase: database.drop };
}

/** Starts the real server in this process, with the stand-in sign-in provider. */
export async function startTestServer(options: ServerOptions = {}) {
  const { environment, handle, dropDatabase } = await allocateResources(options);
  const config = parseDevConfig(environment);
  const provider = await createIdentityProvider();
  const logger = options.onLogLine ? createLogger('debug', { write: options.onLogLine }) : createLogger('silent');
  let app = await startDevServer(config, provider, logger);

  return {
    ...handle,
    provider,
    /** Drains the server and keeps its database. `restart` starts it again. */
    shutDown: async () => await app.close(),
    /** Drains the server, if it is running, and starts it on the same port and database. */
    restart: async () => {
      await app.close();
      app = await startDevServer(config, provider, logger);
    },
    stop: async () => {
      await app.close();
      await dropDatabase?.();
    },
  };
}

/** Starts the development entry as a child process. */
export async function startServerProcess(options: ServerOptions = {}) {
  const { environment, handle, dropDatabase } = await allocateResources(options);
  const nodeArguments = ['--import', 'tsx', DEV_ENTRY_FILE];
  let child = await spawnServer(nodeArguments, environment, options.onLogLine);

  return {
    ...handle,
    /** Resolves when the process has exited. The database stays. */
    kill: (signal: NodeJS.Signals = 'SIGKILL') => stopProcess(child, signal),
    /** Sends SIGKILL, if the process is running, and starts another on the same port and database. */
    restart: async () => {
      await stopProcess(child, 'SIGKILL');
      child = await spawnServer(nodeArguments, environment, options.onLogLine);
    },
    stop: async () => {
      await stopProcess(child, 'SIGKILL');
      await dropDatabase?.();
    },
  };
}

import type { Config } from './config';
import { getRootCause, StartupError } from './lib/errors';
import type { App } from './routes/types';

/** Below the 10 s after which Docker sends SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 9_000;

export async function startListening(app: App, { HOST: host, PORT: port }: Config): Promise<void> {
  try {
    await app.listen({ host, port });
  } catch (error) {
    await app.close();
    const { code, message } = getRootCause(error);
    throw new StartupError(`Cannot listen on ${host}:${port} (${code ?? message}). Set HOST or PORT.`, {
      cause: error,
    });
  }
}

async function shutDown(app: App): Promise<void> {
  app.log.info('Draining connections');
  setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS);
  await app.close();
  process.exit(0);
}

/** Runs an entry point: prints a `StartupError` without a stack trace, and drains on SIGTERM and SIGINT. */
export async function runServerProcess(startServer: () => Promise<App>): Promise<void> {
  try {
    const app = await startServer();
    // The listeners stay installed, because npm forwards a signal that the process group has already received.
    await new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
    await shutDown(app);
  } catch (error) {
    if (!(error instanceof StartupError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}

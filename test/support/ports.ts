import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';

export const LOOPBACK_ADDRESS = '127.0.0.1';

/** Below the ephemeral range, so that no outgoing connection takes the port while its server restarts. */
const PORT_RANGE = [20_000, 32_000] as const;

export async function findFreePort(): Promise<number> {
  const port = randomInt(...PORT_RANGE);
  const server = createServer().listen(port, LOOPBACK_ADDRESS);
  try {
    await once(server, 'listening');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'EADDRINUSE') return findFreePort();
    throw error;
  }
  await once(server.close(), 'close');
  return port;
}

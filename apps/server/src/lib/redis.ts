import { Redis } from 'ioredis';
import type { Logger } from './logger';

const COMMAND_TIMEOUT_MS = 1_000;
const RECONNECT_DELAY_MS = 500;
const KEEP_ALIVE_DELAY_MS = 5_000;

export type RedisClients = { publisher: Redis; subscriber: Redis; keyPrefix: string };

/** The adapter ignores the promises of its subscription commands, and an unhandled rejection ends the process. */
class Subscriber extends Redis {
  override sendCommand(...[command, stream]: Parameters<Redis['sendCommand']>): unknown {
    if (command.name.endsWith('subscribe')) command.promise.catch((error: unknown) => this.emit('error', error));
    return super.sendCommand(command, stream);
  }
}

/** Resolves even if Redis is unreachable: the clients keep retrying, and stored strokes do not depend on them. */
export async function connectRedis(url: string, keyPrefix: string, logger: Logger): Promise<RedisClients> {
  const options = { lazyConnect: true, keepAlive: KEEP_ALIVE_DELAY_MS, retryStrategy: () => RECONNECT_DELAY_MS };
  // The adapter delivers to local sockets only after a publish settles, so publishing must fail fast.
  const publisher = new Redis(url, {
    ...options,
    enableOfflineQueue: false,
    maxRetriesPerRequest: 0,
    commandTimeout: COMMAND_TIMEOUT_MS,
    socketTimeout: 2 * COMMAND_TIMEOUT_MS,
  });
  const subscriber = new Subscriber(url, { ...options, maxRetriesPerRequest: null });

  const clients = [publisher, subscriber];
  for (const client of clients) client.on('error', (error) => logger.warn({ err: error }, 'Redis connection failed'));
  await Promise.allSettled(clients.map((client) => client.connect()));
  return { publisher, subscriber, keyPrefix };
}

import type { Server } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import Fastify, { LogController } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { JWTVerifyGetKey } from 'jose';
import type { Config } from './config';
import { getDatabaseName } from './db/client';
import { openDatabase } from './db/database';
import { migrateDatabase } from './db/migrate';
import type { Logger } from './lib/logger';
import { createMetrics } from './lib/metrics';
import { connectRedis } from './lib/redis';
import { registerRoutes } from './routes';
import { sendError } from './routes/errorHandler';
import type { App } from './routes/types';
import { endAllPresenceLeases } from './services/presence';
import { attachSocketServer } from './socket/server';

const MAX_BODY_BYTES = 16 * 1024;
const REQUEST_TIMEOUT_MS = 30_000;
const HTTP_DRAIN_TIMEOUT_MS = 3_000;
const IDLE_CHECK_INTERVAL_MS = 50;
const POLLED_PATHS = ['/health', '/metrics'];

/** What an entry point supplies. */
export type Services = { googleKeySet: JWTVerifyGetKey; logger: Logger };

/**
 * `server.close()` closes only the connections that are idle at that moment, and then waits for the others: one that
 * finishes its request and stays alive, or one that a browser opened in advance and never used.
 */
async function closeRemainingConnections(server: Server): Promise<void> {
  for (let elapsedMs = 0; elapsedMs < HTTP_DRAIN_TIMEOUT_MS; elapsedMs += IDLE_CHECK_INTERVAL_MS) {
    await sleep(IDLE_CHECK_INTERVAL_MS, undefined, { ref: false });
    server.closeIdleConnections();
  }
  server.closeAllConnections();
}

/** Migrates the database and builds the HTTP and socket server. `app.close()` drains and releases everything. */
export async function createApp(config: Config, { googleKeySet, logger }: Services): Promise<App> {
  await migrateDatabase(config.DATABASE_URL);
  const db = openDatabase(config.DATABASE_URL, logger);
  // Deployments with different database names can share one Redis.
  const keyPrefix = `halfsies:${getDatabaseName(config.DATABASE_URL)}:`;
  const redis = config.REDIS_URL ? await connectRedis(config.REDIS_URL, keyPrefix, logger) : undefined;
  if (!redis) await endAllPresenceLeases(db);

  const app = Fastify({
    loggerInstance: logger,
    logController: new LogController({ disableRequestLogging: (request) => POLLED_PATHS.includes(request.url) }),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.TRUST_PROXY,
    frameworkErrors: sendError,
    return503OnClosing: false,
  }).withTypeProvider<ZodTypeProvider>();
  const metrics = createMetrics();
  const { notifier, drainSockets } = attachSocketServer(app.server, { db, redis, logger, metrics });

  app.addHook('preClose', async () => {
    await drainSockets();
    void closeRemainingConnections(app.server);
  });
  app.addHook('onClose', async () => {
    await db.$client.end();
    redis?.publisher.disconnect();
    redis?.subscriber.disconnect();
  });

  await registerRoutes(app, { config, db, redis, googleKeySet, metrics, notifier });
  return app;
}

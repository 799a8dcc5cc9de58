import { sql } from 'drizzle-orm';
import { collectDefaultMetrics } from 'prom-client';
import { RequestError } from '../lib/errors';
import { computeSha256Hex } from '../lib/sha256';
import { getBearerToken } from './bearerToken';
import type { App, RouteContext } from './types';

export function registerOperationsRoutes(app: App, { config, db, metrics }: RouteContext): void {
  app.get('/health', async () => {
    await db.execute(sql`select 1`);
    return { status: 'ok' };
  });

  if (config.METRICS_TOKEN === undefined) return;
  // Comparing hashes reveals nothing about the token through timing.
  const metricsTokenHash = computeSha256Hex(config.METRICS_TOKEN);
  collectDefaultMetrics({ register: metrics.registry });

  app.addHook('onResponse', (request, reply, done) => {
    const labels = { method: request.method, route: request.routeOptions.url ?? 'unmatched', status: reply.statusCode };
    metrics.httpDuration.observe(labels, reply.elapsedTime / 1000);
    done();
  });

  app.get('/metrics', async (request, reply) => {
    if (computeSha256Hex(getBearerToken(request) ?? '') !== metricsTokenHash) throw new RequestError('unauthorized');
    return reply.type(metrics.registry.contentType).send(await metrics.registry.metrics());
  });
}

import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { JWTVerifyGetKey } from 'jose';
import type { Session } from '../auth/sessions';
import type { Config } from '../config';
import type { Database } from '../db/database';
import type { Metrics } from '../lib/metrics';
import type { RedisClients } from '../lib/redis';
import type { Notifier } from '../socket/notifier';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set only on routes that require a session. */
    session: Session;
  }
}

export type App = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export type RouteContext = {
  config: Config;
  db: Database;
  redis: RedisClients | undefined;
  googleKeySet: JWTVerifyGetKey;
  metrics: Metrics;
  notifier: Notifier;
};

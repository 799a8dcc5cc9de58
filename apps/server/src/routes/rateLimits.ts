import { normalizeIP, type RateLimitOptions } from '@fastify/rate-limit';
import type { ErrorCode } from '@halfsies/shared';
import type { FastifyReply } from 'fastify';
import { RequestError } from '../lib/errors';
import { computeSha256Hex } from '../lib/sha256';
import type { App } from './types';

/** The number of counters that each limit keeps in memory when there is no Redis. */
const COUNTER_CAPACITY = 50_000;

export type RateLimits = ReturnType<typeof createRateLimits>;

function createLimiter(app: App, errorCode: ErrorCode, options: RateLimitOptions) {
  const limitOptions: RateLimitOptions = { cache: COUNTER_CAPACITY, ...options };
  const checkLimit = app.createRateLimit(limitOptions);
  return {
    /** Counts the request, and throws if it exceeds the limit. */
    async consumeAttempt(reply: FastifyReply): Promise<void> {
      const limit = await checkLimit(reply.request);
      if (limit.isAllowed || !limit.isExceeded) return;
      reply.header('retry-after', limit.ttlInSeconds);
      await this.refundAttempt(reply);
      throw new RequestError(errorCode);
    },

    async refundAttempt(reply: FastifyReply): Promise<void> {
      await checkLimit(reply.request, { refund: true });
    },

    /** Counts `action` only if it is refused. Reserving the attempt first also limits concurrent requests. */
    async limitRefusals<Result>(reply: FastifyReply, action: () => Promise<Result>): Promise<Result> {
      await this.consumeAttempt(reply);
      let isRefused = false;
      try {
        return await action();
      } catch (error) {
        isRefused = error instanceof RequestError && error.code !== errorCode;
        throw error;
      } finally {
        if (!isRefused) await this.refundAttempt(reply);
      }
    },
  };
}

function createAccountLimiter(app: App, errorCode: ErrorCode, options: RateLimitOptions) {
  return createLimiter(app, errorCode, {
    ...options,
    keyGenerator: (request) => `${errorCode}:${computeSha256Hex(request.session.userId)}`,
  });
}

export function createRateLimits(app: App) {
  return {
    requests: createAccountLimiter(app, 'rate_limited', { max: 6_000, timeWindow: '1 minute' }),
    createdRooms: createAccountLimiter(app, 'too_many_rooms', { max: 60, timeWindow: '1 hour' }),
    failedJoinsByAccount: createAccountLimiter(app, 'too_many_joins', { max: 10, timeWindow: '10 minutes' }),
    failedJoinsByAddress: createLimiter(app, 'too_many_joins', {
      max: 200,
      timeWindow: '10 minutes',
      keyGenerator: (request) => `address:${computeSha256Hex(normalizeIP(request.ip))}`,
    }),
  };
}

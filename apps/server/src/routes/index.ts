import compress from '@fastify/compress';
import rateLimit from '@fastify/rate-limit';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { authenticateToken } from '../auth/sessions';
import { registerAccountRoutes } from './account';
import { registerAppLinkRoutes } from './appLinks';
import { getBearerToken } from './bearerToken';
import { sendError, throwNotFound } from './errorHandler';
import { registerJsonParser } from './jsonParser';
import { registerOperationsRoutes } from './operations';
import { createRateLimits } from './rateLimits';
import { registerRoomRoutes } from './rooms';
import { registerSecurityHeaders } from './securityHeaders';
import { registerSignInRoutes } from './signIn';
import type { App, RouteContext } from './types';
import { registerWebApp } from './webApp';

async function registerSessionRoutes(app: App, context: RouteContext): Promise<void> {
  const { db, redis } = context;
  // With `skipOnError`, a Redis outage suspends the rate limits instead of the API.
  await app.register(rateLimit, {
    global: false,
    redis: redis?.publisher,
    nameSpace: redis?.keyPrefix,
    skipOnError: true,
  });
  await app.register(compress, { encodings: ['gzip'], zlibOptions: { level: 4 }, globalDecompression: false });
  const limits = createRateLimits(app);

  app.decorateRequest('session');
  app.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    request.session = await authenticateToken(db, getBearerToken(request));
    await limits.requests.consumeAttempt(reply);
  });

  registerAccountRoutes(app, context);
  registerRoomRoutes(app, context, limits);
}

export async function registerRoutes(app: App, context: RouteContext): Promise<void> {
  const { config } = context;
  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(sendError);
  registerJsonParser(app);
  await registerSecurityHeaders(app, config);

  registerOperationsRoutes(app, context);
  registerSignInRoutes(app, context);
  registerAppLinkRoutes(app, context);
  await app.register(registerSessionRoutes, context);
  if (config.WEB_ROOT) await registerWebApp(app, config.WEB_ROOT, config.PUBLIC_URL);
  else app.setNotFoundHandler(throwNotFound);
}

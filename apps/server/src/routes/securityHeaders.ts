import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import type { Config } from '../config';
import type { App } from './types';

const PREFLIGHT_MAX_AGE_SECONDS = 7_200;

export async function registerSecurityHeaders(app: App, config: Config): Promise<void> {
  // Older WebKit does not match WebSocket URLs against 'self'.
  const socketOrigin = config.PUBLIC_URL.replace(/^http/, 'ws');
  const sentryOrigins = config.SENTRY_ORIGIN ? [config.SENTRY_ORIGIN] : [];

  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // CanvasKit is WebAssembly.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        // react-native-web inserts style elements.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'blob:', 'data:'],
        connectSrc: ["'self'", 'blob:', 'data:', socketOrigin, ...sentryOrigins],
        workerSrc: ["'self'"],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
    // Any opener policy disconnects the sign-in popup from the app when the popup returns from Google.
    crossOriginOpenerPolicy: false,
    xFrameOptions: { action: 'deny' },
  });

  await app.register(cors, {
    origin: [config.PUBLIC_URL, ...config.CORS_ORIGINS],
    methods: ['GET', 'HEAD', 'POST', 'PATCH', 'DELETE'],
    maxAge: PREFLIGHT_MAX_AGE_SECONDS,
  });
}

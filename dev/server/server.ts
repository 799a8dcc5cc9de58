import { createApp } from '../../apps/server/src/app';
import { parseConfig, type Config, type Environment } from '../../apps/server/src/config';
import type { Logger } from '../../apps/server/src/lib/logger';
import { startListening } from '../../apps/server/src/process';
import type { App } from '../../apps/server/src/routes/types';
import DEV_PORTS from '../mobile/ports.json' with { type: 'json' };
import { DEFAULT_DATABASE_URL } from './database';
import { DEV_CLIENT_ID, type IdentityProvider } from './identityProvider';
import { registerProviderRoutes } from './providerRoutes';

/** Gives every required setting a default, listens on loopback, and allows the origin of Expo's dev server. */
export function parseDevConfig(environment: Environment): Config {
  const config = parseConfig(environment, {
    DATABASE_URL: DEFAULT_DATABASE_URL,
    GOOGLE_CLIENT_ID: DEV_CLIENT_ID,
    HOST: '127.0.0.1',
    PORT: String(DEV_PORTS.server),
    PUBLIC_URL: `http://localhost:${environment.PORT || DEV_PORTS.server}`,
  });
  const hostnames = new Set(['localhost', '127.0.0.1', new URL(config.PUBLIC_URL).hostname]);
  const expoOrigins = [...hostnames].map((hostname) => `http://${hostname}:${DEV_PORTS.app}`);
  return { ...config, CORS_ORIGINS: [...config.CORS_ORIGINS, ...expoOrigins] };
}

/** Starts the real server, with `provider` in place of Google. */
export async function startDevServer(config: Config, provider: IdentityProvider, logger: Logger): Promise<App> {
  const app = await createApp(config, { googleKeySet: provider.keySet, logger });
  registerProviderRoutes(app, config, provider);
  await startListening(app, config);
  return app;
}

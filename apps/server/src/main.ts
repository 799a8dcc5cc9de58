import { createRemoteJWKSet } from 'jose';
import { createApp } from './app';
import { GOOGLE_KEY_SET_URL } from './auth/googleIdToken';
import { parseConfig } from './config';
import { createLogger } from './lib/logger';
import { DEFAULT_WEB_ROOT } from './paths';
import { runServerProcess, startListening } from './process';

await runServerProcess(async () => {
  const config = parseConfig(process.env, { WEB_ROOT: DEFAULT_WEB_ROOT });
  const app = await createApp(config, {
    googleKeySet: createRemoteJWKSet(new URL(GOOGLE_KEY_SET_URL)),
    logger: createLogger(config.LOG_LEVEL),
  });
  await startListening(app, config);
  return app;
});

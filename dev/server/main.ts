import { createLogger } from '../../apps/server/src/lib/logger';
import { runServerProcess } from '../../apps/server/src/process';
import { createDatabaseIfMissing } from './database';
import { createIdentityProvider } from './identityProvider';
import { parseDevConfig, startDevServer } from './server';

await runServerProcess(async () => {
  const config = parseDevConfig({ LOG_LEVEL: 'warn', ...process.env });
  await createDatabaseIfMissing(config.DATABASE_URL);
  const provider = await createIdentityProvider(config.GOOGLE_CLIENT_ID);
  const app = await startDevServer(config, provider, createLogger(config.LOG_LEVEL));
  console.log(`Server listening at ${config.PUBLIC_URL}`);
  return app;
});

import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

export const SERVER_HOST = 'halfsies.example.com';

const APP_DIRECTORY = fileURLToPath(new URL('../../apps/mobile', import.meta.url));
const EXPO_CLI_FILE = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs Expo's CLI on the production app, without the network or a developer's `.env`. Returns its output. */
export async function runExpo(...cliArguments: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)(process.execPath, [EXPO_CLI_FILE, ...cliArguments], {
    cwd: APP_DIRECTORY,
    env: {
      ...process.env,
      EXPO_PUBLIC_API_URL: `https://${SERVER_HOST}`,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
    },
  });
  return stdout;
}

import { networkInterfaces } from 'node:os';
import { setTimeout } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import concurrently from 'concurrently';
import DEV_PORTS from './mobile/ports.json' with { type: 'json' };

const POLL_INTERVAL_MS = 250;

async function waitForResponse(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => null))?.ok) await setTimeout(POLL_INTERVAL_MS);
}

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const address =
    process.env.LAN_ADDRESS || addresses.find((info) => info?.family === 'IPv4' && !info.internal)?.address;
  if (address) return address;
  console.error('--lan found no IPv4 address. Connect to a network, or set LAN_ADDRESS.');
  process.exit(1);
}

const { lan: isLan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
const hostname = isLan ? findLanAddress() : 'localhost';
const serverUrl = `http://${hostname}:${DEV_PORTS.server}`;

const { result } = concurrently(
  [
    {
      name: 'server',
      command: 'npm run --silent dev:server',
      env: { HOST: isLan ? '0.0.0.0' : '127.0.0.1', PORT: DEV_PORTS.server, PUBLIC_URL: serverUrl },
    },
    {
      name: 'app',
      command: `expo start dev/mobile --dev-client --port ${DEV_PORTS.app} --host ${isLan ? 'lan' : 'localhost'}`,
      env: {
        EXPO_PUBLIC_API_URL: serverUrl,
        EXPO_OFFLINE: 1,
        EXPO_NO_TELEMETRY: 1,
        // Skips the download of React Native DevTools' desktop shell.
        EXPO_UNSTABLE_HEADLESS: 1,
      },
    },
  ],
  { killOthersOn: ['success', 'failure'], prefixColors: ['magenta', 'cyan'] },
);
result.then(
  () => process.exit(0),
  () => process.exit(1),
);

await waitForResponse(`http://127.0.0.1:${DEV_PORTS.server}/health`);
await waitForResponse(`http://127.0.0.1:${DEV_PORTS.app}/status`);
console.log(`
Halfsies is running. The first page load compiles the app, which can take a minute. Ctrl-C stops it.

  Player one: open http://localhost:${DEV_PORTS.app}, sign in as Mina and create a room.
  Player two: open the same address in a private window, sign in as Theo and enter the room's code.`);
if (isLan) console.log(`  On a phone: open the development build and enter http://${hostname}:${DEV_PORTS.app}`);

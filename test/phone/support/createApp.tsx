import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { createSocketConnection } from '@halfsies/sync';
import { ExpoRoot } from 'expo-router';
import { queryClient } from '../../../apps/mobile/src/shared/api';
import { ServicesContext, type Services } from '../../../apps/mobile/src/shared/model';

const ROUTES_DIRECTORY = join(__dirname, '../../../apps/mobile/app');

/** The equivalent of Metro's `require.context`. It loads every route at once, into the current module registry. */
function createRouteContext() {
  const paths = readdirSync(ROUTES_DIRECTORY, { recursive: true, encoding: 'utf8' }).filter((path) =>
    /\.tsx?$/.test(path),
  );
  const routes = new Map(paths.map((path) => [`./${path}`, jest.requireActual(join(ROUTES_DIRECTORY, path))]));
  return Object.assign((key: string) => routes.get(key), { keys: () => [...routes.keys()] });
}

/** The tests' entry point: the real routes, with the stand-in sign-in provider. */
export function createApp({ serverUrl, ...overrides }: Partial<Services>) {
  // Garbage collection timers would keep Jest's worker alive.
  queryClient.setQueryDefaults([], { gcTime: Infinity });
  queryClient.setMutationDefaults([], { gcTime: Infinity });
  const services: Services = {
    serverUrl,
    inviteOrigin: serverUrl,
    authorizationEndpoint: `${serverUrl}/dev/authorize`,
    createConnection: (token) => createSocketConnection({ url: serverUrl, token }),
    sentryDsn: undefined,
    ...overrides,
  };
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={createRouteContext()} />
    </ServicesContext>
  );
}

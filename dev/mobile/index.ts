import { startApp } from '@halfsies/mobile/startApp';
import { createSocketConnection } from '@halfsies/sync';
import { LogBox } from 'react-native';
import DEV_PORTS from './ports.json';

// Dripsy reads this deprecated component on import. The app does not render it.
LogBox.ignoreLogs(['SafeAreaView has been deprecated']);

const serverUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://localhost:${DEV_PORTS.server}`;

startApp({
  serverUrl,
  inviteOrigin: `http://${new URL(serverUrl).hostname}:${DEV_PORTS.app}`,
  authorizationEndpoint: `${serverUrl}/dev/authorize`,
  createConnection: (token) => createSocketConnection({ url: serverUrl, token }),
  sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
});

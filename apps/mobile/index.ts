import { createSocketConnection } from '@halfsies/sync';
import { getServerUrl } from '#shared/config';
import { startApp } from './startApp';

const serverUrl = getServerUrl();

startApp({
  serverUrl,
  inviteOrigin: serverUrl,
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  createConnection: (token) => createSocketConnection({ url: serverUrl, token }),
  sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
});

import type { RealtimeConnection } from '@halfsies/sync';
import { createRequiredContext } from '#shared/lib';

/** What the app talks to. The entry point supplies it. */
export type Services = {
  serverUrl: string;
  /** The origin that serves the web app, for invite links. */
  inviteOrigin: string;
  /** The OpenID Connect provider's sign-in page. */
  authorizationEndpoint: string;
  createConnection: (token: string) => RealtimeConnection;
  sentryDsn: string | undefined;
};

export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');

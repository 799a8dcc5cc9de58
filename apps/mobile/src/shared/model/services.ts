import type { RealtimeConnection } from '@halfsies/sync';
import { createRequiredContext } from '#shared/lib';

/** The app's external dependencies, injected by the entry point. */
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

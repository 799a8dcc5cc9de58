import { signInRequestSchema } from '@halfsies/shared';
import { verifyGoogleIdToken } from '../auth/googleIdToken';
import { HANDOFF_PAGE, HANDOFF_SCRIPT } from '../auth/handoffPage';
import { signInUser } from '../services/accounts';
import type { App, RouteContext } from './types';

export function registerSignInRoutes(app: App, { config, db, googleKeySet }: RouteContext): void {
  const clientId = config.GOOGLE_CLIENT_ID;

  app.get('/auth/config', () => ({ clientId }));

  app.post('/auth/google', { schema: { body: signInRequestSchema } }, async ({ body }) => {
    const identity = await verifyGoogleIdToken(body.idToken, body.nonce, { keySet: googleKeySet, clientId });
    return signInUser(db, identity);
  });

  app.get('/auth/handoff', (_request, reply) => reply.type('text/html; charset=utf-8').send(HANDOFF_PAGE));
  app.get('/auth/handoff.js', (_request, reply) => reply.type('text/javascript').send(HANDOFF_SCRIPT));
}

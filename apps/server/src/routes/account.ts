import { renameRequestSchema, savedColorRequestSchema } from '@halfsies/shared';
import { deleteSession } from '../auth/sessions';
import { deleteAccount, renameUser } from '../services/accounts';
import { addSavedColor, listSavedColors, removeSavedColor } from '../services/colors';
import { listRoomCodes } from '../services/seats';
import { getUser } from '../services/users';
import type { App, RouteContext } from './types';

export function registerAccountRoutes(app: App, { db, notifier }: RouteContext): void {
  app.post('/auth/sign-out', async ({ session }, reply) => {
    await deleteSession(db, session);
    await notifier.notifySessionsDeleted(session.userId);
    return reply.code(204).send();
  });

  app.get('/me', ({ session }) => getUser(db, session.userId));

  app.patch('/me', { schema: { body: renameRequestSchema } }, async ({ session, body }) => {
    const user = await renameUser(db, session.userId, body.displayName);
    await notifier.notifyRoomsChanged(await listRoomCodes(db, session.userId));
    return user;
  });

  app.delete('/me', async ({ session }, reply) => {
    const codes = await deleteAccount(db, session.userId);
    await notifier.notifySessionsDeleted(session.userId);
    await notifier.notifyRoomsChanged(codes);
    return reply.code(204).send();
  });

  app.get('/me/colors', ({ session }) => listSavedColors(db, session.userId));

  app.post('/me/colors', { schema: { body: savedColorRequestSchema } }, ({ session, body }) =>
    addSavedColor(db, session.userId, body.hex),
  );

  app.delete('/me/colors', { schema: { querystring: savedColorRequestSchema } }, ({ session, query }) =>
    removeSavedColor(db, session.userId, query.hex),
  );
}

import { joinRequestSchema, memberReferenceSchema, roomReferenceSchema, strokePageQuerySchema } from '@halfsies/shared';
import { createRoom, joinRoom, listRecentRooms } from '../services/rooms';
import { removeMember } from '../services/seats';
import { getStrokePage } from '../services/strokes/history';
import type { RateLimits } from './rateLimits';
import type { App, RouteContext } from './types';

export function registerRoomRoutes(app: App, { db, notifier }: RouteContext, limits: RateLimits): void {
  app.post('/rooms', async ({ session }, reply) => {
    await limits.createdRooms.consumeAttempt(reply);
    const room = await createRoom(db, session.userId);
    return reply.code(201).send(room);
  });

  app.post('/rooms/join', { schema: { body: joinRequestSchema } }, async ({ session, body }, reply) => {
    const room = await limits.failedJoinsByAccount.limitRefusals(reply, () =>
      limits.failedJoinsByAddress.limitRefusals(reply, () => joinRoom(db, session.userId, body.code)),
    );
    await notifier.notifyRoomsChanged([room.code]);
    return room;
  });

  app.get('/rooms/recent', ({ session }) => listRecentRooms(db, session.userId));

  app.delete('/rooms/:code/members/:zone', { schema: { params: memberReferenceSchema } }, async (request, reply) => {
    const { code, zone } = request.params;
    await removeMember(db, request.session.userId, code, zone);
    await notifier.notifyRoomsChanged([code]);
    return reply.code(204).send();
  });

  app.get(
    '/rooms/:code/strokes',
    { schema: { params: roomReferenceSchema, querystring: strokePageQuerySchema } },
    ({ session, params, query }) => getStrokePage(db, session.userId, params.code, query),
  );
}

import type { BroadcastEventMap, DeviceEventMap } from '@halfsies/shared';
import type { Server, Socket } from 'socket.io';
import type { Session } from '../auth/sessions';

/** Events between server processes. Redis can lose them, so stored state never depends on one. */
type ClusterEventMap = {
  'rooms:changed': (codes: string[]) => void;
  'sessions:deleted': (userId: string) => void;
  'instance:connected': (instanceKey: string) => void;
  'live:replay': (code: string, socketId: string) => void;
};

/** `instanceKey` identifies one running app, which has at most one socket. */
type SocketData = { session: Session; instanceKey: string };

export type SocketServer = Server<DeviceEventMap, BroadcastEventMap, ClusterEventMap, SocketData>;
export type DeviceSocket = Socket<DeviceEventMap, BroadcastEventMap, ClusterEventMap, SocketData>;

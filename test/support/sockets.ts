import type {
  Acknowledgement,
  BroadcastEventMap,
  DeviceEventMap,
  DeviceEventName,
  DeviceEventPayloads,
} from '@halfsies/shared';
import { io, type Socket } from 'socket.io-client';

export type ClientSocket = Socket<BroadcastEventMap, DeviceEventMap>;

/** Opens a plain Socket.IO connection that never reconnects. Rejects if the handshake fails. */
export function connectSocket(
  { serverUrl, token }: { serverUrl: string; token: string },
  instanceId?: string,
): Promise<ClientSocket> {
  const socket: ClientSocket = io(serverUrl, {
    auth: { token, instanceId },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  return new Promise((resolve, reject) => {
    socket.once('connect', () => resolve(socket));
    socket.once('connect_error', reject);
    socket.io.once('close', (reason) => setImmediate(() => reject(new Error(reason))));
  });
}

export function sendRequest<Name extends DeviceEventName>(
  socket: ClientSocket,
  name: Name,
  payload: DeviceEventPayloads[Name],
): Promise<Acknowledgement<Name>> {
  return (socket as Socket).emitWithAck<string>(name, payload) as Promise<Acknowledgement<Name>>;
}

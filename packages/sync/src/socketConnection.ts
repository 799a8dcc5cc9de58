import type { Acknowledgement, ErrorCode } from '@halfsies/shared';
import { createNanoEvents } from 'nanoevents';
import { io, type Socket } from 'socket.io-client';
import { createStore } from 'zustand/vanilla';
import { getRetryDelay } from './backoff';
import type { ConnectionStatus, RealtimeConnection } from './ports';
import { Timer } from './timer';

const CONNECT_TIMEOUT_MS = 10_000;
/** `reconnect` keeps a handshake that is younger than this. An older one may have begun on a network that is gone. */
const HANDSHAKE_GRACE_MS = 3_000;
const ACKNOWLEDGEMENT_TIMEOUT_MS = 15_000;
/** A server that accepts connections but fails every write closes them sooner, so the backoff keeps growing. */
const STABLE_CONNECTION_MS = 2_000;
const UNAUTHORIZED_MESSAGE: ErrorCode = 'unauthorized';

/**
 * Each attempt uses a new socket instead of Socket.IO's own reconnection. That reconnection stops after a refused
 * handshake or a server-side disconnect, and it replays its send buffer ahead of the outbox, out of order.
 */
export function createSocketConnection({ url, token }: { url: string; token: string }): RealtimeConnection {
  const status = createStore<ConnectionStatus>(() => 'connecting');
  const broadcasts = createNanoEvents();
  const transportEvents = createNanoEvents<{ packet: () => void }>();
  const backoffTimer = new Timer();
  // Lets the server close the previous socket, whose delayed events could otherwise arrive after the resent ones.
  const instanceId = Math.random().toString(36).slice(2);
  let failureCount = 0;
  let isClosed = false;
  let handshakeStartTime = 0;
  let socket = openSocket();

  function openSocket(): Socket {
    handshakeStartTime = Date.now();
    return io(url, {
      auth: { token, instanceId },
      transports: ['websocket'],
      timeout: CONNECT_TIMEOUT_MS,
      forceNew: true,
      reconnection: false,
    })
      .on('connect', () => {
        socket.io.engine.on('packet', () => transportEvents.emit('packet'));
        backoffTimer.start(STABLE_CONNECTION_MS, () => (failureCount = 0));
        status.setState('connected');
      })
      .on('connect_error', (error) => {
        if (error.message === UNAUTHORIZED_MESSAGE) closeConnection('unauthorized');
        else scheduleRetry();
      })
      .on('disconnect', scheduleRetry)
      .onAny((name: string, payload: unknown) => broadcasts.emit(name, payload));
  }

  function discardSocket(): void {
    backoffTimer.stop();
    socket.off().offAny().disconnect();
  }

  function scheduleRetry(): void {
    discardSocket();
    backoffTimer.start(getRetryDelay(failureCount++), replaceSocket);
    status.setState('disconnected');
  }

  function replaceSocket(): void {
    if (isClosed) return;
    discardSocket();
    socket = openSocket();
    if (status.getState() === 'connected') status.setState('connecting');
  }

  function closeConnection(finalStatus: ConnectionStatus): void {
    if (isClosed) return;
    isClosed = true;
    discardSocket();
    status.setState(finalStatus);
  }

  return {
    getStatus: status.getState,
    onStatusChange: (listener) => status.subscribe((nextStatus) => listener(nextStatus)),
    onBroadcast: (name, listener) => broadcasts.on(name, listener),
    onPacket: (listener) => transportEvents.on('packet', listener),
    sendEvent(name, payload) {
      if (socket.connected) socket.emit<string>(name, payload);
    },
    async sendRequest(name, payload) {
      const requestSocket = socket;
      if (!requestSocket.connected) throw new Error(`Cannot send ${name} while disconnected`);
      try {
        const request = requestSocket.timeout(ACKNOWLEDGEMENT_TIMEOUT_MS).emitWithAck<string>(name, payload);
        return (await request) as Acknowledgement<typeof name>;
      } catch (error) {
        // A timeout on a connected socket means that its transport is half-open.
        if (requestSocket.connected) scheduleRetry();
        throw error;
      }
    },
    reconnect() {
      const isHandshaking = socket.active && !socket.connected;
      if (!isHandshaking || Date.now() - handshakeStartTime >= HANDSHAKE_GRACE_MS) replaceSocket();
    },
    close: () => closeConnection('disconnected'),
  };
}

import type { RealtimeConnection } from '@halfsies/sync';

export type LossyConnection = RealtimeConnection & {
  /** While true, acknowledgements and broadcasts are lost. A new transport resets it. */
  isDroppingInbound: boolean;
  /** Called before each event is sent, and before each acknowledgement or broadcast is delivered. */
  onMessage: () => void;
};

/** Wraps a real connection, to inject faults between two messages. */
export function createLossyConnection(connection: RealtimeConnection): LossyConnection {
  /** A request whose acknowledgement is lost fails when its transport closes. */
  const rejectCallbacks: ((error: Error) => void)[] = [];

  function shouldDeliverInbound() {
    lossyConnection.onMessage();
    return !lossyConnection.isDroppingInbound;
  }

  const lossyConnection: LossyConnection = {
    ...connection,
    isDroppingInbound: false,
    onMessage: () => {},
    onBroadcast: (name, listener) =>
      connection.onBroadcast(name, (payload) => shouldDeliverInbound() && listener(payload)),
    sendEvent(name, payload) {
      lossyConnection.onMessage();
      connection.sendEvent(name, payload);
    },
    sendRequest(name, payload) {
      lossyConnection.onMessage();
      return new Promise((resolve, reject) => {
        rejectCallbacks.push(reject);
        connection.sendRequest(name, payload).then((result) => shouldDeliverInbound() && resolve(result), reject);
      });
    },
  };
  connection.onStatusChange((status) => {
    lossyConnection.isDroppingInbound = false;
    for (const reject of rejectCallbacks.splice(0)) reject(new Error(`Connection status is ${status}`));
  });
  return lossyConnection;
}

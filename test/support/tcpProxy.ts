import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { LOOPBACK_ADDRESS } from './ports';

const DEFAULT_PORTS: Record<string, number> = { 'postgres:': 5432, 'postgresql:': 5432, 'redis:': 6379 };

export type TcpProxy = Awaited<ReturnType<typeof startTcpProxy>>;

/** Starts a proxy in front of the HTTP, PostgreSQL or Redis server at `targetUrl`, to inject network faults. */
export async function startTcpProxy(targetUrl: string) {
  const target = new URL(targetUrl);
  const targetPort = Number(target.port || DEFAULT_PORTS[target.protocol]);
  const peerBySocket = new Map<Socket, Socket>();
  let mode: 'forwarding' | 'silent' | 'cut' = 'forwarding';

  function propagateClose(source: Socket): void {
    peerBySocket.get(source)?.destroySoon();
    peerBySocket.delete(source);
  }

  function forwardTraffic(source: Socket, destination: Socket): void {
    peerBySocket.set(source, destination);
    source.setNoDelay();
    source.on('data', (chunk) => destination.write(chunk));
    source.on('error', () => source.destroy());
    source.on('close', () => mode !== 'silent' && propagateClose(source));
    if (mode === 'silent') source.pause();
  }

  const server = createServer((client) => {
    if (mode === 'cut') return void client.destroy();
    const upstream = connect(targetPort, target.hostname);
    forwardTraffic(client, upstream);
    forwardTraffic(upstream, client);
  });
  await once(server.listen(0, LOOPBACK_ADDRESS), 'listening');

  const proxyUrl = new URL(targetUrl);
  proxyUrl.host = `${LOOPBACK_ADDRESS}:${(server.address() as AddressInfo).port}`;

  /** Closes every connection, and each new one until `restore`. */
  function cut(): void {
    mode = 'cut';
    for (const socket of peerBySocket.keys()) socket.destroy();
  }

  return {
    /** `targetUrl` with the proxy's host and port. */
    url: proxyUrl.href.replace(/\/$/, ''),
    cut,
    /** Holds back all data and closes, in both directions, until `restore` delivers or `cut` drops them. */
    silence: () => {
      mode = 'silent';
      for (const socket of peerBySocket.keys()) socket.pause();
    },
    restore: () => {
      mode = 'forwarding';
      for (const socket of peerBySocket.keys()) {
        if (socket.destroyed) propagateClose(socket);
        else socket.resume();
      }
    },
    stop: async () => {
      cut();
      await once(server.close(), 'close');
    },
  };
}

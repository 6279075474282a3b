import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

import pg from 'pg';

export interface DatabaseProxy {
  databaseUrl: string;
  /** Destroys current and new connections, as a stopped database does. */
  refuseConnections(): void;
  /** Keeps current and new connections open but forwards nothing, as a network partition does. */
  dropPackets(): void;
  /** Calls `dropPackets` at the first packet that contains `text`, and resolves then. */
  dropPacketsFrom(text: string): Promise<void>;
  /** Forwards new connections again. Those that dropped packets stay silent, as after a failover. */
  resumeForwarding(): void;
  close(): void;
}

interface Connection {
  sockets: Socket[];
  isDropping: boolean;
}

/** Starts a loopback TCP proxy to the database at `targetUrl`, for fault injection. */
export async function startDatabaseProxy(targetUrl: string): Promise<DatabaseProxy> {
  const { host, port } = new pg.Client(targetUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const connections = new Set<Connection>();
  let mode: 'forward' | 'refuse' | 'drop' = 'forward';
  let trigger: { text: string; resolve(): void } | undefined;

  function dropPackets(): void {
    mode = 'drop';
    for (const connection of connections) connection.isDropping = true;
  }

  function refuseConnections(): void {
    mode = 'refuse';
    for (const { sockets } of connections) for (const socket of sockets) socket.destroy();
    connections.clear();
  }

  function forwardPackets(connection: Connection, source: Socket, destination?: Socket): void {
    connection.sockets.push(source);
    function forwardEnd(): void {
      if (!connection.isDropping) destination?.end();
    }
    source.on('end', forwardEnd).on('error', forwardEnd);
    source.on('data', (packet) => {
      if (trigger && packet.includes(trigger.text)) {
        dropPackets();
        trigger.resolve();
      }
      if (!connection.isDropping) destination?.write(packet);
    });
  }

  const server = createServer({ allowHalfOpen: true, noDelay: true }, (clientSocket) => {
    if (mode === 'refuse') return void clientSocket.destroy();
    const connection: Connection = { sockets: [], isDropping: mode === 'drop' };
    const databaseSocket = connection.isDropping ? undefined : connect(target).setNoDelay();
    connections.add(connection);
    forwardPackets(connection, clientSocket, databaseSocket);
    if (databaseSocket) forwardPackets(connection, databaseSocket, clientSocket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const proxyUrl = new URL(targetUrl);
  proxyUrl.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  proxyUrl.search = '';
  return {
    databaseUrl: proxyUrl.href,
    refuseConnections,
    dropPackets,
    dropPacketsFrom: (text) => new Promise((resolve) => (trigger = { text, resolve })),
    resumeForwarding() {
      mode = 'forward';
      trigger = undefined;
    },
    close() {
      refuseConnections();
      server.close();
    },
  };
}

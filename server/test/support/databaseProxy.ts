import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { onTestFinished } from 'vitest';

const DEFAULT_MYSQL_PORT = 3306;

/** Forwards a loopback port to the test's MySQL server, so that a test can simulate its restart. */
export async function startDatabaseProxy(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let isOnline = true;
  const proxy = createServer((socket) => {
    if (!isOnline) {
      socket.destroy();
      return;
    }
    sockets.add(socket);
    const upstream = connect(Number(target.port || DEFAULT_MYSQL_PORT), target.hostname);
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    proxy.close();
  });
  const { port } = proxy.address() as AddressInfo;
  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${port}`;

  return {
    url: proxyUrl.href,
    /** Drops every connection. The port stays bound, because another process could take it. */
    stop() {
      isOnline = false;
      sockets.forEach((socket) => socket.destroy());
    },
    restart() {
      isOnline = true;
    },
  };
}

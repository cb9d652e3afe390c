import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { onTestFinished } from 'vitest';

const DEFAULT_MYSQL_PORT = 3306;

/** Forwards a loopback port to the test's MySQL server, so that a test can simulate its restart. */
export async function startDatabaseProxy(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  const proxy = createServer((socket) => {
    sockets.add(socket);
    const upstream = connect(Number(target.port || DEFAULT_MYSQL_PORT), target.hostname);
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const { port } = proxy.address() as AddressInfo;
  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${port}`;

  function stop() {
    proxy.close();
    sockets.forEach((socket) => socket.destroy());
  }
  onTestFinished(stop);

  return {
    url: proxyUrl.href,
    stop,
    restart: () => once(proxy.listen(port, '127.0.0.1'), 'listening'),
  };
}

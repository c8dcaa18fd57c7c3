import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

/** Stands between the server and a service on loopback, so that a test can take the service away and bring it back. */
export async function startRelay(serviceUrl) {
  const url = new URL(serviceUrl);
  const servicePort = url.port;
  const sockets = new Set();
  const relay = createServer((socket) => {
    sockets.add(socket);
    pipeline(socket, connect(servicePort, '127.0.0.1'), socket, () => sockets.delete(socket));
  });
  const listen = (port) => once(relay.unref().listen(port, '127.0.0.1'), 'listening');
  await listen(0);
  url.port = relay.address().port;

  return {
    url: url.href,
    cut() {
      relay.close();
      for (const socket of sockets) socket.destroy();
    },
    mend: () => listen(url.port),
  };
}

import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

/** Takes Sentry's envelopes on loopback. `env` points Tonight at it; while `down`, it drops every connection. */
export async function startCrashReceiver() {
  const receiver = { envelopes: [], down: false, dropped: 0 };
  const server = createServer(async (request, response) => {
    if (receiver.down) {
      receiver.dropped += 1;
      return request.socket.destroy();
    }
    receiver.envelopes.push(await text(request));
    response.writeHead(200, { 'access-control-allow-origin': '*' }).end('{}');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(receiver, {
    env: { SENTRY_DSN: `http://sample@127.0.0.1:${server.address().port}/1` },
    /** The exception of each event so far. An envelope's lines are its header, its item's header and the item. */
    crashes: () => receiver.envelopes.map((envelope) => JSON.parse(envelope.split('\n')[2]).exception.values.at(-1)),
    close() {
      server.closeAllConnections();
      return new Promise((resolve) => server.close(resolve));
    },
  });
}

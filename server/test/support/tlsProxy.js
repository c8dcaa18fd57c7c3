import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { request as forward } from 'node:http';
import { createServer, request } from 'node:https';
import { connect } from 'node:net';
import { pipeline } from 'node:stream';
import { text } from 'node:stream/consumers';

const CERTIFICATE =
  'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -keyout - -subj /CN=localhost -addext subjectAltName=IP:127.0.0.1';

/** A reverse proxy on loopback that ends TLS and appends to X-Forwarded-For, as nginx does. */
export async function startTlsProxy(serverUrl) {
  const pem = execFileSync('openssl', CERTIFICATE.split(' '), { stdio: 'pipe' });
  const headersOf = ({ headers, socket }) => ({
    ...headers,
    'x-forwarded-for': [headers['x-forwarded-for'] ?? [], socket.remoteAddress].flat().join(', '),
    'x-forwarded-proto': 'https',
  });
  const proxy = createServer({ key: pem, cert: pem }, (incoming, outgoing) => {
    const onward = forward(serverUrl + incoming.url, { method: incoming.method, headers: headersOf(incoming) });
    incoming.pipe(onward.on('response', (reply) => reply.pipe(outgoing.writeHead(reply.statusCode, reply.headers))));
  });
  proxy.on('upgrade', (incoming, socket) => {
    const onward = connect(new URL(serverUrl).port, '127.0.0.1');
    const lines = Object.entries(headersOf(incoming)).map((pair) => `${pair.join(': ')}\r\n`);
    onward.write(`GET ${incoming.url} HTTP/1.1\r\n${lines.join('')}\r\n`);
    pipeline(socket, onward, socket, () => {});
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const url = `https://127.0.0.1:${proxy.address().port}`;

  return {
    url,
    ca: pem,
    /** A GET from the loopback address `from`. */
    async get(path, from, headers) {
      const [reply] = await once(
        request(url + path, { ca: pem, localAddress: from, headers, agent: false }).end(),
        'response',
      );
      return { status: reply.statusCode, body: JSON.parse(await text(reply)) };
    },
    close: () => proxy.close(),
  };
}

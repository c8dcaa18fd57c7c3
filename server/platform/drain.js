import { SECOND_MS } from '@tonight/rules/durations';

const DRAIN_MS = 10 * SECOND_MS;
const SWEEP_MS = 50;

/** On closing, requests under way get time to finish, and no other connection holds the server up. */
export function drainOnClose(app) {
  const connections = new Set();
  app.server.on('connection', (socket) => connections.add(socket.once('close', () => connections.delete(socket))));

  app.addHook('preClose', async () => {
    if (!app.server.listening) return;
    const deadline = performance.now() + DRAIN_MS;
    // Node closes idle connections once, which misses those that fall idle later and those that never spoke.
    const sweep = setInterval(() => {
      app.server.closeIdleConnections();
      for (const socket of connections) if (!socket.bytesRead || performance.now() > deadline) socket.destroy();
    }, SWEEP_MS).unref();
    app.server.once('close', () => clearInterval(sweep));
  });
}

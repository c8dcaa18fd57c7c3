import { createAdapter } from '@socket.io/postgres-adapter';

const CONNECTIONS = 4;

/** Carries socket events between processes, through PostgreSQL. */
export function relayBetweenProcesses(app, io) {
  const pool = app.database.separatePool(CONNECTIONS);
  let wasCutOff = false;

  function adoptListener(client) {
    // Events were missed meanwhile. An app catches up when it reconnects, and its token is checked again.
    if (wasCutOff) for (const socket of io.sockets.sockets.values()) socket.conn.close();
    client.once('end', () => {
      wasCutOff = true;
      // The adapter takes a new connection but never gives the dead one back, which would drain the pool.
      client.release(true);
    });
  }
  pool.on('connect', (client) => client.on('newListener', (name) => name === 'notification' && adoptListener(client)));

  const logFailure = (err) => app.log.error({ err }, "Socket events can't reach other processes");
  io.adapter(createAdapter(pool, { errorHandler: logFailure }));
}

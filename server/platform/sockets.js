import { DAY_MS, SECOND_MS } from '@tonight/rules/durations';
import { Server } from 'socket.io';

import { refusalOfIssue, toRefusal } from './errors.js';
import { Refusal } from './refusal.js';
import { relayBetweenProcesses } from './socketRelay.js';

const PAYLOAD_BYTES = 64_000;
const EVENTS_A_WINDOW = 300;
const EVENT_WINDOW_MS = 10 * SECOND_MS;

const memberRoom = (id) => `member:${id}`;
const sessionRoom = (tokenHash) => `session:${tokenHash}`;

function eventBudget() {
  let used = 0;
  let refillAt = 0;
  return () => {
    if (performance.now() >= refillAt) [used, refillAt] = [0, performance.now() + EVENT_WINDOW_MS];
    if (++used > EVENTS_A_WINDOW) throw new Refusal(429, 'too_fast', "You're going too fast. Wait a moment.");
  };
}

/** Socket.IO for members. `authenticate(token)` gives the member, or throws a refusal. */
export function createSockets(app, authenticate) {
  const io = new Server(app.server, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: PAYLOAD_BYTES,
    connectTimeout: 10 * SECOND_MS,
  });
  if (app.database.shared) relayBetweenProcesses(app, io);
  const events = new Map();

  io.use((socket, next) =>
    authenticate(socket.handshake.auth.token).then(
      (member) => {
        socket.data = { memberId: member.id, tokenHash: member.tokenHash, sessionEndsAt: member.sessionEndsAt };
        next();
      },
      (error) => {
        const { status, body } = toRefusal(error, app.log);
        next(Object.assign(new Error(body.message), { data: { ...body, status } }));
      },
    ),
  );

  io.on('connection', (socket) => {
    const { memberId, tokenHash, sessionEndsAt } = socket.data;
    socket.join([memberRoom(memberId), sessionRoom(tokenHash)]);
    // The app reconnects by itself, and its token is then checked again.
    const recheck = setTimeout(() => socket.conn.close(), Math.min(DAY_MS, sessionEndsAt - app.clock.now()));
    socket.on('disconnect', () => clearTimeout(recheck));

    const spend = app.settings.rateLimits === 'on' ? eventBudget() : () => {};
    let turn = Promise.resolve();
    socket.onAny(async (name, ...rest) => {
      const acknowledge = typeof rest.at(-1) === 'function' ? rest.pop() : () => {};
      try {
        spend();
        const event = events.get(name);
        if (!event) throw new Refusal(404, 'not_found', 'There is no such event.');
        const { data, error } = event.schema.safeParse(rest[0]);
        if (error) throw refusalOfIssue(error.issues[0].message, error.issues[0].path);
        // One at a time, so that a socket's events take effect in the order that they were sent.
        const handled = turn.then(() => event.handler(data, socket));
        turn = handled.catch(() => {});
        acknowledge((await handled) ?? {});
      } catch (error) {
        acknowledge({ error: toRefusal(error, app.log).body });
      }
    });
  });

  app.addHook('preClose', async () => {
    // Closing the transport, unlike disconnecting, tells the app to come back.
    io.engine.close();
    await io.sockets.adapter.close();
  });

  return {
    io,
    /** The handler gets the checked payload and the socket. What it returns or throws is the acknowledgement. */
    on: (name, schema, handler) => void events.set(name, { schema, handler }),
    /** Reaches the members' sockets on every process. */
    tell(memberIds, name, ...payload) {
      if (memberIds.length) io.to(memberIds.map(memberRoom)).emit(name, ...payload);
    },
    disconnectMember: (id) => io.in(memberRoom(id)).disconnectSockets(true),
    disconnectSession: (tokenHash) => io.in(sessionRoom(tokenHash)).disconnectSockets(true),
  };
}

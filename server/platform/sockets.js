import { DAY_MS, SECOND_MS } from '@tonight/rules/durations';
import { Server } from 'socket.io';

import { Allowance } from './allowance.js';
import { refusalOfIssue, toRefusal } from './errors.js';
import { addressReader } from './network.js';
import { oneAtATime } from './oneAtATime.js';
import { Refusal, tooFast } from './refusal.js';
import { relayBetweenProcesses } from './socketRelay.js';

const PAYLOAD_BYTES = 64_000;
export const SOCKETS_A_MEMBER = 20;
export const EVENTS_A_WINDOW = 300;
const EVENT_WINDOW_MS = 10 * SECOND_MS;

const memberRoom = (id) => `member:${id}`;
const sessionRoom = (tokenHash) => `session:${tokenHash}`;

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

  const { throttle } = app;
  const addressOf = addressReader(app.settings.trustProxy);

  async function admit({ handshake, request }) {
    const { token } = handshake.auth;
    const authorization = typeof token === 'string' ? `Bearer ${token}` : undefined;
    throttle?.admit(authorization, { ip: addressOf(request) });
    const member = await authenticate(token);
    throttle?.proved(authorization);
    return member;
  }

  // The oldest goes, since it is most often one that a phone has already lost.
  function makeRoomFor(memberId) {
    const open = io.sockets.adapter.rooms.get(memberRoom(memberId));
    if (open?.size >= SOCKETS_A_MEMBER) io.sockets.sockets.get(open.values().next().value).disconnect(true);
  }

  io.use((socket, next) =>
    admit(socket).then(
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
    if (throttle) makeRoomFor(memberId);
    socket.join([memberRoom(memberId), sessionRoom(tokenHash)]);
    // The app reconnects by itself, and its token is then checked again.
    const recheck = setTimeout(() => socket.conn.close(), Math.min(DAY_MS, sessionEndsAt - app.clock.now()));
    socket.on('disconnect', () => clearTimeout(recheck));

    const allowance = new Allowance(EVENTS_A_WINDOW, EVENT_WINDOW_MS);
    // So that a socket's events take effect in the order that they were sent.
    const inTurn = oneAtATime();
    socket.onAny(async (name, ...rest) => {
      const acknowledge = typeof rest.at(-1) === 'function' ? rest.pop() : () => {};
      try {
        if (throttle && !allowance.take()) throw tooFast("You're going too fast. Wait a moment.");
        const event = events.get(name);
        if (!event) throw new Refusal(404, 'not_found', 'There is no such event.');
        const { data, error } = event.schema.safeParse(rest[0]);
        if (error) throw refusalOfIssue(error.issues[0].message, error.issues[0].path);
        acknowledge((await inTurn(() => event.handler(data, socket))) ?? {});
      } catch (error) {
        acknowledge({ error: toRefusal(error, app.log, { event: name }).body });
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
    /** By name, `{ schema, handler }`. */
    events,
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

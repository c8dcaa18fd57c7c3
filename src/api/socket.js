import { SECOND_MS } from '@tonight/rules/durations';
import { io } from 'socket.io-client';

import { SERVER_URL } from './address';
import { probeServer } from './health';
import { reachable } from './reachability';
import { session } from '../services/session';

const LONGEST_WAIT_MS = 15 * SECOND_MS;

/** The app's one socket. It is connected while a member is signed in and ready. */
export const socket = io(SERVER_URL, {
  autoConnect: false,
  transports: ['websocket'],
  reconnectionDelayMax: LONGEST_WAIT_MS,
  auth: (give) => give({ token: session.get()?.token }),
});

/** Connects until the returned function is called. `onTurnedAway` runs when the server itself ends or refuses the link. */
export function holdSocket({ onTurnedAway }) {
  let retry;
  function onLost() {
    if (socket.active) return void (reachable.get() && probeServer());
    // Socket.IO gives up after a refusal, which may have been a passing fault of the server's.
    onTurnedAway();
    clearTimeout(retry);
    retry = setTimeout(() => socket.connect(), LONGEST_WAIT_MS);
  }
  const noteReached = () => reachable.set(true);
  socket.on('connect', noteReached).on('disconnect', onLost).on('connect_error', onLost).connect();
  // Once the server answers again, don't sit out the rest of the backoff.
  const stopFollowing = reachable.subscribe((isBack) => {
    if (!isBack || socket.connected) return;
    socket.off('disconnect', onLost).disconnect().on('disconnect', onLost).connect();
  });

  return () => {
    stopFollowing();
    clearTimeout(retry);
    socket.off('connect', noteReached).off('disconnect', onLost).off('connect_error', onLost).disconnect();
    // Nothing that this account emitted may go out as the next one.
    socket.sendBuffer = [];
  };
}

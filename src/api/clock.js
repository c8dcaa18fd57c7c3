import { SECOND_MS } from '@tonight/rules/durations';

import { createStore } from '../utils/store';

export const serverAheadMs = createStore(0);

/** The server's clock decides everything, and a phone's may be wrong. In milliseconds, like `Date.now()`. */
export function serverNow() {
  return Date.now() + serverAheadMs.get();
}

export function noteServerTime(instant) {
  const ahead = Date.parse(instant) - Date.now();
  // Smaller differences are only the reply's time on the way.
  if (Math.abs(ahead - serverAheadMs.get()) > SECOND_MS / 2) serverAheadMs.set(ahead);
}

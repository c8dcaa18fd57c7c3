let serverAheadMs = 0;

/** The server's clock decides everything, and a phone's may be wrong. In milliseconds, like `Date.now()`. */
export function serverNow() {
  return Date.now() + serverAheadMs;
}

export function noteServerTime(instant) {
  serverAheadMs = Date.parse(instant) - Date.now();
}

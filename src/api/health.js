import { SECOND_MS } from '@tonight/rules/durations';

import { api } from './client';
import { reachable } from './reachability';
import { onForeground } from '../services/foreground';
import { onNetworkChange } from '../services/networkChanges';

const FIRST_WAIT_MS = SECOND_MS;
const LONGEST_WAIT_MS = 15 * SECOND_MS;

/** Asks the server whether it is there. The answer lands in `reachable`. */
export function probeServer() {
  return api.get('/health').catch((error) => error.code === 'timeout' && reachable.set(false));
}

/** Probes when the network changes, and with backoff while the server is away. Returns a function that stops it. */
export function watchReachability() {
  let timer;
  function probeAfter(waitMs) {
    clearTimeout(timer);
    if (reachable.get()) return;
    timer = setTimeout(() => {
      probeServer();
      probeAfter(Math.min(2 * waitMs, LONGEST_WAIT_MS));
    }, waitMs);
  }
  const stops = [
    reachable.subscribe(() => probeAfter(FIRST_WAIT_MS)),
    onNetworkChange(probeServer),
    onForeground(() => reachable.get() || probeServer()),
    () => clearTimeout(timer),
  ];
  probeAfter(FIRST_WAIT_MS);
  return () => stops.forEach((stop) => stop());
}

import { HOUR_MS } from '@tonight/rules/durations';
import { useCallback, useSyncExternalStore } from 'react';

import { serverAheadMs, serverNow } from '@/src/api/clock';
import { onForeground } from '@/src/services/foreground';

/** True from `earlyMs` before an ISO instant, by the server's clock. Without an instant it is false. */
export function usePassed(instant, earlyMs = 0) {
  const at = Date.parse(instant) - earlyMs;
  const subscribe = useCallback(
    (changed) => {
      let timer;
      // Timers sleep with the app and overflow after 24 days, so each wait is checked against the clock.
      function check() {
        clearTimeout(timer);
        if (at > serverNow()) timer = setTimeout(check, Math.min(at - serverNow(), HOUR_MS));
        changed();
      }
      check();
      const stops = [serverAheadMs.subscribe(check), onForeground(check), () => clearTimeout(timer)];
      return () => stops.forEach((stop) => stop());
    },
    [at],
  );
  return useSyncExternalStore(subscribe, () => serverNow() >= at);
}

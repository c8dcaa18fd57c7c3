import { SECOND_MS } from '@tonight/rules/durations';
import { useEffect, useState } from 'react';

import { useForeground } from './useForeground';
import { serverAheadMs, serverNow } from '@/src/api/clock';

/** The server's time in milliseconds, renewed every `everyMs`. */
export function useNow(everyMs = 15 * SECOND_MS) {
  const [now, setNow] = useState(serverNow);
  useForeground(() => setNow(serverNow()));
  useEffect(() => serverAheadMs.subscribe(() => setNow(serverNow())), []);
  useEffect(() => {
    const timer = setInterval(() => setNow(serverNow()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return now;
}

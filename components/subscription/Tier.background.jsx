import { useQueryClient } from '@tanstack/react-query';
import { HOUR_MS, SECOND_MS } from '@tonight/rules/durations';
import { useEffect } from 'react';

import { ME_KEY, useMeQuery } from '@/hooks/useMe';
import { useOnChange } from '@/hooks/useOnChange';
import { useStore } from '@/hooks/useStore';
import { serverAheadMs, serverNow } from '@/src/api/clock';
import { afterLapses, nextLapse } from '@/src/utils/lapses';

// The two clocks can differ a little, so a read just after the end may still show the tier.
const SOONEST_RECHECK_MS = SECOND_MS / 4;

/** No event marks the end of a tier or a trip, so this watches the clock, and renews whatever depends on them. */
export default function Tier() {
  const cache = useQueryClient();
  const { data: me, dataUpdatedAt, refetch } = useMeQuery();
  const aheadMs = useStore(serverAheadMs);
  const lapsesAt = nextLapse(me);

  useEffect(() => {
    if (lapsesAt === Infinity) return undefined;
    async function recheck() {
      const { isError } = await refetch();
      if (isError) cache.setQueryData(ME_KEY, (last) => last && afterLapses(last, serverNow()));
    }
    // Timers overflow after 24 days.
    const timer = setTimeout(recheck, Math.min(HOUR_MS, Math.max(SOONEST_RECHECK_MS, lapsesAt - serverNow())));
    return () => clearTimeout(timer);
  }, [lapsesAt, dataUpdatedAt, aheadMs, refetch, cache]);

  useOnChange(`${me.tier} ${me.trip?.cityId}`, () =>
    cache.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== ME_KEY[0] }),
  );
  return null;
}

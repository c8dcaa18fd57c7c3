import { useQueryClient } from '@tanstack/react-query';
import { SECOND_MS } from '@tonight/rules/durations';
import { useEffect, useEffectEvent } from 'react';

import { OUT_KEY } from './useFeed';
import { ME_KEY, useMe, useSetMe } from './useMe';
import { usePassed } from './usePassed';
import { PERSON_KEY } from './usePerson';
import { useNightOnDevice, useStatus } from './useStatus';
import { reachable } from '@/src/api/reachability';
import { putStatus } from '@/src/api/tonight';

const RETRY_MS = 5 * SECOND_MS;

/** Tries to go off until the server has heard, and at the very moment that it can be reached again. */
export function useLeaving() {
  const setMe = useSetMe();
  const [, remember] = useNightOnDevice();
  const leaving = Boolean(useStatus().leaving);
  const send = useEffectEvent(() =>
    putStatus({ active: false }).then(
      (status) => setMe((me) => me && { ...me, status }),
      () => remember({ leaving: 'failed' }),
    ),
  );
  useEffect(() => {
    if (!leaving) return;
    send();
    const timer = setInterval(() => reachable.get() && send(), RETRY_MS);
    const stopFollowing = reachable.subscribe((isBack) => isBack && send());
    return () => {
      clearInterval(timer);
      stopFollowing();
    };
  }, [leaving]);
}

/** Nobody who was out, and no position, stays on the device once the member is off. */
export function useForgetWhileOff() {
  const cache = useQueryClient();
  const [{ leaving, anchor }, remember] = useNightOnDevice();
  const { on, visible } = useStatus();
  useEffect(() => {
    if (on) return;
    cache.resetQueries({ queryKey: OUT_KEY });
    cache.resetQueries({ queryKey: PERSON_KEY });
  }, [cache, on]);
  useEffect(() => {
    if (!visible && (leaving || anchor)) remember({ leaving: null, anchor: null });
  }, [visible, leaving, anchor, remember]);
}

/** The server sends no signal for what changes by the clock: a status ending, or a new night with new pings. */
export function useMeOnTime() {
  const cache = useQueryClient();
  const { status } = useMe();
  const next = status.endsAt ?? status.latestEndsAt;
  // Late by more than the two clocks may differ, so that the server agrees.
  const due = usePassed(next, -SECOND_MS);
  useEffect(() => {
    if (due) cache.invalidateQueries({ queryKey: ME_KEY, exact: true });
  }, [cache, due, next]);
}

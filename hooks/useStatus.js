import { skipToken, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useMe, useSetMe } from './useMe';
import { usePassed } from './usePassed';
import { putStatus } from '@/src/api/tonight';

const DEVICE_KEY = ['night-on-device'];
const NOTHING = {};

/**
 * What only this device knows, kept across restarts: `leaving` ('asked' or 'failed') until the server has heard a wish
 * to go off, `anchor`, the rough position that a move is measured from, and `declinedCityId`.
 */
export function useNightOnDevice() {
  const cache = useQueryClient();
  const { data = NOTHING } = useQuery({ queryKey: DEVICE_KEY, queryFn: skipToken, meta: { persist: true } });
  const remember = useCallback(
    (change) => cache.setQueryData(DEVICE_KEY, (known) => ({ ...known, ...change })),
    [cache],
  );
  return [data, remember];
}

/** The status, plus `visible` (others can see the member now), `on` (and they mean to stay) and `goOff()`. */
export function useStatus() {
  const { status } = useMe();
  const [{ leaving }, remember] = useNightOnDevice();
  const visible = !usePassed(status.endsAt) && status.active;
  return {
    ...status,
    visible,
    on: visible && !leaving,
    leaving: visible && leaving,
    goOff: () => remember({ leaving: 'asked' }),
  };
}

/** Sends any fields of the status. Changes go one at a time, so the last one made is the one that holds. */
export function useStatusChange() {
  const setMe = useSetMe();
  const [, remember] = useNightOnDevice();
  return useMutation({
    scope: { id: 'status' },
    mutationFn: putStatus,
    onSuccess(status, { active, lat, lon }) {
      setMe((me) => ({ ...me, status }));
      if (active) remember({ leaving: null });
      if (status.active && lat !== undefined) remember({ anchor: { lat, lon } });
    },
  });
}

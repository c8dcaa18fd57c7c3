import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import { ME_KEY } from '@/hooks/useMe';
import { useSocketEvent } from '@/hooks/useSocketEvent';
import { holdSocket } from '@/src/api/socket';

/** Holds the socket open and keeps `me` current. Reading `me` is also how a sign-out or a suspension is learnt. */
export default function Connection() {
  const cache = useQueryClient();
  const refreshMe = useCallback(() => cache.invalidateQueries({ queryKey: ME_KEY, exact: true }), [cache]);
  useSocketEvent('me:changed', refreshMe);
  useSocketEvent('connect', refreshMe);
  useEffect(() => holdSocket({ onTurnedAway: refreshMe }), [refreshMe]);
  return null;
}

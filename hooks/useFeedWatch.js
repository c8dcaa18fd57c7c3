import { useQueryClient } from '@tanstack/react-query';
import { SECOND_MS } from '@tonight/rules/durations';
import { useEffect, useEffectEvent, useMemo } from 'react';

import { COUNTS_KEY, FEED_KEY, PINGED_YOU_KEY } from './useFeed';
import { useSocketEvent } from './useSocketEvent';
import { socket } from '@/src/api/socket';
import { paced } from '@/src/utils/paced';

// Counting costs the server several times what a page does.
const GAPS_MS = [
  [FEED_KEY, 0],
  [PINGED_YOU_KEY, 0],
  [COUNTS_KEY, 3 * SECOND_MS],
];

/** A read under way may predate the signal. It is left to finish, since on a slow link cancelling would starve them all. */
async function readAgain(cache, queryKey) {
  if (cache.isFetching({ queryKey })) await cache.refetchQueries({ queryKey }, { cancelRefetch: false });
  await cache.invalidateQueries({ queryKey });
}

/** While `watching`, keeps the feed level with the server's signals about anyone within `withinKm`. */
export function useFeedWatch({ watching, withinKm }) {
  const cache = useQueryClient();
  const readers = useMemo(() => GAPS_MS.map(([key, gapMs]) => paced(() => readAgain(cache, key), gapMs)), [cache]);
  const catchUp = () => watching && readers.forEach((reader) => reader.ask());

  // The server says nothing of what happened before a watch began.
  const begin = () => watching && socket.connected && socket.emit('feed:watch', { withinKm }, catchUp);
  useSocketEvent('connect', begin);
  useSocketEvent('feed:changed', catchUp);

  const beginNow = useEffectEvent(begin);
  useEffect(() => {
    if (!watching) return;
    beginNow();
    return () => {
      readers.forEach((reader) => reader.stop());
      if (socket.connected) socket.emit('feed:unwatch', {});
    };
  }, [watching, readers]);

  const adjust = useEffectEvent(() => watching && socket.connected && socket.emit('feed:watch', { withinKm }));
  useEffect(() => void adjust(), [withinKm]);
}

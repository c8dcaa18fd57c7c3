import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { PINGED_YOU_KEY } from '@/hooks/useFeed';
import { latestMatch, markPing } from '@/hooks/usePerson';
import { useSocketEvent } from '@/hooks/useSocketEvent';
import { PushService } from '@/src/services/PushService';

/** Marks pings and shows matches, on whichever screen the member is. */
export default function Pings() {
  const cache = useQueryClient();
  const [shown, setShown] = useState(null);

  useSocketEvent('ping:new', ({ person: { id } }) => {
    markPing(cache, id, 'received');
    cache.invalidateQueries({ queryKey: PINGED_YOU_KEY });
  });
  useSocketEvent('match:new', latestMatch.set);
  useSocketEvent('person:hidden', ({ id }) => shown?.match.person.id === id && setShown(null));

  useEffect(() => {
    // Whoever completes a match hears of it twice: in the reply, and on the socket.
    const told = new Set();
    const stop = latestMatch.subscribe((match) => {
      if (told.has(match.id)) return;
      told.add(match.id);
      markPing(cache, match.person.id, 'matched');
      // Loaded now, so that its animation library stays out of the web's first load.
      import('./MatchSheet').then(
        ({ MatchSheet }) => setShown({ MatchSheet, match }),
        () => PushService.deliver({ kind: 'match', ...match }),
      );
    });
    return () => {
      stop();
      latestMatch.set(null);
    };
  }, [cache]);

  return shown && <shown.MatchSheet key={shown.match.id} match={shown.match} onClose={() => setShown(null)} />;
}

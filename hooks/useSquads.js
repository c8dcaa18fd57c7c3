import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useMe } from './useMe';
import { useOnChange } from './useOnChange';
import { useSocketEvent } from './useSocketEvent';
import * as calls from '@/src/api/squads';

const SQUADS_KEY = ['squads'];

/** One list holds every squad whole, so a squad's own screen needs no read of its own. */
export function useSquads() {
  return useQuery({ queryKey: SQUADS_KEY, queryFn: calls.fetchSquads, meta: { persist: true } });
}

function changeSquads(cache, change) {
  cache.setQueryData(SQUADS_KEY, (list) => list && { ...list, squads: change(list.squads) });
}

/** Keeps the list current. Mount it once. */
export function useSquadEvents() {
  const cache = useQueryClient();
  const refresh = () => cache.invalidateQueries({ queryKey: SQUADS_KEY });
  useSocketEvent('connect', refresh);
  useSocketEvent('squad:changed', refresh);
  useSocketEvent('squad:state', ({ squadId, userId, state }) => {
    const arrived = (member) => (member.id === userId ? { ...member, state } : member);
    // A read that set out before this change would bring the old state back.
    if (cache.isFetching({ queryKey: SQUADS_KEY })) refresh();
    changeSquads(cache, (squads) =>
      squads.map((squad) => (squad.id === squadId ? { ...squad, members: squad.members.map(arrived) } : squad)),
    );
  });

  // No event says that ready and late have fallen back to in.
  useOnChange(useMe().status.latestEndsAt, refresh);
}

/** Settles once the list shows the change, so that whatever comes next finds it there. */
function useSquadWrite(mutationFn) {
  const cache = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess(squad) {
      if (!squad.members) return cache.invalidateQueries({ queryKey: SQUADS_KEY });
      changeSquads(cache, (squads) =>
        squads.some(({ id }) => id === squad.id)
          ? squads.map((other) => (other.id === squad.id ? squad : other))
          : [squad, ...squads],
      );
      return void cache.invalidateQueries({ queryKey: SQUADS_KEY });
    },
  });
}

export const useStartSquad = () => useSquadWrite(calls.postSquad);
export const useEnterCode = () => useSquadWrite(calls.enterCode);
export const useArrival = () => useSquadWrite(calls.putArrival);
export const useInvitation = () => useSquadWrite(calls.postInvitation);
export const useNewCode = () => useSquadWrite(calls.renewInviteCode);
export const useRemoval = () => useSquadWrite(calls.deleteSquadMember);
export const useQuitSquad = () => useSquadWrite(calls.quitSquad);
export const useNightProposal = () => useSquadWrite(calls.postNight);
export const useNightAgreement = () => useSquadWrite(calls.agreeToNight);
export const useQuitNight = () => useSquadWrite(calls.quitNight);

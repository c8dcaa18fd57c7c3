import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useAccount } from '@/contexts/AccountContext';
import { fetchMe, patchProfile } from '@/src/api/account';

export const ME_KEY = ['me'];

export function useMeQuery() {
  const { accountId } = useAccount();
  return useQuery({ queryKey: ME_KEY, queryFn: fetchMe, enabled: Boolean(accountId), meta: { persist: true } });
}

/** The signed-in member. Always there on a member's screens. */
export function useMe() {
  return useMeQuery().data;
}

/** Stores a `me` that the server just gave, or applies `(me) => me` to the cached one. */
export function useSetMe() {
  const cache = useQueryClient();
  return useCallback(
    (next) => {
      // A read that set out before this change would bring the old one back.
      const interrupted = cache.isFetching({ queryKey: ME_KEY, exact: true }) > 0;
      cache.setQueryData(ME_KEY, next);
      if (interrupted) cache.invalidateQueries({ queryKey: ME_KEY, exact: true });
    },
    [cache],
  );
}

/** Saves any subset of the profile's fields. */
export function useProfileChange() {
  return useMutation({ mutationFn: patchProfile, onSuccess: useSetMe() });
}

import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';

import { PLANS_KEY } from '@/hooks/usePlans';
import { useSocketEvent } from '@/hooks/useSocketEvent';
import { toast } from '@/src/services/toasts';

/** Keeps plans current, and says when one that the member joined is changed or cancelled. */
export default function Plans() {
  const cache = useQueryClient();
  const refresh = () => cache.invalidateQueries({ queryKey: PLANS_KEY });

  useSocketEvent('connect', () => cache.invalidateQueries({ queryKey: PLANS_KEY }, { cancelRefetch: false }));
  useSocketEvent('plan:changed', ({ id, change, title }) => {
    refresh();
    if (change === 'cancelled') toast('This plan was cancelled.', { title });
    if (change === 'edited')
      toast('The host changed this plan.', { title, onPress: () => router.navigate(`/plans/${id}`) });
  });
  return null;
}

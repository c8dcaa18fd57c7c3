import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { ME_KEY } from './useMe';
import { BillingService } from '@/src/services/BillingService';

export function useProducts() {
  return useQuery({ queryKey: ['products'], queryFn: BillingService.getProducts, meta: { persist: true } });
}

/** Each settles with the service's result, once `me` shows the tier that the server now applies. */
export function useBilling() {
  const cache = useQueryClient();
  const onSuccess = () => cache.invalidateQueries({ queryKey: ME_KEY, exact: true });
  return {
    purchase: useMutation({ mutationFn: (tier) => BillingService.purchase(tier), onSuccess }),
    restore: useMutation({ mutationFn: () => BillingService.restore(), onSuccess }),
  };
}

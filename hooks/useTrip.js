import { useMutation } from '@tanstack/react-query';

import { useSetMe } from './useMe';
import { deleteTrip, putTrip } from '@/src/api/travel';

export const useSaveTrip = () => useMutation({ mutationFn: putTrip, onSuccess: useSetMe() });
export const useEndTrip = () => useMutation({ mutationFn: deleteTrip, onSuccess: useSetMe() });

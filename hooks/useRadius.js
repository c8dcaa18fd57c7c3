import { useState } from 'react';

import { useMe } from './useMe';
import { useStatusChange } from './useStatus';
import { toastError } from '@/src/services/toasts';

/** `[radiusKm, choose]`. A choice shows at once, and gives way to whatever the server then applies. */
export function useRadius() {
  const { status, maxRadiusKm } = useMe();
  const { mutate } = useStatusChange();
  const [asked, setAsked] = useState(null);

  function choose(radiusKm) {
    setAsked(radiusKm);
    mutate({ radiusKm }, { onError: toastError, onSettled: () => setAsked(null) });
  }
  return [Math.min(asked ?? status.radiusKm, maxRadiusKm), choose];
}

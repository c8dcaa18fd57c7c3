import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useLocation } from './useLocation';
import { cityAt } from '@/src/api/cities';

/**
 * Looks up the city at the device's position: by itself while `wanted` and permitted, or on `fill()`.
 * `onFound` gets the city, and must check that nothing was typed meanwhile.
 */
export function useCityFill({ wanted, onFound }) {
  const location = useLocation();
  const lookUp = useMutation({
    async mutationFn() {
      const position = await location.locate();
      return position && { ...(await cityAt(position)), position };
    },
  });
  const { mutate: fill, data: found, isPending: filling } = lookUp;

  const fillByItself = useEffectEvent(() => wanted && !filling && fill());
  useEffect(() => {
    if (location.access === 'granted') fillByItself();
  }, [location.access]);

  const report = useEffectEvent(onFound);
  useEffect(() => {
    if (found?.city) report(found.city);
  }, [found]);

  return { location, fill, filling, found, error: lookUp.error };
}

import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { HOUR_MS, MINUTE_MS } from '@tonight/rules/durations';
import { kmBetween } from '@tonight/rules/grid';
import { useEffect, useState } from 'react';

import { useLocation } from './useLocation';
import { useMe } from './useMe';
import { useNightOnDevice, useStatus, useStatusChange } from './useStatus';
import { cityAt } from '@/src/api/cities';

const HERE_KEY = ['here'];
const MOVED_KM = 1;
// An approximate position wanders by this much while the phone lies still.
const MOVED_APPROXIMATELY_KM = 3;

const farApart = (here, there) => kmBetween(here, there) > (here.approximate ? MOVED_APPROXIMATELY_KM : MOVED_KM);

function useNewCity(here) {
  const { profile } = useMe();
  const [{ declinedCityId }, remember] = useNightOnDevice();
  const { data } = useQuery({
    queryKey: ['city-at', here?.lat, here?.lon],
    queryFn: () => cityAt(here),
    enabled: Boolean(here),
    staleTime: HOUR_MS,
    gcTime: MINUTE_MS,
  });
  if (!data?.city) return null;
  const settled = ({ id, name }) => id === profile.cityId || id === declinedCityId || name === profile.city;
  if ([data.city, ...data.alternatives].some(settled)) return null;
  return { city: data.city, decline: () => remember({ declinedCityId: data.city.id }) };
}

/**
 * Where the member is, against where Tonight has them. It looks only when the screen comes to the front, and the status
 * moves only through `place.mutate(fields)`, which sends those fields with a fresh rough position.
 */
export function useWhereabouts(inFront) {
  const cache = useQueryClient();
  const location = useLocation();
  const { trip } = useMe();
  const { on } = useStatus();
  const [{ anchor }, remember] = useNightOnDevice();
  const [stayedAt, setStayedAt] = useState(null);
  const change = useStatusChange();

  const granted = location.access === 'granted';
  const looked = useQuery({
    queryKey: HERE_KEY,
    queryFn: location.locateQuietly,
    enabled: inFront && granted,
    refetchOnWindowFocus: 'always',
  });
  const here = granted ? looked.data : null;

  const place = useMutation({
    async mutationFn(fields) {
      const position = await location.locate();
      if (!position) return null;
      const status = await change.mutateAsync({ ...fields, lat: position.lat, lon: position.lon });
      cache.setQueryData(HERE_KEY, position);
      return status;
    },
  });

  // A status that began on another device is measured from where this one first finds itself.
  useEffect(() => {
    if (on && here && !anchor && !place.isPending) remember({ anchor: { lat: here.lat, lon: here.lon } });
  }, [on, here, anchor, place.isPending, remember]);

  const moved = on && !trip && here && anchor && [anchor, stayedAt].every((there) => !there || farApart(here, there));
  return {
    location,
    place,
    approximate: Boolean(here?.approximate),
    move: moved ? { km: Math.round(kmBetween(here, anchor)), decline: () => setStayedAt(here) } : null,
    newCity: useNewCity(here),
    lookAgain: () => granted && looked.refetch(),
  };
}

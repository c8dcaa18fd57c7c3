import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { HOUR_MS, MINUTE_MS } from '@tonight/rules/durations';
import { LIMITS } from '@tonight/rules/limits';
import { useEffect, useState } from 'react';

import { citiesNamed } from '@/src/api/cities';

const TYPING_PAUSE_MS = 120;

/** The cities that a typed text may mean, best first. `districts` adds parts of cities. */
export function useCitySearch(text, { near, districts }) {
  const [asked, setAsked] = useState('');
  const wanted = [...text.trim()].slice(0, LIMITS.cityLength).join('');
  useEffect(() => {
    const timer = setTimeout(setAsked, TYPING_PAUSE_MS, wanted);
    return () => clearTimeout(timer);
  }, [wanted]);

  const query = useQuery({
    queryKey: ['cities', asked, near?.lat, near?.lon, districts],
    queryFn: ({ signal }) => citiesNamed(asked, { near, districts, signal }),
    enabled: Boolean(asked),
    placeholderData: keepPreviousData,
    staleTime: HOUR_MS,
    gcTime: MINUTE_MS,
  });
  return {
    cities: query.data?.cities ?? [],
    error: query.error,
    settled: asked === wanted && query.isSuccess && !query.isPlaceholderData,
    retry: query.refetch,
  };
}

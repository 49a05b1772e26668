import type { LatLon } from '@otn/domain';
import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { searchPlaces } from '../api/search.api';

const TYPING_PAUSE_MS = 250;
const SHORTEST_QUERY = 2;

/** To about a kilometre, so that a moving vehicle does not ask again on every fix. */
const roughly = ({ lat, lon }: LatLon) => ({ lat: +lat.toFixed(2), lon: +lon.toFixed(2) });

export function usePlaceSearch(text: string, near: LatLon | null | undefined) {
  const typed = text.trim();
  const [asked, setAsked] = useState(typed);
  useEffect(() => {
    const timer = setTimeout(() => setAsked(typed), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  const around = near ? roughly(near) : undefined;
  const optionsFor = (q: string) =>
    ({
      queryKey: ['places', q, around],
      queryFn: ({ signal }: { signal: AbortSignal }) => searchPlaces(q, around, signal),
      // Without a network it says so at once, and does not wait for one.
      networkMode: 'always',
      retry: false,
      staleTime: 60_000,
    }) as const;
  const query = useQuery({
    ...optionsFor(asked),
    enabled: asked.length >= SHORTEST_QUERY,
    placeholderData: keepPreviousData,
  });
  const client = useQueryClient();
  const isActive = typed.length >= SHORTEST_QUERY;
  const isCurrent = typed === asked && !query.isPlaceholderData && !query.isFetching;

  return {
    /** Those of an earlier text stay until the new ones are here. */
    places: isActive ? (query.data ?? []) : [],
    isBusy: isActive && !isCurrent,
    isEmpty: isActive && isCurrent && query.data?.length === 0,
    error: isActive && isCurrent ? query.error : null,
    /** The best match for the text as it stands, without waiting for a pause. */
    async findBest() {
      if (!isActive) return undefined;
      setAsked(typed);
      // A failure shows through `error`.
      return (await client.fetchQuery(optionsFor(typed)).catch(() => []))[0];
    },
  };
}

import { type DraftPart, draftLine, type DraftRoute } from '@otn/domain';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { inspectRoute } from '../api/editor.api';

const SETTLE_MS = 400;

// A route is too large to be a query's key, and is never changed in place.
const routeKeys = new WeakMap<DraftRoute, number>();
let routeCount = 0;
export function keyOf(route: DraftRoute) {
  if (!routeKeys.has(route)) routeKeys.set(route, ++routeCount);
  return routeKeys.get(route);
}

export function useIsSettled(key: string) {
  const [settledKey, setSettledKey] = useState(key);
  useEffect(() => {
    const timer = setTimeout(() => setSettledKey(key), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [key]);
  return key === settledKey;
}

/** The roads, bridges and exceeded limits of the route, asked for once it has stopped changing. */
export function useInspection({ route, vehicle: { axles, ...dimensions } }: DraftPart) {
  const axleLoadT = Math.max(0, ...axles.map((axle) => axle.loadT ?? 0)) || undefined;
  const vehicle = { ...dimensions, axleLoadT };
  const key = JSON.stringify([keyOf(route), vehicle]);
  const { data, error, refetch } = useQuery({
    queryKey: ['inspection', key],
    queryFn: () => inspectRoute({ points: draftLine(route), vehicle }),
    enabled: useIsSettled(key) && route.legs.length > 0,
    staleTime: Infinity,
  });
  return { data, error, retry: () => void refetch() };
}

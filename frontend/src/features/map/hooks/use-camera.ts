import { lineBetween } from '@otn/domain';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useRef } from 'react';
import { mapInfoQuery } from '../api/map.api';
import type { MapSurfaceProps } from '../map.types';
import {
  fitMove,
  followMove,
  followPadding,
  type CameraMove,
  type Followed,
} from '../services/camera';
import { boundsOf } from '../style/geo-json';

const REFIT_MS = 600;

/** Tells a platform's map where to look. `move` is missing until the map is ready. */
export function useCamera(props: MapSurfaceProps, move: ((to: CameraMove) => void) | undefined) {
  const { route, focus, vehicle, companions, follow, size } = props;
  const { top, right, bottom, left } = props.padding ?? {};
  const { fromM, toM } = focus ?? {};
  const { lat, lon, headingDeg = 0, speedKmh } = (follow && vehicle) || {};
  const isFollowing = lat !== undefined;
  const convoyBounds = useMemo(
    () => (!follow && vehicle && companions ? boundsOf([vehicle, ...companions]) : undefined),
    [follow, vehicle, companions],
  );
  const hasRoute = route.length > 1;
  const { data: regionBounds } = useQuery({
    ...mapInfoQuery,
    enabled: !hasRoute,
    select: ({ bounds }) => (hasRoute ? undefined : bounds),
  });
  const followed = useRef<Followed>(undefined);
  const lastMoved = useRef<typeof move>(undefined);

  useEffect(() => {
    if (!move || isFollowing) return;
    const isPart = hasRoute && fromM !== undefined && toM !== undefined;
    const bounds =
      convoyBounds ??
      (hasRoute ? boundsOf(isPart ? lineBetween(route, fromM, toM) : route) : regionBounds);
    if (!bounds) return;
    const duration = lastMoved.current === move ? REFIT_MS : 0;
    move(fitMove(bounds, size, { top, right, bottom, left }, duration));
    lastMoved.current = move;
    followed.current = undefined;
  }, [
    move,
    isFollowing,
    convoyBounds,
    hasRoute,
    route,
    fromM,
    toM,
    regionBounds,
    size,
    top,
    right,
    bottom,
    left,
  ]);

  useEffect(() => {
    if (!move || lat === undefined || lon === undefined) return;
    const now = { vehicle: { lat, lon, headingDeg, speedKmh }, atMs: performance.now() };
    const last = lastMoved.current === move ? followed.current : undefined;
    const padding = followPadding(size, { top, right, bottom, left });
    const next = followMove(now.vehicle, now.atMs, last, padding);
    move(next);
    lastMoved.current = move;
    followed.current = { ...now, zoom: next.zoom };
  }, [move, lat, lon, headingDeg, speedKmh, size, top, right, bottom, left]);
}

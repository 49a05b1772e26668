import { distanceM } from '@otn/domain';
import type { Bounds, MapPadding, MapSize, MapVehicle } from '../map.types';
import { lonLatOf } from '../style/geo-json';

export type CameraMove = {
  padding: MapPadding;
  pitch: number;
  bearing: number;
  duration: number;
} & ({ center: [number, number]; zoom: number } | { bounds: Bounds });

const FOLLOW_PITCH_DEG = 45;
/** How far down the uncovered part of the view the vehicle sits. */
const VEHICLE_DEPTH = 0.74;
const FIT_MARGIN_PX = 36;
/** Further than this is a jump, as when a simulation is scrubbed, and not a drive. */
const GLIDE_LIMIT_M = 600;
const LONGEST_GLIDE_MS = 1500;

/** Shrinks padding that would leave less than a fifth of the view. */
function within({ width, height }: MapSize, padding: Partial<MapPadding>, margin = 0): MapPadding {
  const { top = 0, right = 0, bottom = 0, left = 0 } = padding;
  const across = Math.min(1, (0.8 * width) / (left + right + 2 * margin));
  const down = Math.min(1, (0.8 * height) / (top + bottom + 2 * margin));
  return {
    top: (top + margin) * down,
    right: (right + margin) * across,
    bottom: (bottom + margin) * down,
    left: (left + margin) * across,
  };
}

/** A camera centres on the middle of what its padding leaves. This puts that middle low. */
export function followPadding(size: MapSize, padding: Partial<MapPadding> = {}): MapPadding {
  const edges = within(size, padding);
  const visiblePx = size.height - edges.top - edges.bottom;
  return { ...edges, top: edges.top + (2 * VEHICLE_DEPTH - 1) * visiblePx };
}

export const fitMove = (
  bounds: Bounds,
  size: MapSize,
  padding: Partial<MapPadding>,
  duration: number,
): CameraMove => ({
  bounds,
  padding: within(size, padding, FIT_MARGIN_PX),
  pitch: 0,
  bearing: 0,
  duration,
});

export interface Followed {
  vehicle: MapVehicle;
  atMs: number;
  zoom: number;
}

/**
 * A glide lasts a little longer than the wait for this fix did, so that the next one takes over
 * before the map stands still.
 */
export function followMove(
  vehicle: MapVehicle,
  atMs: number,
  last: Followed | undefined,
  padding: MapPadding,
): CameraMove & { zoom: number } {
  const wantedZoom = 16.3 - 1.3 * Math.min(1, Math.max(0, vehicle.speedKmh || 0) / 80);
  const view = {
    center: lonLatOf(vehicle),
    bearing: vehicle.headingDeg || 0,
    pitch: FOLLOW_PITCH_DEG,
    padding,
  };
  if (!last || distanceM(last.vehicle, vehicle) > GLIDE_LIMIT_M) {
    return { ...view, zoom: wantedZoom, duration: 0 };
  }
  const waitedMs = Math.max(0, atMs - last.atMs);
  // Zoom follows speed over some seconds, or every noisy reading would pump the view.
  const zoom = last.zoom + (wantedZoom - last.zoom) * Math.min(1, waitedMs / 4000);
  return { ...view, zoom, duration: Math.round(Math.min(LONGEST_GLIDE_MS, 1.15 * waitedMs)) };
}

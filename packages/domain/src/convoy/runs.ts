import { distanceM } from '../geometry/chainage';
import type { ConvoyVehicle, Sighting } from '../schemas/convoy';

/** A vehicle that has not been sighted for this long belongs to no run. */
export const LOST_AFTER_MS = 30 * 60_000;
/** Longer than between two reports, wherever an escort is under way. */
const SILENT_AFTER_MS = 60_000;
/** In a straight line: an escort takes up a transport within the first, and lets go past the second. */
export const RUN_REACH_M = { joins: 20_000, leaves: 30_000 };
/** Only a transport this near can take an escort from another. */
const BESIDE_M = 2_000;
/** What a transport's own escorts may be strung out by, so a smaller difference proves nothing. */
const CLEARLY_NEARER_M = 1_000;

/** A running trip on one route part of a permit. */
export interface RunningVehicle extends ConvoyVehicle {
  /** Of an escort: the transport's trip that it was last with. */
  follows: string | null;
}

export const isLost = ({ atMs }: Sighting, nowMs: number) => nowMs - atMs > LOST_AFTER_MS;

const isSilent = ({ sighting }: RunningVehicle, nowMs: number) =>
  nowMs - sighting.atMs > SILENT_AFTER_MS;

/**
 * An escort stays with its transport, also while that stands and another one passes. It changes
 * over only to one right beside it: if its own has fallen silent, as when a relief driver goes on
 * with another device, or if it drives with the other and leaves its own far behind.
 */
function transportOf(escort: RunningVehicle, transports: RunningVehicle[], nowMs: number) {
  const byDistance = transports
    .map((vehicle) => ({ vehicle, m: distanceM(escort.sighting, vehicle.sighting) }))
    .sort((a, b) => a.m - b.m);
  const heard = byDistance.find(({ vehicle }) => !isSilent(vehicle, nowMs));
  const own = byDistance.find(({ vehicle }) => vehicle.tripId === escort.follows);
  if (!own || own.m > RUN_REACH_M.leaves) {
    return heard && heard.m <= RUN_REACH_M.joins ? heard.vehicle : undefined;
  }
  if (!heard || heard.m > BESIDE_M || isSilent(escort, nowMs)) return own.vehicle;
  const drivesWithOther =
    !escort.sighting.stopped &&
    !heard.vehicle.sighting.stopped &&
    own.m > 2 * heard.m + CLEARLY_NEARER_M;
  return drivesWithOther || isSilent(own.vehicle, nowMs) ? heard.vehicle : own.vehicle;
}

/**
 * A run is one transport and the escorts that are with it. An escort that is with none has no run.
 * @returns the run that a trip belongs to, with the transport first
 */
export function runOf(tripId: string, vehicles: readonly RunningVehicle[], nowMs: number) {
  const present = vehicles.filter(({ sighting }) => !isLost(sighting, nowMs));
  const transports = present.filter(({ mode }) => mode === 'transport');
  const leaderOf = (vehicle: RunningVehicle) => {
    if (vehicle.mode === 'transport') return vehicle;
    const transport = transportOf(vehicle, transports, nowMs);
    // A trip that was left running somewhere joins nobody.
    return isSilent(vehicle, nowMs) && transport?.tripId !== vehicle.follows
      ? undefined
      : transport;
  };
  const own = present.find((vehicle) => vehicle.tripId === tripId);
  const transport = own && leaderOf(own);
  if (!transport) return [];
  return [
    transport,
    ...present.filter((each) => each !== transport && leaderOf(each) === transport),
  ];
}

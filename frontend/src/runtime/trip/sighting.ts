import {
  chainageNowM,
  gapBetween,
  type ConvoyVehicle,
  type Gap,
  type LatLon,
  placeAt,
  type Sighting,
} from '@otn/domain';
import { placeAlong, type GuidanceView, type GuidedRoute } from '@otn/guidance';

/** As far from the line as a vehicle that is not deviated can be. */
const ON_ROUTE_M = 40;

/** Another vehicle of the run, as Drive shows it at one moment. */
export interface Companion extends ConvoyVehicle {
  ageMs: number;
  position: LatLon;
  gap: Gap;
}

export function courseOf({ status, paused, wrongWay }: GuidanceView): Sighting['course'] {
  if (paused) return 'resting';
  if (status === 'toStart' || status === 'deviated') return status;
  return wrongWay ? 'wrongWay' : 'onRoute';
}

export const chainageOf = ({ status, chainageM }: GuidanceView) =>
  status === 'onRoute' ? chainageM : null;

/** Another revision's route may be longer or shorter up to the same place. */
export function onRevision(sighting: Sighting, route: GuidedRoute, revision: number): Sighting {
  if (sighting.revision === revision || sighting.chainageM === null) return sighting;
  const place = placeAlong(route, sighting, ON_ROUTE_M, sighting.chainageM);
  return { ...sighting, revision, chainageM: place?.m ?? null };
}

/** The vehicle's sighting is on this route. */
export function companionOf(
  vehicle: ConvoyVehicle,
  own: LatLon & { chainageM: number | null },
  route: GuidedRoute,
  nowMs: number,
): Companion {
  const { sighting } = vehicle;
  const ageMs = Math.max(0, nowMs - sighting.atMs);
  const chainageM = chainageNowM(sighting, ageMs);
  const isCarriedOn = chainageM !== null && chainageM !== sighting.chainageM;
  const { lat, lon } = isCarriedOn ? placeAt(route.points, chainageM) : sighting;
  const gap = gapBetween(own, { lat, lon, chainageM });
  return { ...vehicle, ageMs, position: { lat, lon }, gap };
}

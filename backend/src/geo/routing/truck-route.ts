import {
  MAX_ROUTED_WEIGHT_T,
  measureRoute,
  routeLengthM,
  type LatLon,
  type RouteOptions,
  type RouteRequest,
  type TruckRoute,
} from '@otn/domain';
import { exceededLimits } from './limits';
import { toManeuvers, WITH_TURNS } from './maneuvers';
import { openEnds, toLocation } from './route-ends';
import { RoutingError } from './routing-error';
import type { Candidate } from './valhalla/answers.types';
import { decodeShape, type Valhalla } from './valhalla/client';

/** Valhalla silently puts its defaults in place of anything larger. */
const LARGEST = { lengthM: 50, widthM: 10, heightM: 10, axleLoadT: 40, axles: 20 };
/** Assumed where no axle is given: the most that a driven axle may carry in the EU. */
const LEGAL_AXLE_LOAD_T = 11.5;
const USUAL_AXLES = 5;
const EXCLUSIONS_IGNORED_WARNING = 208;

function loadOf({ lengthM, widthM, heightM, totalWeightT, axles }: RouteOptions) {
  const heaviestT = axles.length > 0 ? Math.max(...axles.map(({ loadT }) => loadT)) : undefined;
  return {
    lengthM,
    widthM,
    heightM,
    totalWeightT,
    axleLoadT: heaviestT ?? Math.min(totalWeightT, LEGAL_AXLE_LOAD_T),
    // A single entry stands for the heaviest axle, and says nothing of their number.
    axles: axles.length > 1 ? axles.length : USUAL_AXLES,
  };
}

export async function truckRoute(valhalla: Valhalla, request: RouteRequest): Promise<TruckRoute> {
  const { avoidMotorways, avoidTolls } = request.options;
  const load = loadOf(request.options);
  if (load.totalWeightT > MAX_ROUTED_WEIGHT_T) throw new RoutingError('overWeight');
  if (Object.entries(LARGEST).some(([key, most]) => load[key as keyof typeof LARGEST] > most)) {
    throw new RoutingError('overSize');
  }

  const truck = {
    length: load.lengthM,
    width: load.widthM,
    height: load.heightM,
    weight: load.totalWeightT,
    axle_load: load.axleLoadT,
    axle_count: load.axles,
    // `exclude_` bars driving onto such a road, and `use_` leaves the one that the truck is on.
    ...(avoidMotorways && { exclude_highways: true, use_highways: 0 }),
    ...(avoidTolls && { exclude_tolls: true, use_tolls: 0 }),
  };
  const costing = { costing: 'truck', costing_options: { truck } };
  const fits = (road: Candidate) =>
    exceededLimits(road, load).every(({ exceptForAccess }) => exceptForAccess);
  // Driving off a street with a weight limit breaks nothing that standing on it has not.
  const isOnlyTooHeavy = (road: Candidate) =>
    !fits(road) &&
    !road.edge.bridge &&
    exceededLimits(road, load).every(({ kind }) => kind === 'weight' || kind === 'axleLoad');
  const isAvoided = ({ edge }: Candidate) =>
    (avoidTolls && edge.toll) ||
    (avoidMotorways && edge.classification.classification === 'motorway');

  const locations = await openEnds(valhalla, costing, request, {
    mayStartOn: fits,
    mayEndOn: (road) => fits(road) && !isAvoided(road),
    mayLeave: isOnlyTooHeavy,
  });
  const { trip } = await valhalla('route', { ...costing, ...WITH_TURNS, locations });
  if (trip.warnings?.some(({ code }) => code === EXCLUSIONS_IGNORED_WARNING)) {
    throw new RoutingError('unavailable', { cause: 'Valhalla needs allow_hard_exclusions.' });
  }
  const [{ shape, maneuvers }] = trip.legs;
  const routePoints = measureRoute(decodeShape(shape));
  return {
    lengthM: routeLengthM(routePoints),
    routePoints,
    maneuvers: toManeuvers(
      maneuvers,
      routePoints.map(({ chainageM }) => chainageM),
    ),
  };
}

/**
 * A truck too small for any limit, which may use roads closed to trucks. `ignore_restrictions`
 * would lift banned turns as well, and a permit seldom does.
 */
const ANY_LOAD = {
  length: 0.1,
  width: 0.1,
  height: 0.1,
  weight: 0.1,
  axle_load: 0.1,
  axle_count: 2,
  hgv_no_access_penalty: 0,
};

export async function approvedLeg(valhalla: Valhalla, from: RouteRequest['from'], to: LatLon) {
  const { trip } = await valhalla('route', {
    costing: 'truck',
    costing_options: { truck: ANY_LOAD },
    locations: [from, to].map(toLocation),
    directions_type: 'none',
  });
  return decodeShape(trip.legs[0].shape);
}

import { measureRoute, placeAt, routeLengthM, type LatLon, type RouteRequest } from '@otn/domain';
import { nearestChainage } from './project';
import { RoutingError } from './routing-error';
import type { Candidate, LocateAnswer } from './valhalla/answers.types';
import { decodeShape, type Valhalla } from './valhalla/client';

/** A place further than this from any road is outside the map. Valhalla's default is 35 km. */
const SNAP_LIMIT_M = 500;
/** How much further than a barred road an open one may be: a start by what GPS errs… */
const START_SLACK_M = 10;
/** …and a destination by the way from the street to a yard or a car park. */
const DESTINATION_SLACK_M = 50;
/** How far from a junction a place lies on one road alone. */
const JUNCTION_CLEARANCE_M = 3;

export interface ValhallaLocation extends LatLon {
  heading?: number;
  [option: string]: number | undefined;
}

export const toLocation = ({ lat, lon, headingDeg }: RouteRequest['from']): ValhallaLocation => ({
  lat,
  lon,
  heading: headingDeg === undefined ? undefined : Math.round(headingDeg) % 360,
  search_cutoff: SNAP_LIMIT_M,
});

/** Roads against the heading are set aside, but Valhalla falls back on them. */
const candidatesOf = (found: LocateAnswer[number] | undefined) => [
  ...(found?.edges ?? []),
  ...(found?.filtered_edges ?? []),
];

/** A location that Valhalla can take for no other road than this one. */
function pinTo(road: Candidate, heading: number | undefined): ValhallaLocation {
  const line = measureRoute(decodeShape(road.edge_info.shape));
  const lengthM = routeLengthM(line);
  const clearanceM = Math.min(JUNCTION_CLEARANCE_M, lengthM / 2);
  const nearestM = nearestChainage(line, { lat: road.correlated_lat, lon: road.correlated_lon });
  const { lat, lon } = placeAt(
    line,
    Math.min(lengthM - clearanceM, Math.max(clearanceM, nearestM)),
  );
  return { lat, lon, heading, node_snap_tolerance: 0, minimum_reachability: 0, search_cutoff: 5 };
}

type RoadTest = (road: Candidate) => boolean;

interface EndRules {
  mayStartOn: RoadTest;
  mayEndOn: RoadTest;
  /** A barred road that the vehicle may drive off, if it stands on no other. */
  mayLeave: RoadTest;
}

/**
 * Valhalla checks no limit on a route's first and last road. These locations offer it only roads
 * that are open to the vehicle, or else there is no route.
 */
export async function openEnds(
  valhalla: Valhalla,
  costing: object,
  { from, to }: Pick<RouteRequest, 'from' | 'to'>,
  rules: EndRules,
): Promise<ValhallaLocation[]> {
  const locate = async (locations: ValhallaLocation[]) =>
    (await valhalla('locate', { ...costing, locations, verbose: true })).map(candidatesOf);

  const ends = [
    { location: toLocation(from), isOpen: rules.mayStartOn, slackM: START_SLACK_M },
    { location: toLocation(to), isOpen: rules.mayEndOn, slackM: DESTINATION_SLACK_M },
  ];
  const found = await locate(ends.map(({ location }) => location));
  if (found.some((roads) => roads.length === 0)) throw new RoutingError('outsideMap');

  return Promise.all(
    ends.map(async ({ location, isOpen, slackM }, index) => {
      const nearest = found[index]!;
      const isStart = index === 0;
      if (nearest.every(isOpen) || (isStart && nearest.every(rules.mayLeave))) return location;

      const reachM = Math.min(...nearest.map(({ distance }) => distance)) + slackM;
      const [around = []] = await locate([{ ...location, radius: Math.ceil(reachM) }]);
      const pins = around
        .filter((road) => road.distance <= reachM && isOpen(road))
        .sort((a, b) => a.distance - b.distance)
        .map((road) => pinTo(road, location.heading));
      const pinned = pins.length > 0 ? await locate(pins) : [];
      const pin = pins[pinned.findIndex((roads) => roads.length > 0 && roads.every(isOpen))];
      if (!pin) throw new RoutingError('noRoute');
      return pin;
    }),
  );
}

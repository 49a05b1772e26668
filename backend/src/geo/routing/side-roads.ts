import {
  angleBetween,
  bearingDeg,
  distanceM,
  placeAt,
  routeLengthM,
  measureRoute,
  lineBetween,
} from '@otn/domain';
import type { LatLon, RoutePoint, SideRoad } from '@otn/domain';
import { branchesAt, type Branch } from './branches';
import { leadsBack, type Fork } from './forks';
import { nearestChainage } from './project';
import type { Valhalla } from './valhalla/client';

/** From here on the deviation warning takes over, also through a poor position. */
const CLEAR_M = 60;
/** A road that only crosses the carriageway, or lies under the line, tells nothing. */
const APART_M = 8;
/** The lanes beside a motorway at an interchange run about this far before they part. */
const LONGEST_M = 900;
const STEP_M = 20;
/** A side road that splits this narrowly is followed both ways. */
const SPLIT_DEG = 40;
/** Bounds the work in a car park or a works yard beside the route. */
const MOST_JUNCTIONS = 6;

interface Walk extends SideRoad {
  alongM: number;
  /** The furthest that it has come from the route. */
  apartM: number;
}

const rounded = ({ lat, lon }: LatLon) => ({ lat: +lat.toFixed(6), lon: +lon.toFixed(6) });

/** The walk with a further road, cut where it is clear of the route. */
function extend(route: readonly RoutePoint[], walk: Walk, { line }: Branch): Walk {
  const road = measureRoute(line);
  const lengthM = Math.min(routeLengthM(road), LONGEST_M - walk.alongM);
  let [atM, apartM] = [0, walk.apartM];
  while (atM < lengthM && apartM < CLEAR_M) {
    atM = Math.min(lengthM, atM + STEP_M);
    const place = placeAt(road, atM);
    const besideM = nearestChainage(route, place, {
      atM: walk.chainageM,
      reachM: walk.alongM + atM + STEP_M,
    });
    apartM = Math.max(apartM, distanceM(place, placeAt(route, besideM)));
  }
  const points = [...walk.points, ...lineBetween(road, 0, atM).slice(1).map(rounded)];
  return { chainageM: walk.chainageM, points, alongM: walk.alongM + atM, apartM };
}

/** The roads that a vehicle which drives straight on would take. */
function onward({ points }: Walk, branches: Branch[]): Branch[] {
  const headingDeg = bearingDeg(points.at(-2)!, points.at(-1)!);
  const bendDeg = ({ line }: Branch) => angleBetween(headingDeg, bearingDeg(line[0]!, line[1]!));
  return branches
    .filter((branch) => !leadsBack(branch, points.at(-2)!))
    .sort((a, b) => bendDeg(a) - bendDeg(b))
    .filter((branch, index) => index === 0 || bendDeg(branch) < SPLIT_DEG);
}

/** Every road that leaves the route, followed until it is clear of it, ends or comes back. */
export async function findSideRoads(
  valhalla: Valhalla,
  route: readonly RoutePoint[],
  forks: Fork[],
  routeRoadIds: ReadonlySet<number>,
): Promise<SideRoad[]> {
  const ended: Walk[] = [];
  let walks = forks.flatMap(({ chainageM, others }) =>
    others.map((branch) =>
      extend(route, { chainageM, points: [branch.line[0]!], alongM: 0, apartM: 0 }, branch),
    ),
  );
  for (let junctions = 0; junctions < MOST_JUNCTIONS && walks.length > 0; junctions++) {
    const goesOn = ({ apartM, alongM }: Walk) => apartM < CLEAR_M && alongM < LONGEST_M;
    ended.push(...walks.filter((walk) => !goesOn(walk)));
    const open = walks.filter(goesOn);
    const branches = await branchesAt(
      valhalla,
      open.map(({ points }) => points.at(-1)!),
    );
    walks = open.flatMap((walk, index) => {
      const next = onward(walk, branches[index]!).filter(({ id }) => !routeRoadIds.has(id));
      if (next.length === 0) ended.push(walk);
      return next.map((branch) => extend(route, walk, branch));
    });
  }
  return [...ended, ...walks]
    .filter(({ apartM }) => apartM >= APART_M)
    .map(({ chainageM, points }) => ({ chainageM, points }))
    .sort((a, b) => a.chainageM - b.chainageM);
}

import { routeLengthM, type Maneuver, type RoutePoint } from '@otn/domain';
import { findForks } from './forks';
import { toManeuvers, WITH_TURNS } from './maneuvers';
import { matchLine, type MatchedRoad, type Piece } from './match';
import { chainagesAlong } from './project';
import { findRestAreas, type RestPlaces } from './rest-areas';
import type { RouteDescription } from './router.types';
import { joinTouching, roadChain, roadClasses, structures, TOUCHING_M } from './sections';
import { shapeTurns, turnThrough } from './shape-turns';
import { findSideRoads } from './side-roads';
import { withStays } from './stays';
import { unlessUnmatched } from './trace';
import { decodeShape, type Valhalla } from './valhalla/client';

/** A line stays within matching distance of a road for about this long after leaving it. */
const FRINGE_M = 40;
const SPUR_M = 2;
/** How far from a spur the line's own corner may be. */
const SPUR_REACH_M = 10;

/** A long load is often sent round a roundabout the wrong way, where counting exits misleads. */
function unlessWrongWayRound(route: readonly RoutePoint[], { roads }: Piece) {
  const against = roads.filter(({ roundabout, forward }) => roundabout && !forward);
  const arcs = joinTouching(against, () => true);
  return (turn: Maneuver): Maneuver => {
    const arc = arcs.find(({ fromM }) => Math.abs(fromM - turn.chainageM) < TOUCHING_M);
    if (!arc || turn.kind !== 'roundabout') return turn;
    return { ...turn, kind: turnThrough(route, arc), roundaboutExit: undefined };
  };
}

/** A track's stray point is matched into a side street and back: three turns in one place. */
function withoutSpurs(route: readonly RoutePoint[], turns: Maneuver[]): Maneuver[] {
  return turns.flatMap((turn) => {
    const here = turns.filter(({ chainageM }) => Math.abs(chainageM - turn.chainageM) < SPUR_M);
    if (here.length === 1 || here.every(({ kind }) => kind !== 'uTurn')) return turn;
    const around = { fromM: turn.chainageM - SPUR_REACH_M, toM: turn.chainageM + SPUR_REACH_M };
    return turn.kind === 'uTurn' ? shapeTurns(route, around) : [];
  });
}

async function matchedTurns(valhalla: Valhalla, route: readonly RoutePoint[], piece: Piece) {
  const query = { ...piece.query, ...WITH_TURNS };
  const answer = await valhalla('trace_route', query).catch(unlessUnmatched);
  if (!answer) return shapeTurns(route, piece);
  const [{ shape, maneuvers }] = answer.trip.legs;
  const turns = toManeuvers(maneuvers, chainagesAlong(route, decodeShape(shape), piece.queryFromM));
  return withoutSpurs(route, turns)
    .filter(({ chainageM }) => chainageM >= piece.fromM && chainageM < piece.toM)
    .map(unlessWrongWayRound(route, piece));
}

/** Turns and roads by map matching, and turns from the line's shape where it leaves the map. */
export async function describeRoute(
  valhalla: Valhalla,
  route: readonly RoutePoint[],
  restPlaces: RestPlaces = () => [],
): Promise<RouteDescription> {
  const roads: MatchedRoad[] = [];
  const matched: Maneuver[] = [];
  const shaped: Maneuver[][] = [];
  let reachedM = 0;
  const crossGapTo = (toM: number) => {
    if (toM - reachedM < TOUCHING_M) return;
    shaped.push(shapeTurns(route, { fromM: reachedM - FRINGE_M, toM: toM + FRINGE_M }));
  };

  for await (const chunk of matchLine(valhalla, route)) {
    for (const piece of chunk.pieces) {
      crossGapTo(piece.fromM);
      matched.push(...(await matchedTurns(valhalla, route, piece)));
      roads.push(...piece.roads);
      reachedM = piece.toM;
    }
    crossGapTo(chunk.toM);
    reachedM = chunk.toM;
  }

  const isNew = (turn: Maneuver, index: number, all: Maneuver[]) =>
    turn.chainageM > (all[index - 1]?.chainageM ?? -1) &&
    matched.every(({ chainageM }) => Math.abs(chainageM - turn.chainageM) > FRINGE_M);
  const byChainage = (a: Maneuver, b: Maneuver) => a.chainageM - b.chainageM;
  const turns = [...matched, ...shaped.flat().sort(byChainage).filter(isNew)];
  const forks = await findForks(valhalla, roads);
  return {
    maneuvers: withStays(route, turns, forks),
    roads: roadChain(roads, routeLengthM(route)),
    tunnels: structures(roads, 'tunnel'),
    roadClasses: roadClasses(roads),
    sideRoads: await findSideRoads(valhalla, route, forks, new Set(roads.map(({ id }) => id))),
    restAreas: await findRestAreas(valhalla, restPlaces, { route, roads, forks }),
  };
}

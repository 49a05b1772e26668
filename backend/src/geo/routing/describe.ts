import { routeLengthM, type Maneuver, type RoutePoint } from '@otn/domain';
import { toManeuvers } from './maneuvers';
import { inTurn, matchLine, unlessUnmatched, type MatchedRoad, type Piece } from './match';
import { chainagesAlong } from './project';
import type { RouteDescription } from './router.types';
import { roadChain, TOUCHING_M } from './sections';
import { shapeTurns } from './shape-turns';
import { decodeShape, type Valhalla } from './valhalla/client';

/** A line stays within matching distance of a road for about this long after leaving it. */
const FRINGE_M = 40;

async function matchedTurns(valhalla: Valhalla, route: readonly RoutePoint[], piece: Piece) {
  const query = { ...piece.query, directions_type: 'maneuvers' };
  const answer = await inTurn(() => valhalla('trace_route', query)).catch(unlessUnmatched);
  if (!answer) return shapeTurns(route, piece);
  const [{ shape, maneuvers }] = answer.trip.legs;
  return toManeuvers(maneuvers, chainagesAlong(route, decodeShape(shape), piece.queryFromM)).filter(
    ({ chainageM }) => chainageM >= piece.fromM && chainageM < piece.toM,
  );
}

/** Turns and roads by map matching, and turns from the line's shape where it leaves the map. */
export async function describeRoute(
  valhalla: Valhalla,
  route: readonly RoutePoint[],
): Promise<RouteDescription> {
  const roads: MatchedRoad[][] = [];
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
      roads.push(piece.roads);
      reachedM = piece.toM;
    }
    crossGapTo(chunk.toM);
    reachedM = chunk.toM;
  }

  const isNew = (turn: Maneuver, index: number, all: Maneuver[]) =>
    turn.chainageM > (all[index - 1]?.chainageM ?? -1) &&
    matched.every(({ chainageM }) => Math.abs(chainageM - turn.chainageM) > FRINGE_M);
  const byChainage = (a: Maneuver, b: Maneuver) => a.chainageM - b.chainageM;
  return {
    maneuvers: [...matched, ...shaped.flat().sort(byChainage).filter(isNew)].sort(byChainage),
    roads: roadChain(roads.flat(), routeLengthM(route)),
  };
}

import { metresPerDegree, placeAt, routeLengthM, type RoutePoint } from '@otn/domain';

/** A place where a line turns back or meets itself. A misplaced via point is the usual cause. */
export interface Quirk {
  kind: 'uTurn' | 'loop' | 'doubled';
  fromM: number;
  toM: number;
}

const STEP_M = 10;
/** Nearer than this is the same road. The other carriageway of a motorway is further off. */
const SAME_ROAD_M = 9;
/** A shorter meeting is a crossing. */
const DOUBLED_FROM_M = 60;
/** This many steps before and after a U-turn, the line is within that many metres of itself. */
const U_TURNS = [
  { steps: 2, withinM: 15 },
  { steps: 4, withinM: 30 },
  { steps: 8, withinM: 35 },
];
/** A loop this short is the way round that a U-turn takes, as at a roundabout. */
const TURNING_ROUND_M = 250;

interface Sample {
  east: number;
  north: number;
}

/** The line at even steps, on a plane that is true for samples near each other. */
function sample(points: readonly RoutePoint[]): Sample[] {
  const [origin] = points;
  const { north } = metresPerDegree(origin!.lat);
  return Array.from({ length: Math.floor(routeLengthM(points) / STEP_M) + 1 }, (_, i) => {
    const { lat, lon } = placeAt(points, i * STEP_M);
    return { east: (lon - origin!.lon) * metresPerDegree(lat).east, north: lat * north };
  });
}

const gapM = (a: Sample, b: Sample) => Math.hypot(a.east - b.east, a.north - b.north);

/** The first and last of each run of indices, which may have small holes. */
function runsOf(indices: readonly number[]): [number, number][] {
  const runs: [number, number][] = [];
  for (const index of indices) {
    const last = runs.at(-1);
    if (last && index - last[1] <= 3) last[1] = index;
    else runs.push([index, index]);
  }
  return runs;
}

function uTurns(line: readonly Sample[]): Quirk[] {
  const turnsBack = (i: number) =>
    U_TURNS.some(({ steps, withinM }) => {
      const [before, after] = [line[i - steps], line[i + steps]];
      return before && after && gapM(before, after) < withinM;
    });
  return runsOf([...line.keys()].filter(turnsBack)).map(([first, last]) => {
    const atM = (STEP_M * (first + last)) / 2;
    return { kind: 'uTurn', fromM: atM, toM: atM };
  });
}

/** For each sample that lies on an earlier piece of the line, the latest such piece's index. */
function meetings(line: readonly Sample[]): Map<number, number> {
  const cells = new Map<number, number[]>();
  const keyOf = (east: number, north: number) =>
    Math.floor(east / SAME_ROAD_M) * 2 ** 22 + Math.floor(north / SAME_ROAD_M);
  const found = new Map<number, number>();
  line.forEach((here, i) => {
    for (const east of [-SAME_ROAD_M, 0, SAME_ROAD_M]) {
      for (const north of [-SAME_ROAD_M, 0, SAME_ROAD_M]) {
        for (const j of cells.get(keyOf(here.east + east, here.north + north)) ?? []) {
          const meets = i - j > 3 && gapM(here, line[j]!) <= SAME_ROAD_M;
          if (meets) found.set(i, Math.max(j, found.get(i) ?? 0));
        }
      }
    }
    const key = keyOf(here.east, here.north);
    cells.set(key, [...(cells.get(key) ?? []).slice(-3), i]);
  });
  return found;
}

function findQuirks(points: readonly RoutePoint[]): Quirk[] {
  const line = sample(points);
  const turns = uTurns(line);
  const met = meetings(line);
  const repeats = runsOf([...met.keys()]).flatMap(([first, last]): Quirk[] => {
    const [earlierM, fromM, toM] = [met.get(first)! * STEP_M, first * STEP_M, last * STEP_M];
    if (toM - fromM >= DOUBLED_FROM_M) return [{ kind: 'doubled', fromM, toM }];
    const isTurning =
      fromM - earlierM < TURNING_ROUND_M &&
      turns.some((turn) => earlierM <= turn.fromM && turn.fromM <= toM);
    return isTurning ? [] : [{ kind: 'loop', fromM: earlierM, toM: fromM }];
  });
  return [...turns, ...repeats].sort((a, b) => a.fromM - b.fromM);
}

const known = new WeakMap<readonly RoutePoint[], Quirk[]>();

/** Every U-turn, loop and doubled stretch of a line, in driving order. */
export function routeQuirks(points: readonly RoutePoint[]): Quirk[] {
  if (!known.has(points)) known.set(points, points.length < 2 ? [] : findQuirks(points));
  return known.get(points)!;
}

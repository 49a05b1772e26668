import { arc, curve, range, type Spot } from './plane';
import { bridge, type Sketch } from './sketch';
import { RAILWAY, RIVER } from './landscape';

/** The cloverleaf, where the A 77 (south to north) crosses the A 78 (west to east). */
const CROSSING: Spot = [1600, 1400];
/** From a motorway's axis to the middle of a carriageway. */
const LANE_M = 12;
/** From a motorway's axis to where a junction's ramps meet the crossing road. */
export const RAMP_END_M = 110;
const LOOP_M = 100;
const POSTS_M = 500;
const CROSSING_KM: Record<string, number> = { 'A 77': 44, 'A 78': 118 };

/** Each carriageway, a quarter turn to the right of the one before, in metres from the crossing. */
const CARRIAGEWAYS = [
  { ref: 'A 77', towards: 'Nordhagen', fromM: -3900, toM: 1300, junctionM: -2500 },
  { ref: 'A 78', towards: 'Ostenau', fromM: -5000, toM: 1700, junctionM: -1600 },
  { ref: 'A 77', towards: 'Südheide', fromM: -1300, toM: 3900, junctionM: 2500 },
  { ref: 'A 78', towards: 'Westerloh', fromM: -1700, toM: 5000, junctionM: 1600 },
];
const JUNCTIONS: Record<string, { name: string; ref: string }> = {
  'A 77': { name: 'Eschenfurt-Süd', ref: '12' },
  'A 78': { name: 'Eschenfurt-Nord', ref: '5' },
};

/** Turns metres to the right of and along a carriageway's direction into a spot. */
const frameOf =
  (quarterTurns: number) =>
  ([right, along]: Spot): Spot => {
    const turned: Spot[] = [
      [right, along],
      [along, -right],
      [-right, -along],
      [-along, right],
    ];
    const [x, y] = turned[quarterTurns]!;
    return [CROSSING[0] + x, CROSSING[1] + y];
  };

export const A77_AXIS = [frameOf(0)([0, -4000]), frameOf(0)([0, 2000])];
export const A78_AXIS = [frameOf(1)([0, -5000]), frameOf(1)([0, 2000])];

export function drawMotorways(sketch: Sketch) {
  CARRIAGEWAYS.forEach(({ ref, towards, fromM, toM, junctionM }, index) => {
    const place = frameOf(index);
    const ramp = (spots: Spot[], destination: string, destinationRef: string) =>
      sketch.way(spots.map(place), {
        highway: 'motorway_link',
        oneway: 'yes',
        destination,
        'destination:ref': destinationRef,
      });
    const exit = (alongM: number, tags: { name: string; ref: string }) =>
      sketch.node(place([LANE_M, alongM]), { highway: 'motorway_junction', ...tags });

    const bridges = [bridge(RAILWAY, 40), bridge(RIVER, 160), bridge(A78_AXIS, 70)];
    sketch.way(
      range(fromM, toM, 50).map((alongM) => place([LANE_M, alongM])),
      { highway: 'motorway', ref, oneway: 'yes', lanes: '2' },
      ...(ref === 'A 78' ? [] : index === 0 ? bridges : bridges.reverse()),
    );

    // Both motorways count up in their first carriageway's direction.
    for (const alongM of index < 2
      ? range(Math.ceil(fromM / POSTS_M) * POSTS_M, toM, POSTS_M)
      : []) {
      const distance = (CROSSING_KM[ref]! + alongM / 1000).toFixed(1);
      sketch.node(place([2 * LANE_M, alongM]), { highway: 'milestone', distance });
    }

    const slip = (sign: number): Spot[] => [
      [LANE_M, junctionM + sign * 350],
      [32, junctionM + sign * 200],
      [90, junctionM + sign * 70],
      [RAMP_END_M, junctionM],
    ];
    exit(junctionM - 350, JUNCTIONS[ref]!);
    ramp(curve(slip(-1)), JUNCTIONS[ref]!.name, ref === 'A 77' ? 'L 310' : 'B 700');
    ramp(curve(slip(1)).reverse(), towards, ref);

    const [right, left] = [CARRIAGEWAYS[(index + 1) % 4]!, CARRIAGEWAYS[(index + 3) % 4]!];
    for (const alongM of [-550, LOOP_M]) exit(alongM, { name: 'Kreuz Eschenfurt', ref: '11' });
    ramp(
      curve([
        [LANE_M, -550],
        [60, -380],
        [200, -200],
        [380, -60],
        [550, -LANE_M],
      ]),
      right.towards,
      right.ref,
    );
    ramp(
      arc([LOOP_M, LOOP_M], LOOP_M - LANE_M, range(-90, 180, 15).reverse()),
      left.towards,
      left.ref,
    );
  });
}

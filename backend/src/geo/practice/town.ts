import type { Tags } from '../osm';
import { BROOK, patch, RAILWAY, RIVER } from './landscape';
import { A77_AXIS, A78_AXIS, RAMP_END_M } from './motorways';
import { arc, beside, curve, gapM, measuresOf, range, scatter, type Spot } from './plane';
import { bridge, type Sketch, type Structure } from './sketch';

export const TOWN = 'Eschenfurt';
const BLOCK_M = 150;

/** A street corner of the town, whose grid is bent so that it does not look ruled. */
export const corner = (column: number, row: number): Spot => [
  column * BLOCK_M + 40 * Math.sin(row / 2.1) + column * row * 1.5,
  row * BLOCK_M + 28 * Math.sin(column / 2.4),
];
const column = (index: number, first: number, last: number) =>
  range(first, last)
    .filter((row) => row !== 0)
    .map((row) => corner(index, row));

const ROUNDABOUT: Spot = [0, -1100];
const [EAST, NORTH, WEST, SOUTH] = arc(ROUNDABOUT, 24, [0, 90, 180, 270]) as [
  Spot,
  Spot,
  Spot,
  Spot,
];
export const WORKS_GATE: Spot = [-2150, -1170];
export const SUBSTATION_GATE: Spot = [2300, -1130];
const HILL_VILLAGE: Spot = [-2950, 700];

/** Name, row, first and last column. */
// prettier-ignore
const ROWS: [string, number, number, number][] = [
  ['Am Güterbahnhof', -4, -3, 3], ['Schulstraße', -3, -5, 5], ['Gartenstraße', -2, -5, 5],
  ['Fischergasse', -1, -5, 5], ['Uferstraße', 1, -6, 6], ['Marktstraße', 2, -6, 6],
  ['Kirchstraße', 3, -6, 6], ['Goethestraße', 4, -6, 6], ['Lindenallee', 5, -4, 5],
  ['Am Sportplatz', 6, -2, 3],
];
/** Name, column, first and last row. */
// prettier-ignore
const COLUMNS: [string, number, number, number][] = [
  ['Birkenweg', -6, 1, 4], ['Ahornweg', -4, 1, 5], ['Schillerstraße', -2, 1, 6],
  ['Rathausgasse', -1, 1, 4], ['Bäckergasse', 1, 1, 5], ['Mozartstraße', 3, 1, 6],
  ['Rosenweg', 6, 1, 4], ['Mühlweg', -5, -3, -1], ['Gerbergasse', -1, -4, -1],
  ['Tulpenweg', 2, -4, -1], ['Wiesenweg', 3, -4, -1],
];

interface Street {
  name: string;
  line: Spot[];
  tags: Tags;
  structures: Structure[];
}

const street = (name: string, spots: Spot[], tags: Tags, ...structures: Structure[]): Street => ({
  name,
  line: curve(spots),
  tags,
  structures,
});

const RESIDENTIAL = { highway: 'residential', maxspeed: '30' };
const TERTIARY = { highway: 'tertiary', maxspeed: '50' };
const B700 = { highway: 'primary', ref: 'B 700' };
const RIDGE: Spot[] = [
  [-2000, 0],
  [-2000, 2000],
];

// prettier-ignore
const streets = (): Street[] => [
  ...ROWS.map(([name, row, first, last]) => street(name, range(first, last).map((index) => corner(index, row)), RESIDENTIAL)),
  ...COLUMNS.map(([name, index, first, last]) => street(name, column(index, first, last), RESIDENTIAL)),
  street('Hauptstraße',
    [NORTH, [-10, -900], ...column(0, -4, 6), [0, 1150], [0, 1400 - RAMP_END_M], [0, 1400 + RAMP_END_M], [-120, 2000], [-60, 2700]],
    B700, bridge(RAILWAY, 50), bridge(RIVER, 120, { 'bridge:name': 'Sarnebrücke' }), bridge(A78_AXIS, 80)),
  street('Südheider Straße', [SOUTH, [20, -1400], [-110, -2000], [-40, -2600]], B700),
  street('Industriestraße',
    [[-2750, -1350], WORKS_GATE, [-1650, -1120], [-1000, -1130], [-480, -1090], [-200, -1100], WEST],
    TERTIARY, bridge(BROOK, 30)),
  street('Bahnhofstraße', [[-480, -1090], [-470, -900], ...column(-3, -4, 5)], TERTIARY,
    { at: RAILWAY, lengthM: 30, tags: { tunnel: 'yes', layer: '-1', maxheight: '3.4' } },
    bridge(RIVER, 80, { maxweight: '12', 'bridge:name': 'Alte Brücke' })),
  street('Ostring', column(5, -3, 5), TERTIARY, bridge(RIVER, 90)),
  street('Ostenauer Straße',
    [EAST, [250, -1100], [850, -1170], [1600 - RAMP_END_M, -1100], [1600 + RAMP_END_M, -1100], SUBSTATION_GATE, [2800, -1300], [3300, -1260]],
    { highway: 'secondary', ref: 'L 310' }, bridge(A77_AXIS, 80)),
  street('Eschenbergstraße', [corner(-6, 3), [-1400, 480], [-2000, 560], [-2600, 640], HILL_VILLAGE],
    { highway: 'secondary', ref: 'L 312', toll: 'yes' },
    { at: RIDGE, lengthM: 800, tags: { tunnel: 'yes', layer: '-1', 'tunnel:name': 'Eschenbergtunnel' } }),
  street('Waldstraße',
    [corner(-6, 4), [-1250, 800], [-1500, 1120], [-1750, 900], [-2050, 1200], [-2400, 1000], [-2750, 1180], [-2980, 950], HILL_VILLAGE],
    { highway: 'tertiary', ref: 'K 9' }),
  street('Dorfstraße', [HILL_VILLAGE, [-3020, 520], [-2960, 330]], RESIDENTIAL),
];

const VILLAGES: [string, Spot][] = [
  ['Oberesch', HILL_VILLAGE],
  ['Sarnedorf', [2800, -1300]],
  ['Neuhof', [-120, 2000]],
];
const VILLAGE_RADIUS_M = 260;
const PLOT_FRONT_M = 26;

function settlementAt(spot: Spot): string | undefined {
  const [x, y] = spot;
  if (Math.abs(x) < 1000 && y > -680 && y < 960 && Math.abs(y) > 100) return TOWN;
  return VILLAGES.find(([, centre]) => gapM(centre, spot) < VILLAGE_RADIUS_M)?.[0];
}

/** A rectangle that faces a street. */
const footprint = (line: Spot[], atM: number, rightM: number, frontM: number, depthM: number) =>
  [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
  ].map(([along, out]) => beside(line, atM + (along! * frontM) / 2, rightM + (out! * depthM) / 2));

function drawHouses(sketch: Sketch, all: Street[]) {
  const taken: Spot[] = [];
  const kerbs = all.map(({ line }) =>
    range(0, measuresOf(line).at(-1)!, 12).map((atM) => beside(line, atM)),
  );
  const isNear = (spot: Spot, others: Spot[], reachM: number) =>
    others.some(([x, y]) => Math.abs(x - spot[0]) < reachM && Math.abs(y - spot[1]) < reachM);
  for (const [index, { name, line }] of all.entries()) {
    const otherKerbs = kerbs.filter((_, other) => other !== index).flat();
    for (const [side, firstNumber] of [
      [-1, 1],
      [1, 2],
    ] as const) {
      let number: number = firstNumber;
      for (const atM of range(PLOT_FRONT_M, measuresOf(line).at(-1)! - 10, PLOT_FRONT_M)) {
        const middle = beside(line, atM, side * 19);
        const [city, luck] = [settlementAt(middle), scatter(...middle)];
        if (!city || luck < 0.12 || isNear(middle, otherKerbs, 14) || isNear(middle, taken, 19))
          continue;
        taken.push(middle);
        sketch.area(footprint(line, atM, side * 19, 10 + luck * 9, 14 - luck * 4), {
          building: 'house',
          'addr:city': city,
          'addr:street': name,
          'addr:housenumber': String(number),
        });
        number += 2;
      }
    }
  }
}

function drawWorks(sketch: Sketch, { name, line }: Street, firstM: number, count: number) {
  for (const index of range(0, count - 1)) {
    const [atM, side] = [firstM + (index >> 1) * 150, index % 2 ? 1 : -1];
    sketch.area(footprint(line, atM, side * 65, 70 + 50 * scatter(atM, side), 60), {
      building: 'industrial',
      'addr:city': TOWN,
      'addr:street': name,
      'addr:housenumber': String(index + 1),
    });
  }
}

export function drawTown(sketch: Sketch) {
  sketch.node(beside([corner(0, 2), corner(1, 3)], 100), {
    place: 'town',
    name: TOWN,
    population: '9000',
  });
  sketch.area(patch([0, 520], 2350, 960), { landuse: 'residential' });
  sketch.area(patch([-20, -380], 1900, 640), { landuse: 'residential' });
  sketch.area(patch([-1800, -1130], 1150, 480), {
    landuse: 'industrial',
    name: 'Gewerbegebiet West',
  });
  sketch.area(patch([2330, -1130], 380, 330), { landuse: 'industrial', name: 'Umspannwerk' });
  sketch.area(patch([260, 1030], 300, 170), { leisure: 'park', name: 'Stadtpark' });
  for (const [name, [x, y]] of VILLAGES) {
    sketch.node([x + 60, y + 60], { place: 'village', name });
    sketch.area(patch([x, y], 2 * VILLAGE_RADIUS_M, 2 * VILLAGE_RADIUS_M), {
      landuse: 'residential',
    });
  }

  const all = streets();
  for (const { name, line, tags, structures } of all)
    sketch.way(line, { name, ...tags }, ...structures);
  sketch.area(arc(ROUNDABOUT, 24, range(0, 345, 15)), { ...B700, junction: 'roundabout' });
  drawHouses(sketch, all);
  const named = (name: string) => all.find((candidate) => candidate.name === name)!;
  drawWorks(sketch, named('Industriestraße'), 640, 10);
  drawWorks(sketch, named('Ostenauer Straße'), 2290, 2);
}

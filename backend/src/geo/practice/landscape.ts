import type { Tags } from '../osm';
import { arc, beside, between, curve, measuresOf, range, scatter, type Spot } from './plane';
import { bridge, type Sketch } from './sketch';

// prettier-ignore
export const RIVER = curve([
  [-3400, 200], [-2700, -80], [-1900, 90], [-1100, -70], [-400, -10],
  [300, 10], [1000, -70], [1700, 40], [2500, -140], [3300, 80],
]);
// prettier-ignore
export const BROOK = curve([[-700, -2000], [-560, -1500], [-620, -1100], [-900, -900], [-1150, -500], [-1100, -70]]);
// prettier-ignore
export const RAILWAY = curve([[-3400, -560], [-1800, -720], [0, -750], [1600, -700], [3300, -520]]);

const RIVER_HALF_WIDTH_M = 22;
const PLOT_M = 330;
const FIELDS = ['farmland', 'farmland', 'farmland', 'meadow', 'meadow', 'orchard'];

/** An uneven oval. */
export const patch = ([x, y]: Spot, widthM: number, heightM: number): Spot[] =>
  arc([0, 0], 0.5, range(0, 345, 15)).map(([east, north], index) => {
    const swell = 0.92 + 0.16 * scatter(x + index, y);
    return [x + east * widthM * swell, y + north * heightM * swell];
  });

function plotUse([x, y]: Spot): Tags | undefined {
  const isTown = Math.abs(x) < 1150 && y > -800 && y < 1100;
  const isEstate = x > -2300 && x < -1300 && y > -1400 && y < -800;
  if (isTown || isEstate) return undefined;
  const isWood = (x < -1350 && y > 250) || Math.sin(x / 520) * Math.cos(y / 610) > 0.55;
  if (isWood) return { landuse: 'forest' };
  return {
    landuse: Math.abs(y) < 250 ? 'meadow' : FIELDS[Math.floor(scatter(y, x) * FIELDS.length)]!,
  };
}

function drawPlots(sketch: Sketch) {
  const corner = (column: number, row: number): Spot => [
    (column + (scatter(column, row) - 0.5) * 0.6) * PLOT_M,
    (row + (scatter(row + 99, column) - 0.5) * 0.6) * PLOT_M,
  ];
  for (const column of range(-10, 9)) {
    for (const row of range(-8, 7)) {
      const middle: Spot = [(column + 0.5) * PLOT_M, (row + 0.5) * PLOT_M];
      const tags = plotUse(middle);
      if (!tags) continue;
      const outline = [
        corner(column, row),
        corner(column + 1, row),
        corner(column + 1, row + 1),
        corner(column, row + 1),
      ];
      const verge = tags.landuse === 'forest' ? 0 : 0.04;
      sketch.area(
        outline.map((spot) => between(spot, middle, verge)),
        tags,
      );
    }
  }
}

export function drawLandscape(sketch: Sketch) {
  drawPlots(sketch);
  const bank = (side: number) =>
    measuresOf(RIVER).map((atM) => beside(RIVER, atM, side * RIVER_HALF_WIDTH_M));
  sketch.area([...bank(1), ...bank(-1).reverse()], { natural: 'water', water: 'river' });
  sketch.way(RIVER, { waterway: 'river', name: 'Sarne' });
  sketch.way(BROOK, { waterway: 'stream', name: 'Erlenbach' });
  sketch.area(patch([800, -1650], 620, 360), { natural: 'water', name: 'Eschensee' });
  sketch.way(RAILWAY, { railway: 'rail', usage: 'main' }, bridge(BROOK, 20));
  sketch.node([-2200, 950], { natural: 'peak', name: 'Eschenberg' });
}

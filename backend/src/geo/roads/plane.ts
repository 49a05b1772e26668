import { metresPerDegree, projectOntoSegment, type LatLon } from '@otn/domain';

const RADIANS = Math.PI / 180;
/** The index is read by cells of about 550 by 360 m. */
const CELLS_PER_DEGREE = 200;
const COLUMNS = 360 * CELLS_PER_DEGREE;
/** Less than a cell's narrower side, as far north as roads go. */
const CELL_STEP_M = 150;

/** Quick, and good to half a percent between near places. Chainage does not rest on it. */
export function apartM(a: LatLon, b: LatLon): number {
  const { east, north } = metresPerDegree(a.lat);
  const x = (b.lon - a.lon) * east;
  const y = (b.lat - a.lat) * north;
  return Math.sqrt(x * x + y * y);
}

export function headingDeg(a: LatLon, b: LatLon): number {
  const { east, north } = metresPerDegree(a.lat);
  return Math.atan2((b.lon - a.lon) * east, (b.lat - a.lat) * north) / RADIANS;
}

export const between = (a: LatLon, b: LatLon, share: number): LatLon => ({
  lat: a.lat + (b.lat - a.lat) * share,
  lon: a.lon + (b.lon - a.lon) * share,
});

export const centreOf = (places: readonly LatLon[]): LatLon => ({
  lat: places.reduce((sum, { lat }) => sum + lat, 0) / places.length,
  lon: places.reduce((sum, { lon }) => sum + lon, 0) / places.length,
});

export interface Foot extends LatLon {
  /** The point of the line that starts the nearest segment. */
  index: number;
  offsetM: number;
}

/** Where a line of at least two points comes nearest to a place. */
export function footOn(line: readonly LatLon[], place: LatLon): Foot {
  const scale = metresPerDegree(place.lat);
  let [index, share, offsetM] = [0, 0, Infinity];
  for (let at = 0; at < line.length - 1; at++) {
    const foot = projectOntoSegment(place, line[at]!, line[at + 1]!, scale);
    if (foot.offsetM < offsetM) [index, share, offsetM] = [at, foot.share, foot.offsetM];
  }
  const { lat, lon } = between(line[index]!, line[index + 1]!, share);
  return { lat, lon, index, offsetM };
}

/** How far a line goes on from where it comes nearest to a place. */
export function lengthBeyondM(line: readonly LatLon[], place: LatLon): number {
  const foot = footOn(line, place);
  const rest = line.slice(foot.index + 1);
  return rest.reduce((sum, point, index) => sum + apartM(rest[index - 1] ?? foot, point), 0);
}

export const cellOf = ({ lat, lon }: LatLon): number =>
  Math.floor((lat + 90) * CELLS_PER_DEGREE) * COLUMNS + Math.floor((lon + 180) * CELLS_PER_DEGREE);

export const middleOfCell = (cell: number): LatLon => ({
  lat: (Math.floor(cell / COLUMNS) + 0.5) / CELLS_PER_DEGREE - 90,
  lon: ((cell % COLUMNS) + 0.5) / CELLS_PER_DEGREE - 180,
});

/** Every cell that may hold something within `reachM` of a place. */
export function cellsAround({ lat, lon }: LatLon, reachM: number): number[] {
  const scale = metresPerDegree(lat);
  const [north, east] = [reachM / scale.north, reachM / scale.east];
  const first = cellOf({ lat: lat - north, lon: lon - east });
  const last = cellOf({ lat: lat + north, lon: lon + east });
  const width = (last - first) % COLUMNS;
  const cells: number[] = [];
  for (let row = first; row <= last; row += COLUMNS) {
    for (let cell = row; cell <= row + width; cell++) cells.push(cell);
  }
  return cells;
}

/** The cells that a line passes within `reachM`. */
export function cellsAlong(line: readonly LatLon[], reachM = 0): Set<number> {
  const cells = new Set<number>();
  const add = (place: LatLon) => {
    if (reachM === 0) cells.add(cellOf(place));
    else for (const cell of cellsAround(place, reachM)) cells.add(cell);
  };
  line.forEach((to, index) => {
    const from = line[index - 1];
    if (from && cellOf(from) !== cellOf(to)) {
      const steps = Math.ceil(apartM(from, to) / CELL_STEP_M) + 1;
      for (let step = 1; step < steps; step++) add(between(from, to, step / steps));
    }
    add(to);
  });
  return cells;
}

/** A cell and those up to `count` rows and columns from it. */
export function cellsBeside(cell: number, count: number): number[] {
  const cells: number[] = [];
  for (let north = -count; north <= count; north++) {
    for (let east = -count; east <= count; east++) cells.push(cell + north * COLUMNS + east);
  }
  return cells;
}

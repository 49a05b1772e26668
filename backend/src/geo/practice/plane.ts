/** Metres east and north of the town's centre. */
export type Spot = readonly [x: number, y: number];

export const gapM = ([ax, ay]: Spot, [bx, by]: Spot) => Math.hypot(bx - ax, by - ay);

export const between = ([ax, ay]: Spot, [bx, by]: Spot, share: number): Spot => [
  ax + (bx - ax) * share,
  ay + (by - ay) * share,
];

export const range = (first: number, last: number, step = 1) =>
  Array.from({ length: Math.floor((last - first) / step) + 1 }, (_, index) => first + index * step);

/** A number from 0 to 1 that looks random, and is the same on every machine. */
export function scatter(a: number, b: number): number {
  let hash = Math.imul(Math.round(a), 374_761_393) + Math.imul(Math.round(b), 668_265_263);
  hash = Math.imul(hash ^ (hash >>> 13), 1_274_126_177);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

/** Points of a circle, by degrees anticlockwise from east. */
export const arc = ([x, y]: Spot, radiusM: number, anglesDeg: number[]): Spot[] =>
  anglesDeg
    .map((angle) => (angle * Math.PI) / 180)
    .map((angle) => [x + radiusM * Math.cos(angle), y + radiusM * Math.sin(angle)]);

const CURVE_STEP_M = 40;

/** A smooth line through all given spots, so that roads which name the same spot meet there. */
export function curve(spots: Spot[]): Spot[] {
  const pieces = spots.slice(1).flatMap((to, index) => {
    const from = spots[index]!;
    const lengthM = gapM(from, to);
    const tangent = (a: Spot, b: Spot, axis: 0 | 1) => ((b[axis] - a[axis]) * lengthM) / gapM(a, b);
    const steps = Math.ceil(lengthM / CURVE_STEP_M);
    return range(1, steps).map((step): Spot => {
      const t = step / steps;
      const hermite = (axis: 0 | 1) =>
        from[axis] * (1 - t * t * (3 - 2 * t)) +
        to[axis] * t * t * (3 - 2 * t) +
        tangent(spots[index - 1] ?? from, to, axis) * t * (1 - t) ** 2 -
        tangent(from, spots[index + 2] ?? to, axis) * t * t * (1 - t);
      return [hermite(0), hermite(1)];
    });
  });
  return [spots[0]!, ...pieces];
}

export const measuresOf = (line: Spot[]): number[] => {
  let atM = 0;
  return line.map((spot, index) => (atM += gapM(line[index - 1] ?? spot, spot)));
};

/** The spot at a distance along a line, moved sideways to the right. */
export function beside(line: Spot[], atM: number, rightM = 0): Spot {
  const measures = measuresOf(line);
  const index = Math.max(
    0,
    measures.slice(0, -1).findLastIndex((measure) => measure <= atM),
  );
  const [from, to] = [line[index]!, line[index + 1]!];
  const lengthM = gapM(from, to);
  const [x, y] = between(from, to, (atM - measures[index]!) / lengthM);
  return [x + ((to[1] - from[1]) * rightM) / lengthM, y - ((to[0] - from[0]) * rightM) / lengthM];
}

/** How far along a line another one first crosses it. */
export function crossingM(line: Spot[], other: Spot[]): number {
  const measures = measuresOf(line);
  const side = ([ax, ay]: Spot, [bx, by]: Spot, [x, y]: Spot) =>
    (bx - ax) * (y - ay) - (by - ay) * (x - ax);
  for (const [index, to] of line.slice(1).entries()) {
    const from = line[index]!;
    for (const [otherIndex, b] of other.slice(1).entries()) {
      const a = other[otherIndex]!;
      const [before, after] = [side(a, b, from), side(a, b, to)];
      if (before * after > 0 || before === after || side(from, to, a) * side(from, to, b) > 0)
        continue;
      return measures[index]! + (gapM(from, to) * before) / (before - after);
    }
  }
  throw new Error('The lines do not cross.');
}

import type { RoutePoint } from '@otn/domain';
import { metresPerDegree } from './plane';

/** The grid finds every segment within this distance of a place. */
const GRID_REACH_M = 45;

/** About 220 m by 140 m in Europe. */
const CELLS_PER_DEGREE = 500;
const NONE: readonly number[] = [];

/** For each cell, the runs of segments that come near it: first, last, first, last, … */
export type Grid = ReadonlyMap<number, readonly number[]>;

const cellOf = (degrees: number) => Math.floor(degrees * CELLS_PER_DEGREE);

/** Wraps every 65°, which keeps keys small integers. A shared key only adds far segments. */
const keyOf = (row: number, column: number) => ((row & 0x7fff) << 15) | (column & 0x7fff);

export const runsNear = (grid: Grid, lat: number, lon: number): readonly number[] =>
  grid.get(keyOf(cellOf(lat), cellOf(lon))) ?? NONE;

export function buildGrid(points: readonly RoutePoint[]): Grid {
  const grid = new Map<number, number[]>();
  const add = (key: number, segment: number) => {
    const runs = grid.get(key);
    if (!runs) grid.set(key, [segment, segment]);
    else if (runs[runs.length - 1]! >= segment - 1) runs[runs.length - 1] = segment;
    else runs.push(segment, segment);
  };
  // Degrees are shortest nearest the pole, so a margin worked out there holds everywhere.
  const highestLat = points.reduce((highest, { lat }) => Math.max(highest, Math.abs(lat)), 0);
  const padLat = GRID_REACH_M / metresPerDegree(0).north;
  const padLon = GRID_REACH_M / metresPerDegree(Math.min(highestLat, 85)).east;

  for (let segment = 0; segment < points.length - 1; segment++) {
    const from = points[segment]!;
    const to = points[segment + 1]!;
    // A long segment goes in piece by piece, or it would fill its whole bounding box.
    const span = Math.max(Math.abs(to.lat - from.lat), Math.abs(to.lon - from.lon));
    const pieces = Math.ceil(span * CELLS_PER_DEGREE);
    const stepLat = (to.lat - from.lat) / pieces;
    const stepLon = (to.lon - from.lon) / pieces;
    const halfLat = Math.abs(stepLat) / 2 + padLat;
    const halfLon = Math.abs(stepLon) / 2 + padLon;
    for (let piece = 0.5; piece < pieces; piece++) {
      const lat = from.lat + stepLat * piece;
      const lon = from.lon + stepLon * piece;
      for (let row = cellOf(lat - halfLat); row <= cellOf(lat + halfLat); row++) {
        for (let column = cellOf(lon - halfLon); column <= cellOf(lon + halfLon); column++) {
          add(keyOf(row, column), segment);
        }
      }
    }
  }
  return grid;
}

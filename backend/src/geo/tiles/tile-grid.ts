import type { MapInfo } from '@otn/domain';
import type { LonLat } from '../osm';

export type Bounds = MapInfo['bounds'];

const EQUATOR_M = 40_075_017;
/** Web Mercator's square ends here. */
const MAX_LAT = 85.0511;
const RADIANS = Math.PI / 180;

/** A place on the Web Mercator square, from 0 to 1 eastwards and southwards. */
export function toWorld([lon, lat]: LonLat): [number, number] {
  const held = Math.max(-MAX_LAT, Math.min(MAX_LAT, lat));
  return [lon / 360 + 0.5, 0.5 - Math.atanh(Math.sin(held * RADIANS)) / (2 * Math.PI)];
}

/** How many metres the square's side stands for at a latitude. */
export const worldSizeM = (lat: number) =>
  EQUATOR_M * Math.cos(Math.min(MAX_LAT, Math.abs(lat)) * RADIANS);

/** The column or row that holds a coordinate of the square. */
export const tileIndex = (world: number, zoom: number) =>
  Math.max(0, Math.min(2 ** zoom - 1, Math.floor(world * 2 ** zoom)));

export function boundsOf(points: Iterable<LonLat>): Bounds {
  const bounds: Bounds = [180, 90, -180, -90];
  for (const [lon, lat] of points) {
    bounds[0] = Math.min(bounds[0], lon);
    bounds[1] = Math.min(bounds[1], lat);
    bounds[2] = Math.max(bounds[2], lon);
    bounds[3] = Math.max(bounds[3], lat);
  }
  return bounds;
}

export const contains = ([west, south, east, north]: Bounds, [lon, lat]: LonLat) =>
  lon >= west && lon <= east && lat >= south && lat <= north;

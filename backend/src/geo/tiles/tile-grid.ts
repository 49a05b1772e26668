import type { LonLat } from '../osm';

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

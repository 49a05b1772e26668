import type { LatLon } from '@otn/domain';
import { foldWords } from '../search/spelling';

/** OpenStreetMap's classes, from the largest down. A way's `rank` is its place in this list. */
export const ROAD_CLASSES = [
  'motorway',
  'trunk',
  'primary',
  'secondary',
  'tertiary',
  'unclassified',
  'residential',
  'living_street',
  'service',
  'track',
] as const;
export const rankOf = (roadClass: (typeof ROAD_CLASSES)[number]) => ROAD_CLASSES.indexOf(roadClass);

export const FLAGS = { oneWay: 1, ramp: 2, roundabout: 4, bridge: 8, tunnel: 16, closed: 32 };

/** A piece of road. A one-way's points run in its direction of travel. */
export interface Way extends Record<keyof typeof FLAGS, boolean> {
  osmId: number;
  rank: number;
  /** The speed limit, or 0 where the map has none. */
  speedKmh: number;
  numbers: string[];
  name: string;
  /** The name of the bridge or tunnel that it lies on, where that is not the road's. */
  structure: string;
  /** Its numbers and names, as `labelKey` spells them. */
  keys: string[];
  points: LatLon[];
}

/** One spelling for "B 38a" and "b38 A", or for "Essener Str." and "Essenerstraße". */
export const labelKey = (label: string): string => foldWords(label).join('');

export const labelOf = ({ numbers, name }: Way): string => numbers.join(' / ') || name;

/** OpenStreetMap stores whole multiples of 10⁻⁷ degrees. */
export const PER_DEGREE = 1e7;

export function packPoints(points: readonly LatLon[]): Buffer {
  const bytes = Buffer.allocUnsafe(8 * points.length);
  points.forEach(({ lat, lon }, index) => {
    bytes.writeInt32LE(Math.round(lat * PER_DEGREE), 8 * index);
    bytes.writeInt32LE(Math.round(lon * PER_DEGREE), 8 * index + 4);
  });
  return bytes;
}

export function unpackPoints(bytes: Buffer): LatLon[] {
  const points: LatLon[] = [];
  for (let at = 0; at < bytes.length; at += 8) {
    points.push({
      lat: bytes.readInt32LE(at) / PER_DEGREE,
      lon: bytes.readInt32LE(at + 4) / PER_DEGREE,
    });
  }
  return points;
}

export const onGrid = (degrees: number) => Math.round(degrees * PER_DEGREE) / PER_DEGREE;

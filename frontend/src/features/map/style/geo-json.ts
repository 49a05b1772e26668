import type { LatLon } from '@otn/domain';
import type { Feature, FeatureCollection, GeoJsonProperties } from 'geojson';
import type { Bounds } from '../map.types';

export const lonLatOf = ({ lon, lat }: LatLon): [number, number] => [lon, lat];

export const pointFeature = (at: LatLon, properties: GeoJsonProperties): Feature => ({
  type: 'Feature',
  geometry: { type: 'Point', coordinates: lonLatOf(at) },
  properties,
});

export const lineFeature = (line: readonly LatLon[], properties: GeoJsonProperties): Feature => ({
  type: 'Feature',
  geometry: { type: 'LineString', coordinates: line.map(lonLatOf) },
  properties,
});

export const collectionOf = (features: Feature[]): FeatureCollection => ({
  type: 'FeatureCollection',
  features,
});

/** About 100 m, so that a view of a single place still shows its surroundings. */
const MARGIN_DEG = 0.001;

/** The box around at least one point. */
export function boundsOf(points: readonly LatLon[]): Bounds {
  let [west, south, east, north] = [180, 90, -180, -90];
  for (const { lon, lat } of points) {
    west = Math.min(west, lon - MARGIN_DEG);
    south = Math.min(south, lat - MARGIN_DEG);
    east = Math.max(east, lon + MARGIN_DEG);
    north = Math.max(north, lat + MARGIN_DEG);
  }
  return [west, Math.max(-90, south), east, Math.min(90, north)];
}

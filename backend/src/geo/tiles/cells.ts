import { zxyToTileId } from 'pmtiles';
import { boundsOf, type LonLat, type Outbox, type Topic } from '../osm';
import type { MapFeature } from './shortbread';
import { MAX_ZOOM } from './tile-archive';
import { tileIndex, toWorld } from './tile-grid';

// A cell is one tile with the tiles of the next few zooms inside it. It is drawn on its own, and
// is small enough for that also in the middle of a city.

/** Keyed by the tile ID of the cell. */
export const MAP_FEATURES: Topic<MapFeature> = 'map features';

/** The deepest zoom that is drawn from the cells of each zoom. */
export const CELL_ZOOMS = new Map([
  [4, 4],
  [5, 6],
  [7, 8],
  [9, 11],
  [12, MAX_ZOOM],
]);

/** A tile's side in its own units, and how far it reaches into its neighbours. */
export const EXTENT = 4096;
export const BUFFER = 64;

/** Hands a feature to every cell that shows it, with no more points than the cell can show. */
export function fileFeature(feature: MapFeature, outbox: Outbox) {
  const { geometry } = feature;
  for (const [zoom, deepest] of CELL_ZOOMS) {
    if (feature.minZoom > deepest) continue;
    const shown = deepest === MAX_ZOOM ? geometry : thinned(geometry, deepest);
    if (shown) outbox.put(MAP_FEATURES, cellsOf(shown, zoom), { ...feature, geometry: shown });
  }
}

function cellsOf({ type, coordinates }: MapFeature['geometry'], zoom: number) {
  const [west, south, east, north] = boundsOf(
    type === 'Point' ? [coordinates] : type === 'Polygon' ? coordinates[0]! : coordinates,
  );
  const margin = BUFFER / EXTENT / 2 ** zoom;
  const [left, top] = toWorld([west, north]).map((world) => tileIndex(world - margin, zoom));
  const [right, bottom] = toWorld([east, south]).map((world) => tileIndex(world + margin, zoom));
  const cells = [];
  for (let x = left!; x <= right!; x++) {
    for (let y = top!; y <= bottom!; y++) cells.push(zxyToTileId(zoom, x, y));
  }
  return cells;
}

function thinned(geometry: MapFeature['geometry'], zoom: number): typeof geometry | undefined {
  // Half a pixel of a tile that is drawn 512 wide.
  const stepDeg = 360 / 2 ** zoom / 1024;
  const thin = (points: LonLat[]) => {
    let [lon, lat] = [Infinity, Infinity];
    return points.filter((at, index) => {
      const isNear = Math.abs(at[0] - lon) + Math.abs(at[1] - lat) < stepDeg;
      if (isNear && index < points.length - 1) return false;
      [lon, lat] = at;
      return true;
    });
  };
  if (geometry.type === 'Point') return geometry;
  if (geometry.type === 'LineString')
    return { ...geometry, coordinates: thin(geometry.coordinates) };
  const rings = geometry.coordinates.map(thin);
  const isRing = (ring: LonLat[]) => ring.length > 3;
  return isRing(rings[0]!) ? { ...geometry, coordinates: rings.filter(isRing) } : undefined;
}

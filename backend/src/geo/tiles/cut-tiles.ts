import { gzipSync } from 'node:zlib';
import GeoJSONVT, { type LegacyFeature } from 'geojson-vt';
import type { Feature } from 'geojson';
import { zxyToTileId } from 'pmtiles';
import vtPbf from 'vt-pbf';
import { joinWays, type LonLat } from '../osm';
import type { StoredTile } from './pmtiles-writer';
import type { MapFeature } from './shortbread';
import { MAX_ZOOM } from './tile-archive';

/** Cuts features into gzipped vector tiles for every zoom, in rising order of tile ID. */
export function* cutTiles(features: MapFeature[]): Generator<StoredTile> {
  const joined = joinLines(features);
  for (let zoom = 0; zoom <= MAX_ZOOM; zoom++) {
    const shown = joined.flatMap(({ minZoom, geometry }, id): Feature[] =>
      minZoom <= zoom ? [{ type: 'Feature', id, geometry, properties: null }] : [],
    );
    const index = new GeoJSONVT(
      { type: 'FeatureCollection', features: shown },
      { maxZoom: MAX_ZOOM, indexMaxZoom: zoom, indexMaxPoints: 0, tolerance: 4 },
    );
    const tiles = index.tileCoords
      .filter(({ z }) => z === zoom)
      .map(({ x, y }) => ({ x, y, tileId: zxyToTileId(zoom, x, y) }))
      .sort((a, b) => a.tileId - b.tileId);
    for (const { x, y, tileId } of tiles) {
      const pieces = index.getTile(zoom, x, y)?.features ?? [];
      if (pieces.length > 0) yield { tileId, bytes: encode(pieces, joined) };
    }
  }
}

function encode(pieces: LegacyFeature[], features: MapFeature[]): Uint8Array {
  const layers: Record<string, { features: LegacyFeature[] }> = {};
  for (const { id, ...piece } of pieces) {
    const { layer, properties } = features[id as number]!;
    (layers[layer] ??= { features: [] }).features.push({ ...piece, tags: properties });
  }
  return gzipSync(vtPbf.fromGeojsonVt(layers, { version: 2 }));
}

/** A road is many short ways. Joined, it has room for its name and survives simplification. */
function joinLines(features: MapFeature[]): MapFeature[] {
  const others: MapFeature[] = [];
  const alike = new Map<string, { first: MapFeature; lines: LonLat[][] }>();
  for (const feature of features) {
    const { layer, geometry, properties } = feature;
    if (geometry.type !== 'LineString') {
      others.push(feature);
      continue;
    }
    const key = layer + JSON.stringify(properties);
    if (!alike.has(key)) alike.set(key, { first: feature, lines: [] });
    alike.get(key)!.lines.push(geometry.coordinates as LonLat[]);
  }
  const lines = [...alike.values()].flatMap(({ first, lines }) =>
    joinWays(lines, String).map((coordinates): MapFeature => ({
      ...first,
      geometry: { type: 'LineString', coordinates },
    })),
  );
  return others.concat(lines);
}

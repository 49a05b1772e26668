import { gzipSync } from 'node:zlib';
import GeoJSONVT, { type LegacyFeature } from 'geojson-vt';
import { tileIdToZxy, zxyToTileId } from 'pmtiles';
import vtPbf from 'vt-pbf';
import { joinWays, type LonLat } from '../osm';
import { BUFFER, CELL_ZOOMS, EXTENT } from './cells';
import type { StoredTile } from './pmtiles-writer';
import type { MapFeature } from './shortbread';
import { MAX_ZOOM } from './tile-archive';

/** Cuts a cell's features into gzipped vector tiles. */
export function* cutTiles(cell: number, features: MapFeature[]): Generator<StoredTile> {
  const joined = joinLines(features);
  const index = new GeoJSONVT(
    {
      type: 'FeatureCollection',
      features: joined.map(({ geometry }, id) => ({
        type: 'Feature',
        id,
        geometry,
        properties: null,
      })),
    },
    { maxZoom: MAX_ZOOM, indexMaxZoom: 0, tolerance: 4, extent: EXTENT, buffer: BUFFER },
  );
  const [cellZoom, cellX, cellY] = tileIdToZxy(cell);
  for (let zoom = cellZoom, side = 1; zoom <= CELL_ZOOMS.get(cellZoom)!; zoom++, side *= 2) {
    for (let x = cellX * side; x < (cellX + 1) * side; x++) {
      for (let y = cellY * side; y < (cellY + 1) * side; y++) {
        const pieces = (index.getTile(zoom, x, y)?.features ?? []).filter(
          ({ id }) => joined[id as number]!.minZoom <= zoom,
        );
        if (pieces.length === 0) continue;
        yield { tileId: zxyToTileId(zoom, x, y), bytes: encode(pieces, joined) };
      }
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
    alike.get(key)!.lines.push(geometry.coordinates);
  }
  const lines = [...alike.values()].flatMap(({ first, lines }) =>
    joinWays(lines, String).map((coordinates): MapFeature => ({
      ...first,
      geometry: { type: 'LineString', coordinates },
    })),
  );
  return others.concat(lines);
}

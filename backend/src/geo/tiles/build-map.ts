import { mkdir } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { Compression } from 'pmtiles';
import { readShapes, type LonLat } from '../osm';
import { Gazetteer } from '../search/gazetteer';
import { writePlaces } from '../search/places-file';
import { cutTiles } from './cut-tiles';
import { writePmtiles } from './pmtiles-writer';
import { LAYERS, shortbreadFeatures, type MapFeature } from './shortbread';
import { MAX_ZOOM, OSM_ATTRIBUTION } from './tile-archive';
import { boundsOf } from './tile-grid';

/** Raise it when `buildMap` writes something else, so that cached regions are built again. */
export const MAP_FORMAT = 2;

export const mapFiles = (dir: string) => ({
  tilesFile: join(dir, 'map.pmtiles'),
  placesFile: join(dir, 'places.jsonl'),
});

/** Turns an extract into the files named by `mapFiles`. A prebuilt map needs no tiles. */
export async function buildMap(
  pbfPath: string,
  outDir: string,
  onProgress: (step: string) => void = () => {},
  { withTiles = true } = {},
): Promise<void> {
  const { tilesFile, placesFile } = mapFiles(outDir);
  await mkdir(outDir, { recursive: true });

  onProgress('Reading streets and places');
  const features: MapFeature[] = [];
  const gazetteer = new Gazetteer();
  for await (const shapes of readShapes(pbfPath)) {
    for (const shape of shapes) {
      gazetteer.add(shape);
      if (withTiles) features.push(...shortbreadFeatures(shape));
    }
  }
  await writePlaces(placesFile, gazetteer.entries());
  if (!withTiles) return;

  if (!features.some(({ layer }) => layer === 'streets')) {
    throw new Error(`${basename(pbfPath)} holds no roads.`);
  }
  onProgress('Drawing the map');
  await writePmtiles(tilesFile, cutTiles(features), {
    bounds: boundsOf(roadPoints(features)),
    maxZoom: MAX_ZOOM,
    tileCompression: Compression.Gzip,
    metadata: {
      attribution: OSM_ATTRIBUTION,
      vector_layers: LAYERS.map((id) => ({ id, fields: {} })),
    },
  });
}

/** Rivers, forests and railways may reach far beyond what an extract was cut to. */
function* roadPoints(features: MapFeature[]): Generator<LonLat> {
  for (const { layer, geometry, properties } of features) {
    if (layer === 'streets' && !properties.rail && geometry.type === 'LineString') {
      yield* geometry.coordinates as LonLat[];
    }
  }
}

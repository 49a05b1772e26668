import { tmpdir, userInfo } from 'node:os';
import { join, resolve } from 'node:path';
import { ROADS_FORMAT } from '../roads';
import { buildGraph, GRAPH_FORMAT } from '../routing/graph/build-graph';
import { createRouter } from '../routing/router';
import type { Router } from '../routing/router.types';
import { localValhalla, remoteValhalla, type Valhalla } from '../routing/valhalla/client';
import { buildMap, MAP_FORMAT, mapFiles, openTiles, type TileArchive } from '../tiles';
import { buildOnce } from './build-once';
import { buildRoads, ROADS_FILE } from './build-roads';
import { obtainExtract } from './extract';

export interface RegionOptions {
  /** An `.osm.pbf` file or its address. Without one, the practice region is opened. */
  source?: string;
  /** Where built regions are kept. The default is shared by the stand-in and the tests. */
  cacheDir?: string;
  /** Valhalla's HTTP service, in place of a graph in this process. */
  valhallaUrl?: string;
  /** A prebuilt Shortbread PMTiles file, in place of the region's own tiles. */
  tilesFile?: string;
  onProgress?: (step: string) => void;
}

export interface Region {
  /** Changes with the extract's content. */
  id: string;
  name: string;
  isPractice: boolean;
  router: Router;
  /** What the router calls. Its bare answers are not safe for a truck. */
  valhalla: Valhalla;
  tiles: TileArchive;
  placesFile: string;
  /** For `openRoads`. */
  roadsFile: string;
  close(): Promise<void>;
}

/** Opens a region's routing graph, map and search entries, and first builds what is missing. */
export async function openRegion({
  source,
  cacheDir = join(tmpdir(), `otn-regions-${userInfo().uid}`),
  valhallaUrl,
  tilesFile,
  onProgress = () => {},
}: RegionOptions = {}): Promise<Region> {
  const { id, name, file } = await obtainExtract(source, cacheDir, onProgress);
  const part = (folder: string, build: typeof buildGraph) =>
    buildOnce(resolve(cacheDir, id, folder), (dir) => build(file, dir, onProgress));

  const valhalla = valhallaUrl
    ? remoteValhalla(valhallaUrl)
    : localValhalla(await part(`graph-${GRAPH_FORMAT}`, buildGraph));
  const withTiles = !tilesFile;
  const map = mapFiles(
    await part(`${withTiles ? 'map' : 'places'}-${MAP_FORMAT}`, (...task) =>
      buildMap(...task, { withTiles }),
    ),
  );
  const roadsFile = join(await part(`roads-${ROADS_FORMAT}`, buildRoads), ROADS_FILE);
  const tiles = await openTiles(tilesFile ?? map.tilesFile);
  return {
    id,
    name,
    isPractice: !source,
    router: createRouter(valhalla),
    valhalla,
    tiles,
    placesFile: map.placesFile,
    roadsFile,
    close: () => tiles.close(),
  };
}

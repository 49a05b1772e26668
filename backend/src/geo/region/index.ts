import { existsSync, statSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { tmpdir, userInfo } from 'node:os';
import { join, resolve } from 'node:path';
import * as z from 'zod';
import { dataTimeOf } from '../osm';
import { createRouter } from '../routing/router';
import type { Router } from '../routing/router.types';
import { remoteValhalla, type Valhalla } from '../routing/valhalla/client';
import { localValhalla } from '../routing/valhalla/local';
import { openTiles, type TileArchive } from '../tiles';
import { buildRegion, missingParts } from './build-region';
import { obtainExtract, regionIdOf, splitSources } from './extract';
import { LABEL_FILE, PART_FOLDERS, PLACES_FILE, ROADS_FILE, TILES_FILE, type Part } from './parts';

export interface RegionOptions {
  /**
   * `.osm.pbf` files or their addresses with commas between, or the folder of a built region.
   * Without it, the practice region is opened.
   */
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
  /** The moment that its oldest extract shows. Unknown unless each of them states one. */
  dataAt?: string;
  /** Holds all that was built. A copy of it can be served without the extract. */
  folder: string;
  isPractice: boolean;
  router: Router;
  /** What the router calls. Its bare answers are not safe for a truck. */
  valhalla: Valhalla;
  tiles: TileArchive;
  /** For `openTiles`. */
  tilesFile: string;
  /** For `openPlaces`. */
  placesFile: string;
  /** For `openRoads`. */
  roadsFile: string;
  close(): Promise<void>;
}

const labelSchema = z.object({ id: z.string(), name: z.string(), dataAt: z.string().optional() });

/** A region that was built elsewhere. */
async function copiedRegion(source: string, parts: Part[]) {
  const folder = resolve(source);
  const missing = missingParts(folder, parts).map((part) => PART_FOLDERS[part]);
  if (missing.length > 0) {
    throw new Error(
      `${source} is not a region of this release: it lacks ${missing.join(' and ')}. ` +
        'Run "load-region" with this release, and copy the folder that it names.',
    );
  }
  const label = await readFile(join(folder, PART_FOLDERS.index, LABEL_FILE), 'utf8');
  return { folder, ...labelSchema.parse(JSON.parse(label)) };
}

async function builtRegion(
  source: string | undefined,
  parts: Part[],
  cacheDir: string,
  onProgress: (step: string) => void,
) {
  const extracts = [];
  for (const one of source ? splitSources(source) : [undefined]) {
    extracts.push(await obtainExtract(one, cacheDir, onProgress));
  }
  const id = await regionIdOf(extracts);
  const name = extracts.map((extract) => extract.name).join(' + ');
  const files = extracts.map(({ file }) => file);
  const times = files.map(dataTimeOf);
  const label = { id, name, dataAt: times.every(Boolean) ? times.sort()[0] : undefined };
  return { ...label, folder: await buildRegion({ ...label, files, parts, cacheDir, onProgress }) };
}

/** Opens a region's routing graph, map and index, and first builds what is missing. */
export async function openRegion({
  source,
  cacheDir = join(tmpdir(), `otn-regions-${userInfo().uid}`),
  valhallaUrl,
  tilesFile,
  onProgress = () => {},
}: RegionOptions = {}): Promise<Region> {
  const parts: Part[] = ['index'];
  if (!tilesFile) parts.push('map');
  if (!valhallaUrl) parts.push('graph');
  // A wrong file is found before a build of hours, not after it.
  if (tilesFile) await (await openTiles(tilesFile)).close();

  const { folder, ...label } =
    source && existsSync(source) && statSync(source).isDirectory()
      ? await copiedRegion(source, parts)
      : await builtRegion(source, parts, resolve(cacheDir), onProgress);
  const pathIn = (part: Part, file = '') => join(folder, PART_FOLDERS[part], file);
  const valhalla = valhallaUrl ? remoteValhalla(valhallaUrl) : localValhalla(pathIn('graph'));
  const roadsFile = pathIn('index', ROADS_FILE);
  const mapFile = tilesFile ?? pathIn('map', TILES_FILE);
  const tiles = await openTiles(mapFile);
  return {
    ...label,
    folder,
    isPractice: !source,
    router: createRouter(valhalla, roadsFile),
    valhalla,
    tiles,
    tilesFile: mapFile,
    placesFile: pathIn('index', PLACES_FILE),
    roadsFile,
    close: () => tiles.close(),
  };
}

import { gzipSync } from 'node:zlib';
import { placeAt, routeLengthM, type CorridorInfo, type RoutePoint } from '@otn/domain';
import { Compression, tileIdToZxy, zxyToTileId } from 'pmtiles';
import vtPbf from 'vt-pbf';
import { contains, type LonLat } from '../osm';
import { writePmtiles } from './pmtiles-writer';
import { MAX_ZOOM, type TileArchive } from './tile-archive';
import { tileIndex, toWorld, worldSizeM } from './tile-grid';

const CORRIDOR_M = 2000;
/** The route is looked at this often, however far apart its own points are. */
const STEP_M = 100;
/** Up to this zoom a screen shows far more than the corridor, so neighbouring tiles come too. */
const OVERVIEW_ZOOM = 11;

interface Sample {
  chainageM: number;
  at: LonLat;
}

/**
 * Copies the tiles along a route into a file of their own, one tile at a time.
 * @param lines by the ID of their route part
 */
export async function writeCorridor(
  map: TileArchive,
  lines: ReadonlyMap<string, readonly RoutePoint[]>,
  file: string,
): Promise<Pick<CorridorInfo, 'uncovered'>> {
  const parts = [...lines].map(([partId, line]) => ({ partId, samples: sample(line) }));
  const copied = new Set<number>();
  async function* tiles() {
    for (const tileId of corridorTileIds(parts.flatMap(({ samples }) => samples))) {
      const bytes = await map.read(...tileIdToZxy(tileId));
      if (!bytes) continue;
      copied.add(tileId);
      yield { tileId, bytes };
    }
    // A file without any tile is no valid archive.
    if (copied.size === 0) yield { tileId: 0, bytes: emptyTile(map) };
  }
  await writePmtiles(file, tiles(), {
    // Renderers ask for no tile outside these bounds.
    bounds: map.info.bounds,
    maxZoom: MAX_ZOOM,
    tileCompression: map.tileCompression,
    metadata: map.metadata,
  });

  const isCovered = ({ at }: Sample) => {
    const [x, y] = toWorld(at).map((world) => tileIndex(world, MAX_ZOOM));
    return contains(map.info.bounds, at) && copied.has(zxyToTileId(MAX_ZOOM, x!, y!));
  };
  const uncovered = parts.flatMap(({ partId, samples }) =>
    stretchesWithout(isCovered, samples).map((stretch) => ({ partId, ...stretch })),
  );
  return { uncovered };
}

function sample(route: readonly RoutePoint[]): Sample[] {
  const lengthM = routeLengthM(route);
  return Array.from({ length: Math.ceil(lengthM / STEP_M) + 1 }, (_, step) => {
    const chainageM = Math.min(lengthM, step * STEP_M);
    const { lon, lat } = placeAt(route, chainageM);
    return { chainageM, at: [lon, lat] };
  });
}

function corridorTileIds(samples: Sample[]): number[] {
  const side = 2 ** MAX_ZOOM;
  const deepest = new Set<number>();
  for (const { at } of samples) {
    const [x, y] = toWorld(at);
    const reach = (CORRIDOR_M + STEP_M) / worldSizeM(at[1]);
    const [west, east, north, south] = [x - reach, x + reach, y - reach, y + reach].map((world) =>
      tileIndex(world, MAX_ZOOM),
    ) as [number, number, number, number];
    for (let column = west; column <= east; column++) {
      for (let row = north; row <= south; row++) {
        const gapX = Math.max(0, column / side - x, x - (column + 1) / side);
        const gapY = Math.max(0, row / side - y, y - (row + 1) / side);
        if (Math.hypot(gapX, gapY) <= reach) deepest.add(column * side + row);
      }
    }
  }

  const ids = new Set<number>();
  for (let zoom = MAX_ZOOM, cells = deepest; zoom >= 0; zoom--) {
    const parents = new Set<number>();
    const around = zoom <= OVERVIEW_ZOOM ? [-1, 0, 1] : [0];
    const onMap = (index: number) =>
      around.map((step) => index + step).filter((near) => near >= 0 && near < 2 ** zoom);
    for (const cell of cells) {
      const [column, row] = [Math.floor(cell / side), cell % side];
      for (const x of onMap(column)) for (const y of onMap(row)) ids.add(zxyToTileId(zoom, x, y));
      parents.add((column >> 1) * side + (row >> 1));
    }
    cells = parents;
  }
  return [...ids].sort((a, b) => a - b);
}

/** Each stretch reaches to the covered samples on both its sides. */
function stretchesWithout(isCovered: (sample: Sample) => boolean, samples: Sample[]) {
  const stretches: { fromM: number; toM: number }[] = [];
  samples.forEach((here, index) => {
    if (isCovered(here)) return;
    const fromM = (samples[index - 1] ?? here).chainageM;
    const toM = (samples[index + 1] ?? here).chainageM;
    const last = stretches.at(-1);
    if (last && last.toM >= fromM) last.toM = toM;
    else stretches.push({ fromM, toM });
  });
  return stretches;
}

function emptyTile({ tileCompression }: TileArchive): Uint8Array {
  const tile = vtPbf.fromGeojsonVt({ streets: { features: [] } }, { version: 2 });
  return tileCompression === Compression.Gzip ? gzipSync(tile) : tile;
}

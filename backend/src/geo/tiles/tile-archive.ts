import { createHash } from 'node:crypto';
import { open } from 'node:fs/promises';
import { basename } from 'node:path';
import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import type { MapInfo } from '@otn/domain';
import { Compression, PMTiles, SharedPromiseCache, TileType, type Source } from 'pmtiles';

export const OSM_ATTRIBUTION = '© OpenStreetMap contributors';
/** Shortbread's deepest tiles. Closer views enlarge them. */
export const MAX_ZOOM = 14;

interface Metadata {
  attribution?: string;
  vector_layers?: { id: string }[];
}

/** An open PMTiles file. Only its directories are cached; each tile is read from disk. */
export interface TileArchive {
  /** Differs between maps, and is the same for one map on every machine. */
  id: string;
  info: MapInfo;
  tileCompression: Compression;
  metadata: Metadata;
  /** A tile's bytes as stored, still compressed. */
  read(z: number, x: number, y: number): Promise<Buffer | undefined>;
  close(): Promise<void>;
}

async function inflate(bytes: ArrayBuffer, compression: Compression) {
  if (compression === Compression.None) return bytes;
  return new Uint8Array(await promisify(gunzip)(bytes)).buffer;
}

export async function openTiles(file: string): Promise<TileArchive> {
  const handle = await open(file);
  const source: Source = {
    getKey: () => file,
    async getBytes(offset, length) {
      const bytes = new Uint8Array(length);
      await handle.read(bytes, 0, length, offset);
      return { data: bytes.buffer };
    },
  };
  const cache = new SharedPromiseCache(undefined, undefined, inflate);
  const stored = new PMTiles(source, cache, async (bytes) => bytes);
  try {
    const header = await stored.getHeader();
    const described = (await new PMTiles(source, cache, inflate).getMetadata()) as Metadata;
    // MapLibre Native would believe a copied `tiles` address or zoom range over the file itself.
    const metadata = { attribution: described.attribution, vector_layers: described.vector_layers };
    const hasStreets = metadata.vector_layers?.some(({ id }) => id === 'streets');
    const { tileType, tileCompression, maxZoom, minLon, minLat, maxLon, maxLat } = header;
    if (tileType !== TileType.Mvt || !hasStreets || maxZoom < MAX_ZOOM) {
      throw new Error(`it does not hold Shortbread vector tiles down to zoom ${MAX_ZOOM}`);
    }
    if (tileCompression !== Compression.Gzip && tileCompression !== Compression.None) {
      throw new Error('its tiles are not compressed with gzip');
    }
    if ((await handle.stat()).size < header.tileDataOffset + (header.tileDataLength ?? 0)) {
      throw new Error('it is cut short');
    }
    return {
      id: createHash('sha256')
        .update(JSON.stringify([header, metadata]))
        .digest('hex')
        .slice(0, 16),
      info: {
        bounds: [minLon, minLat, maxLon, maxLat],
        maxZoom: MAX_ZOOM,
        attribution: OSM_ATTRIBUTION,
      },
      tileCompression,
      metadata,
      async read(z, x, y) {
        const tile = await stored.getZxy(z, x, y);
        return tile && Buffer.from(tile.data);
      },
      close: () => handle.close(),
    };
  } catch (cause) {
    await handle.close();
    throw new Error(`${basename(file)} cannot be used as the map: ${(cause as Error).message}`, {
      cause,
    });
  }
}

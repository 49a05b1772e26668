import { createReadStream } from 'node:fs';
import { open, rm, writeFile } from 'node:fs/promises';
import { gzipSync } from 'node:zlib';
import { Compression, tileIdToZxy, TileType, type Entry } from 'pmtiles';
import type { Bounds } from '../osm';

// The format: https://github.com/protomaps/PMTiles/blob/main/spec/v3/spec.md

export interface StoredTile {
  tileId: number;
  bytes: Uint8Array;
}

interface ArchiveDescription {
  bounds: Bounds;
  maxZoom: number;
  /** How the tiles' bytes are already compressed. */
  tileCompression: Compression;
  metadata: unknown;
}

const HEADER_BYTES = 127;
/** Readers fetch header and root directory together, in the first 16 KiB. */
const ROOT_LIMIT_BYTES = 16_384 - HEADER_BYTES;

/** Writes tiles that come in rising order of their ID, holding only one of them at a time. */
export async function writePmtiles(
  file: string,
  tiles: AsyncIterable<StoredTile> | Iterable<StoredTile>,
  description: ArchiveDescription,
): Promise<void> {
  // The directories come first in the file but are known last.
  const spool = `${file}.tiles`;
  const entries: Entry[] = [];
  let dataBytes = 0;
  async function* listed() {
    for await (const { tileId, bytes } of tiles) {
      entries.push({ tileId, offset: dataBytes, length: bytes.length, runLength: 1 });
      dataBytes += bytes.length;
      yield bytes;
    }
  }
  try {
    await writeFile(spool, listed());
    const { root, leaves } = directories(entries);
    const metadata = gzipSync(JSON.stringify(description.metadata));
    const sizes = [root.length, metadata.length, leaves.length, dataBytes];
    const output = await open(file, 'w');
    try {
      await writeFile(output, [header(sizes, entries, description), root, metadata, leaves]);
      await writeFile(output, createReadStream(spool, { highWaterMark: 1 << 20 }));
    } finally {
      await output.close();
    }
  } finally {
    await rm(spool, { force: true });
  }
}

function directories(entries: Entry[]): { root: Buffer; leaves: Buffer } {
  let root = directory(entries);
  let leaves: Buffer[] = [];
  for (let perLeaf = 4096; root.length > ROOT_LIMIT_BYTES; perLeaf *= 2) {
    const pointers: Entry[] = [];
    leaves = [];
    for (let first = 0, offset = 0; first < entries.length; first += perLeaf) {
      const leaf = directory(entries.slice(first, first + perLeaf));
      pointers.push({ tileId: entries[first]!.tileId, offset, length: leaf.length, runLength: 0 });
      leaves.push(leaf);
      offset += leaf.length;
    }
    root = directory(pointers);
  }
  return { root, leaves: Buffer.concat(leaves) };
}

function directory(entries: Entry[]): Buffer {
  const bytes: number[] = [];
  const varint = (value: number) => {
    for (; value >= 128; value = Math.floor(value / 128)) bytes.push((value % 128) + 128);
    bytes.push(value);
  };
  varint(entries.length);
  entries.forEach(({ tileId }, index) => varint(tileId - (entries[index - 1]?.tileId ?? 0)));
  entries.forEach(({ runLength }) => varint(runLength));
  entries.forEach(({ length }) => varint(length));
  // Zero stands for "right after the one before".
  entries.forEach(({ offset }, index) => varint(index === 0 ? offset + 1 : 0));
  return gzipSync(Uint8Array.from(bytes));
}

function header(sectionSizes: number[], entries: Entry[], description: ArchiveDescription) {
  const { bounds, maxZoom, tileCompression } = description;
  const bytes = Buffer.alloc(HEADER_BYTES);
  let at = bytes.write('PMTiles\x03');
  const uint64 = (value: number) => (at = bytes.writeBigUInt64LE(BigInt(value), at));
  const uint8 = (value: number) => (at = bytes.writeUInt8(value, at));
  const degrees = (value: number) => (at = bytes.writeInt32LE(Math.round(value * 1e7), at));

  let offset = HEADER_BYTES;
  for (const size of sectionSizes) {
    [offset, size].forEach(uint64);
    offset += size;
  }
  // Addressed tiles, entries and contents: the same here, since no tile is shared.
  [entries.length, entries.length, entries.length].forEach(uint64);
  const isClustered = 1;
  const [minZoom] = tileIdToZxy(entries[0]!.tileId);
  [isClustered, Compression.Gzip, tileCompression, TileType.Mvt, minZoom, maxZoom].forEach(uint8);
  bounds.forEach(degrees);
  uint8(maxZoom);
  [(bounds[0] + bounds[2]) / 2, (bounds[1] + bounds[3]) / 2].forEach(degrees);
  return bytes;
}

import { appendFileSync, closeSync, openSync, readSync, writeFileSync } from 'node:fs';
import type { LonLat, OsmNode } from './elements.types';

// Every node's position, on disk in order of ID: a 64-bit ID and two 32-bit coordinates each.

/** OpenStreetMap stores whole multiples of 10⁻⁷ degrees. */
export const PER_DEGREE = 1e7;
const NODE_BYTES = 16;
const PAGE_NODES = 256;
const CACHED_PAGES = 2048;

/** What threads share to read the file, a hundredth of its size. */
export interface NodeFile {
  path: string;
  count: number;
  /** The first ID on each page. */
  pageIds: Float64Array;
  /** One bit for each node. */
  marks: Uint8Array;
}

export function packNodes(nodes: OsmNode[]): Float64Array {
  const ids = new Float64Array(2 * nodes.length);
  const degrees = new Int32Array(ids.buffer);
  nodes.forEach(({ id, lon, lat }, index) => {
    ids[2 * index] = id;
    degrees[4 * index + 2] = Math.round(lon * PER_DEGREE);
    degrees[4 * index + 3] = Math.round(lat * PER_DEGREE);
  });
  return ids;
}

export class NodeWriter {
  private readonly pageIds: number[] = [];
  private count = 0;

  constructor(private readonly path: string) {
    writeFileSync(path, '');
  }

  append(packed: Float64Array) {
    appendFileSync(this.path, new Uint8Array(packed.buffer));
    const end = this.count + packed.length / 2;
    for (let next = this.pageIds.length * PAGE_NODES; next < end; next += PAGE_NODES) {
      this.pageIds.push(packed[2 * (next - this.count)]!);
    }
    this.count = end;
  }

  finish(): NodeFile {
    const pageIds = new Float64Array(new SharedArrayBuffer(8 * this.pageIds.length));
    pageIds.set(this.pageIds);
    const marks = new Uint8Array(new SharedArrayBuffer(Math.ceil(this.count / 8)));
    return { path: this.path, count: this.count, pageIds, marks };
  }
}

/** The last of `count` entries, `stride` apart, that is not above `id`. Else the first. */
function lastUpTo(id: number, ids: Float64Array, first: number, count: number, stride: number) {
  let [low, high] = [0, count];
  while (high - low > 1) {
    const middle = (low + high) >>> 1;
    if (ids[first + middle * stride]! <= id) low = middle;
    else high = middle;
  }
  return low;
}

export class NodeReader {
  private readonly descriptor: number;
  private readonly ids = new Float64Array(CACHED_PAGES * PAGE_NODES * 2);
  private readonly degrees = new Int32Array(this.ids.buffer);
  private readonly cachedPages = new Int32Array(CACHED_PAGES).fill(-1);

  constructor(private readonly file: NodeFile) {
    this.descriptor = openSync(file.path, 'r');
  }

  get(id: number): LonLat | undefined {
    const place = this.placeOf(id);
    if (place < 0) return undefined;
    const at = 4 * (place % (CACHED_PAGES * PAGE_NODES));
    return [this.degrees[at + 2]! / PER_DEGREE, this.degrees[at + 3]! / PER_DEGREE];
  }

  /** Every thread sees the mark. */
  mark(id: number) {
    const place = this.placeOf(id);
    if (place >= 0) Atomics.or(this.file.marks, Math.floor(place / 8), 1 << (place % 8));
  }

  isMarked(id: number) {
    const place = this.placeOf(id);
    return place >= 0 && (this.file.marks[Math.floor(place / 8)]! & (1 << (place % 8))) !== 0;
  }

  close() {
    closeSync(this.descriptor);
  }

  /** A node's number in the file, or -1. Its page is in the cache afterwards. */
  private placeOf(id: number) {
    const { pageIds, count } = this.file;
    const page = lastUpTo(id, pageIds, 0, pageIds.length, 1);
    const slot = page % CACHED_PAGES;
    const first = slot * PAGE_NODES * 2;
    if (this.cachedPages[slot] !== page) {
      const bytes = PAGE_NODES * NODE_BYTES;
      readSync(this.descriptor, this.ids, slot * bytes, bytes, page * bytes);
      this.cachedPages[slot] = page;
    }
    const onPage = Math.min(PAGE_NODES, count - page * PAGE_NODES);
    const index = lastUpTo(id, this.ids, first, onPage, 2);
    return this.ids[first + 2 * index] === id ? page * PAGE_NODES + index : -1;
  }
}

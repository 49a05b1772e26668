import { closeSync, openSync, readSync, statSync } from 'node:fs';
import { basename } from 'node:path';
import { inflateSync } from 'node:zlib';
import { parse } from 'osm-pbf-parser-node';
import { PbfReader } from 'pbf';
import type { OsmElement } from './elements.types';

// Field numbers are those of OpenStreetMap's fileformat.proto and osmformat.proto.

/** Some thousand elements of an `.osm.pbf`, which can be read without the rest. */
export interface Block {
  file: string;
  offset: number;
  length: number;
}

export type FirstIds = Partial<Record<OsmElement['type'], number>>;

const MOST_HEADER_BYTES = 64 * 1024;
const GROUP_TYPES = { 1: 'node', 2: 'node', 3: 'way', 4: 'relation' } as const;

function orUnreadable<Result>(file: string, read: (descriptor: number) => Result): Result {
  const descriptor = openSync(file, 'r');
  try {
    return read(descriptor);
  } catch (cause) {
    throw new Error(`${basename(file)} is not a readable .osm.pbf file.`, { cause });
  } finally {
    closeSync(descriptor);
  }
}

function bytesAt(descriptor: number, offset: number, length: number) {
  const bytes = Buffer.allocUnsafe(length);
  if (readSync(descriptor, bytes, 0, length, offset) < length) throw new Error('It is cut short');
  return bytes;
}

/** Finds the blocks by their headers alone, which also shows a file that is cut short. */
const blocksOf = (file: string, wanted: 'OSMData' | 'OSMHeader', most = Infinity): Block[] =>
  orUnreadable(file, (descriptor) => {
    const { size } = statSync(file);
    const blocks: Block[] = [];
    let offset = 0;
    do {
      const headerBytes = bytesAt(descriptor, offset, 4).readUInt32BE();
      if (headerBytes > MOST_HEADER_BYTES) throw new Error('It has another format');
      const header = { type: '', length: 0 };
      new PbfReader(bytesAt(descriptor, offset + 4, headerBytes)).readFields((field, _, pbf) => {
        if (field === 1) header.type = pbf.readString();
        if (field === 3) header.length = pbf.readVarint();
      }, null);
      if (!header.type) throw new Error('It has another format');
      offset += 4 + headerBytes;
      if (header.type === wanted) blocks.push({ file, offset, length: header.length });
      offset += header.length;
    } while (offset < size && blocks.length < most);
    if (offset > size) throw new Error('It is cut short');
    return blocks;
  });

export const listBlocks = (file: string) => blocksOf(file, 'OSMData');

const decoded = <Result>({ file, offset, length }: Block, decode: (bytes: Buffer) => Result) =>
  orUnreadable(file, (descriptor) => {
    let content: Buffer | undefined;
    new PbfReader(bytesAt(descriptor, offset, length)).readFields((field, _, pbf) => {
      if (field === 1) content = Buffer.from(pbf.readBytes());
      if (field === 3) content = inflateSync(pbf.readBytes(), { chunkSize: 1 << 18 });
    }, null);
    if (!content) throw new Error('It is not compressed with zlib');
    return decode(content);
  });

export const readBlock = (block: Block) =>
  decoded(block, (bytes) => parse(bytes, { withTags: true }) as OsmElement[]);

/** Where each type of element begins in a block, found without decoding the elements. */
export const firstIdsOf = (block: Block) =>
  decoded(block, (bytes) => {
    const ids: FirstIds = {};
    const readGroup = (kind: number, _: null, group: PbfReader) => {
      const type = GROUP_TYPES[kind as keyof typeof GROUP_TYPES];
      if (!type || type in ids) return;
      group.readMessage((field, _, element) => {
        if (field !== 1) return;
        if (kind === 2) ids.node = element.readPackedSVarint()[0];
        else ids[type] = type === 'node' ? element.readSVarint() : element.readVarint(true);
      }, null);
    };
    new PbfReader(bytes).readFields((field, _, pbf) => {
      if (field === 2) pbf.readMessage(readGroup, null);
    }, null);
    return ids;
  });

/** The moment up to which an extract holds OpenStreetMap's edits, if its header says so. */
export function dataTimeOf(file: string): string | undefined {
  let at: string | undefined;
  for (const header of blocksOf(file, 'OSMHeader', 1)) {
    decoded(header, (bytes) =>
      new PbfReader(bytes).readFields((field, _, pbf) => {
        if (field === 32) at = new Date(pbf.readVarint() * 1000).toISOString();
      }, null),
    );
  }
  return at;
}

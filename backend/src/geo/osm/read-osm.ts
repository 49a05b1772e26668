import { createReadStream } from 'node:fs';
import { basename } from 'node:path';
import { pipeline, type TransformCallback } from 'node:stream';
import { OSMTransform } from 'osm-pbf-parser-node';

export type Tags = Record<string, string>;

export interface OsmNode {
  type: 'node';
  id: number;
  lat: number;
  lon: number;
  tags?: Tags;
}

export interface OsmWay {
  type: 'way';
  id: number;
  /** Node IDs. An extract may lack some of these nodes. */
  refs: number[];
  tags?: Tags;
}

export interface OsmRelation {
  type: 'relation';
  id: number;
  members: { type: OsmElement['type']; ref: number; role: string }[];
  tags?: Tags;
}

export type OsmElement = OsmNode | OsmWay | OsmRelation;

/** The parser throws from inside its stream, where a damaged file would end the process. */
class Parser extends OSMTransform {
  override _transform(chunk: Buffer, encoding: BufferEncoding, done: TransformCallback) {
    try {
      super._transform(chunk, encoding, done);
    } catch (error) {
      done(error as Error);
    }
  }
}

/** Streams an `.osm.pbf` in the file's order, a block of some thousand elements at a time. */
export async function* readOsm(file: string): AsyncGenerator<OsmElement[]> {
  const parser = new Parser(undefined, { readableHighWaterMark: 1 });
  try {
    for await (const block of pipeline(createReadStream(file), parser, () => {})) {
      const isHeader = block[0]?.type === undefined;
      if (!isHeader) yield block as OsmElement[];
    }
  } catch (cause) {
    throw new Error(`${basename(file)} is not a readable .osm.pbf file.`, { cause });
  }
}

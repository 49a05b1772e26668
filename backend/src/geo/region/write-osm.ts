import { writeFile } from 'node:fs/promises';
import { deflateSync } from 'node:zlib';
import { PbfWriter } from 'pbf';
import { PER_DEGREE, type OsmElement, type OsmNode, type OsmRelation, type OsmWay } from '../osm';

// Field numbers are those of OpenStreetMap's fileformat.proto and osmformat.proto.

const BLOCK_ELEMENTS = 8000;
const MEMBER_TYPES = { node: 0, way: 1, relation: 2 };

type StringId = (text: string) => number;

const deltas = (values: number[]) => values.map((value, index) => value - (values[index - 1] ?? 0));

function message(write: (pbf: PbfWriter) => void): Uint8Array {
  const pbf = new PbfWriter();
  write(pbf);
  return pbf.finish();
}

function fileBlock(type: 'OSMHeader' | 'OSMData', content: Uint8Array): Buffer {
  const blob = message((pbf) => {
    pbf.writeVarintField(2, content.length);
    pbf.writeBytesField(3, deflateSync(content, { level: 1 }));
  });
  const header = message((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(header.length);
  return Buffer.concat([headerLength, header, blob]);
}

const denseNodes = (nodes: OsmNode[], stringId: StringId) =>
  message((pbf) => {
    pbf.writePackedSVarint(1, deltas(nodes.map(({ id }) => id)));
    pbf.writePackedSVarint(8, deltas(nodes.map(({ lat }) => Math.round(lat * PER_DEGREE))));
    pbf.writePackedSVarint(9, deltas(nodes.map(({ lon }) => Math.round(lon * PER_DEGREE))));
    pbf.writePackedVarint(
      10,
      nodes.flatMap(({ tags }) => (tags ? [...Object.entries(tags).flat().map(stringId), 0] : 0)),
    );
  });

const wayOrRelation = (element: OsmWay | OsmRelation, stringId: StringId) =>
  message((pbf) => {
    pbf.writeVarintField(1, element.id);
    pbf.writePackedVarint(2, Object.keys(element.tags ?? {}).map(stringId));
    pbf.writePackedVarint(3, Object.values(element.tags ?? {}).map(stringId));
    if (element.type === 'way') return pbf.writePackedSVarint(8, deltas(element.refs));
    const { members } = element;
    pbf.writePackedVarint(
      8,
      members.map(({ role }) => stringId(role)),
    );
    pbf.writePackedSVarint(9, deltas(members.map(({ ref }) => ref)));
    pbf.writePackedVarint(
      10,
      members.map(({ type }) => MEMBER_TYPES[type]),
    );
  });

function primitiveBlock(elements: OsmElement[]): Uint8Array {
  // Entry 0 is reserved: it ends a node's tags.
  const strings = [''];
  const ids = new Map<string, number>();
  const stringId: StringId = (text) => {
    if (!ids.has(text)) ids.set(text, strings.push(text) - 1);
    return ids.get(text)!;
  };
  const nodes = elements.filter((element) => element.type === 'node');
  const group = (field: number, items: Uint8Array[]) =>
    message((pbf) => items.forEach((item) => pbf.writeBytesField(field, item)));
  const encoded = (type: 'way' | 'relation') =>
    elements.flatMap((element) =>
      element.type === type ? [wayOrRelation(element, stringId)] : [],
    );
  const groups = [
    group(2, nodes.length > 0 ? [denseNodes(nodes, stringId)] : []),
    group(3, encoded('way')),
    group(4, encoded('relation')),
  ];
  return message((pbf) => {
    pbf.writeBytesField(
      1,
      message((table) => strings.forEach((text) => table.writeStringField(1, text))),
    );
    for (const bytes of groups) if (bytes.length > 0) pbf.writeBytesField(2, bytes);
  });
}

/** What an `.osm.pbf` begins with. */
export const osmHeader = (dataAt?: Date) =>
  fileBlock(
    'OSMHeader',
    message((pbf) => {
      pbf.writeStringField(4, 'OsmSchema-V0.6');
      pbf.writeStringField(4, 'DenseNodes');
      if (dataAt) pbf.writeVarintField(32, dataAt.getTime() / 1000);
    }),
  );

/** Elements as they follow that header. */
export const osmBlocks = (elements: OsmElement[]) =>
  Buffer.concat(
    Array.from({ length: Math.ceil(elements.length / BLOCK_ELEMENTS) }, (_, index) => {
      const block = elements.slice(index * BLOCK_ELEMENTS, (index + 1) * BLOCK_ELEMENTS);
      return fileBlock('OSMData', primitiveBlock(block));
    }),
  );

/** Writes an `.osm.pbf`. Nodes come first, then ways, then relations, each in order of ID. */
export const writeOsm = (file: string, blocks: OsmElement[][], dataAt?: Date) =>
  writeFile(file, [osmHeader(dataAt), ...blocks.map(osmBlocks)]);

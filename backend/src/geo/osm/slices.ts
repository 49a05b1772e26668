import { basename } from 'node:path';
import { readBlock, type Block, type FirstIds } from './blocks';
import type { OsmElement } from './elements.types';

/** IDs from the first up to, but not including, the second. */
interface IdRange {
  fromId: number;
  toId: number;
}

/** All elements of one type in a range of IDs, from however many extracts: one thread's job. */
export interface Slice<Type extends OsmElement['type'] = OsmElement['type']> extends IdRange {
  type: Type;
  blocks: (Block & IdRange)[];
}

/** Decoded, with their geometry, so many compressed bytes take some 100 MB. */
const SLICE_BYTES = 500_000;

const unsorted = (file: string) =>
  new Error(`${basename(file)} is not sorted by ID. Run "osmium sort" on it.`);

/** @param blocks those of all extracts, file by file */
export function planSlices<Type extends OsmElement['type']>(
  type: Type,
  blocks: (Block & FirstIds)[],
): Slice<Type>[] {
  const ranged = blocks
    .filter((block) => block[type] !== undefined)
    .map(({ file, offset, length, [type]: fromId }, index, all) => {
      const next = all[index + 1];
      const toId = next?.file === file ? next[type]! : Infinity;
      if (toId <= fromId!) throw unsorted(file);
      return { file, offset, length, fromId: fromId as number, toId: toId as number };
    });

  const starts: number[] = [];
  let bytes = Infinity;
  for (const { fromId, length } of ranged.toSorted((a, b) => a.fromId - b.fromId)) {
    if (bytes + length > SLICE_BYTES && fromId !== starts.at(-1)) {
      starts.push(fromId);
      bytes = 0;
    }
    bytes += length;
  }
  return starts.map((fromId, index) => {
    const toId = starts[index + 1] ?? Infinity;
    const within = ranged.filter((block) => block.fromId < toId && block.toId > fromId);
    return { type, fromId, toId, blocks: within };
  });
}

/** In order of ID. Neighbouring extracts overlap: of what both hold, the first one's is kept. */
export function readSlice<Type extends OsmElement['type']>(slice: Slice<Type>) {
  const elements: OsmElement[] = [];
  for (const block of slice.blocks) {
    for (const element of readBlock(block)) {
      if (element.type !== slice.type) continue;
      if (element.id < block.fromId || element.id >= block.toId) throw unsorted(block.file);
      if (element.id >= slice.fromId && element.id < slice.toId) elements.push(element);
    }
  }
  return elements
    .sort((a, b) => a.id - b.id)
    .filter(({ id }, index) => index === 0 || id !== elements[index - 1]!.id) as Extract<
    OsmElement,
    { type: Type }
  >[];
}

import { appendFileSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { boundsOf, listBlocks, NodeWriter, planSlices, Spool, type Bounds } from '../osm';
import type { survey } from './build.task';
import type { Crew } from './crew';
import type { Part } from './parts';
import type { Progress } from './progress';
import { osmHeader } from './write-osm';

const BLOCKS_PER_SURVEY = 100;

/** What reading leaves in its folder for the parts. */
export const readFiles = (dir: string) => ({
  spool: join(dir, 'spool.sqlite'),
  roads: join(dir, 'roads.osm.pbf'),
  bounds: join(dir, 'bounds.json'),
});

/** Goes through the extracts, and sorts what each of `parts` needs onto the disk. */
export async function readExtracts(
  files: string[],
  parts: Part[],
  dir: string,
  crew: Crew,
  progress: Progress,
) {
  const blocks: ReturnType<typeof survey> = [];
  const listed = files.flatMap(listBlocks);
  const batches = Array.from({ length: Math.ceil(listed.length / BLOCKS_PER_SURVEY) }, (_, index) =>
    listed.slice(index * BLOCKS_PER_SURVEY, (index + 1) * BLOCKS_PER_SURVEY),
  );
  await progress.during('survey', (onShare) =>
    crew.each('survey', batches, (batch) => blocks.push(...batch), onShare),
  );

  const paths = readFiles(dir);
  const spool = new Spool(paths.spool, { create: true });
  const jobs = <Type extends 'node' | 'way' | 'relation', More>(type: Type, more: More) =>
    planSlices(type, blocks).map((slice) => ({ slice, parts, ...more }));
  // Valhalla reads each type of element in a pass of its own, so nodes may come last.
  await writeFile(paths.roads, osmHeader());
  const addToGraph = (bytes: Uint8Array) => appendFileSync(paths.roads, bytes);
  try {
    const nodeWriter = new NodeWriter(join(dir, 'nodes'));
    await progress.during('nodes', (onShare) =>
      crew.each(
        'readNodes',
        jobs('node', {}),
        ({ chunks, positions }) => {
          spool.append(chunks);
          nodeWriter.append(positions);
        },
        onShare,
      ),
    );
    await progress.during('members', (onShare) =>
      crew.each('listMembers', jobs('relation', {}), (chunks) => spool.append(chunks), onShare),
    );

    const stores = { spool: paths.spool, nodes: nodeWriter.finish() };
    const bounds: Bounds = boundsOf([]);
    // Valhalla wants ways in the order of their IDs, and these have the highest.
    const cutPieces: Uint8Array[] = [];
    await progress.during('ways', (onShare) =>
      crew.each(
        'readWays',
        jobs('way', stores),
        (read) => {
          spool.append(read.chunks);
          addToGraph(read.forGraph);
          cutPieces.push(read.cutPieces);
          const [west, south, east, north] = read.roadBounds;
          if (west <= east)
            boundsOf(
              [
                [west, south],
                [east, north],
              ],
              bounds,
            );
        },
        onShare,
      ),
    );
    if (bounds[0] > bounds[2]) {
      throw new Error(`${files.map((file) => basename(file)).join(' + ')} holds no roads.`);
    }
    cutPieces.forEach(addToGraph);
    await writeFile(paths.bounds, JSON.stringify(bounds));

    await progress.during('relations', (onShare) =>
      crew.each(
        'readRelations',
        jobs('relation', stores),
        ({ chunks, forGraph }) => {
          spool.append(chunks);
          addToGraph(forGraph);
        },
        onShare,
      ),
    );
    if (parts.includes('graph')) {
      await progress.during('roadNodes', (onShare) =>
        crew.each('readRoadNodes', jobs('node', stores), addToGraph, onShare),
      );
    }
    await rm(stores.nodes.path);
  } finally {
    spool.close();
  }
}

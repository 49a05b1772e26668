import { ROADS_FORMAT } from '../roads';
import { GRAPH_FORMAT } from '../routing/graph/build-graph';

// Raise a format when the same extract would give other files, so that stored ones are rebuilt.
const MAP_FORMAT = 3;
const PLACES_FORMAT = 1;

/** What a region's folder holds, each in a folder of its own. */
export const PART_FOLDERS = {
  graph: `graph-${GRAPH_FORMAT}`,
  map: `map-${MAP_FORMAT}`,
  index: `index-${PLACES_FORMAT}.${ROADS_FORMAT}`,
};

export type Part = keyof typeof PART_FOLDERS;

export const TILES_FILE = 'map.pmtiles';
export const PLACES_FILE = 'places.sqlite';
export const ROADS_FILE = 'roads.sqlite';
/** Beside the index: the region's ID and name, for a server that has only the folder. */
export const LABEL_FILE = 'region.json';

export { buildMap, MAP_FORMAT, mapFiles } from './build-map';
export { writeCorridor } from './corridor';
export { openTiles, type TileArchive } from './tile-archive';

export { writeCorridor } from './corridor';
export { openTiles, type TileArchive } from './tile-archive';

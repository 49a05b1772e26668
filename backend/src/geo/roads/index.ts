export { buildRoadIndex, isForRoadIndex, ROADS_FORMAT } from './build';
export { openRoads, restAreasNear, type Roads } from './roads';

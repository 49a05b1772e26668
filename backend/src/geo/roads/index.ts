export { buildRoadIndex, isForRoadIndex, ROADS_FORMAT } from './build';
export { openRoads, restAreasNear, type Roads } from './roads';
export { findLine } from './line/find-line';
export type * from './words.types';
export { placeOnLine } from './place/place-on-line';
export { surveyLine, type Survey } from './survey';

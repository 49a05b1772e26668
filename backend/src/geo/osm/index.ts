export * from './node-index';
export * from './read-osm';
export * from './shapes';

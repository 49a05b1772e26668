export * from './node-index';
export * from './read-osm';

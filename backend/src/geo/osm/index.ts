export * from './blocks';
export * from './elements.types';
export * from './node-store';
export * from './shapes';
export * from './slices';
export * from './spool';

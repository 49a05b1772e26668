export * from './doubts';
export * from './line';
export * from './passes';
export * from './release';

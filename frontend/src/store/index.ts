export * from './hooks';
export { openStore, saved } from './persistence';
export * from './store';
export * from './watch';

export * from './gap';
export * from './runs';
export * from './standstill';

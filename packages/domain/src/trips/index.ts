export * from './revised-conditions';
export * from './summarise-trip';
export * from './units';

export * from './revised-conditions';
export * from './summarise-trip';

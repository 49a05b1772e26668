export * from './revised-conditions';
export * from './summarise-trip';
export * from './trip-report';
export * from './units';

export * from './summarise-trip';

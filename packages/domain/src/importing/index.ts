export * from './condition-table';
export * from './route-file';
export * from './straight-legs';
export * from './typed-coordinates';
export * from './typed-day';
export * from './typed-metres';
export * from './typed-speed';

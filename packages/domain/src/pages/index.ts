export { furnitureSpans, withoutFurniture } from './furniture';
export * from './lines';
export type { Cell, Line, PageText } from './page.types';
export * from './unwrap';

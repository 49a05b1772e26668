export { Gazetteer } from './gazetteer';
export { writePlaces } from './places-file';

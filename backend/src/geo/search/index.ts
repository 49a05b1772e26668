export { loadPlaces } from './load-places';
export { searchPlaces } from './search-places';

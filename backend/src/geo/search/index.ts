export { centralPlaces, openPlaces, type Places } from './places-file';
export { MOST_RESULTS, searchPlaces } from './search-places';

export { centralPlaces, openPlaces, type Places } from './places-file';
export { searchPlaces } from './search-places';

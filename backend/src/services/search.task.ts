import type { LatLon } from '@otn/domain';
import { openPlaces, searchPlaces, type Places } from '../geo/search';

export interface SearchJob {
  placesFile: string;
  roadsFile: string;
  text: string;
  near?: LatLon;
}

const opened = new Map<string, Places>();

export default function search({ placesFile, text, near }: SearchJob) {
  if (!opened.has(placesFile)) opened.set(placesFile, openPlaces(placesFile));
  return searchPlaces(opened.get(placesFile)!, text, near);
}

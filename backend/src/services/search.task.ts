import { distanceM, type LatLon, type Place } from '@otn/domain';
import { germany } from '../countries/de';
import { findPlaces, openRoads, withJunctionSize } from '../geo/roads';
import { openPlaces, searchPlaces, type Places } from '../geo/search';

export interface SearchJob {
  placesFile: string;
  roadsFile: string;
  text: string;
  near?: LatLon;
}

const opened = new Map<string, Places>();

/** Two results this near are one place. */
const SAME_PLACE_M = 50;

export default function search({ placesFile, roadsFile, text, near }: SearchJob): Place[] {
  if (!opened.has(placesFile)) opened.set(placesFile, openPlaces(placesFile));
  const roads = openRoads(roadsFile);
  const named = searchPlaces(opened.get(placesFile)!, text, near);
  const words = germany.readPlaceWords(text);
  // The entry of the search index has the fuller label.
  const onRoads = (words ? findPlaces(roads, words, near) : []).map(
    (place) =>
      named.find((each) => words?.at?.length === 1 && distanceM(each, place) < SAME_PLACE_M) ??
      place,
  );
  return [...new Set([...onRoads, ...named])].map((place) => withJunctionSize(roads, place));
}
